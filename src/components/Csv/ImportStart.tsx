import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../UI/Button';
import { ListRow } from '../UI/ListRow';
import { Notice } from '../UI/Notice';
import { ScrollBody } from '../UI/ScrollBody';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';

const SOURCES = ['toggl', 'clockify', 'harvest', 'daystint'] as const;

interface ImportStartProps {
  errorMessage?: string;
  onChooseFile: () => void;
}

export function ImportStart({ errorMessage, onChooseFile }: ImportStartProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Typography role="heading" variant="title">
        {t('csvImport.introTitle')}
      </Typography>
      <Typography color="textSecondary">{t('csvImport.introMessage')}</Typography>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button icon="document-outline" label={t('csvImport.chooseFile')} onPress={onChooseFile} />
      <View>
        <SectionHeading title={t('csvImport.sourcesTitle')} />
        {SOURCES.map((source) => (
          <ListRow
            key={source}
            icon="checkmark-circle-outline"
            title={t(`csvImport.sources.${source}.name`)}
            subtitle={t(`csvImport.sources.${source}.hint`)}
          />
        ))}
      </View>
    </ScrollBody>
  );
}
