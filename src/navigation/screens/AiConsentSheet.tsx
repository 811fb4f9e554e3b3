import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/UI/Button';
import { ListRow } from '../../components/UI/ListRow';
import { Notice } from '../../components/UI/Notice';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { usePromptReply } from '../../hooks/usePrompt';
import type { RootScreenProps } from '../../types/routes';

const AI_OPERATIONS = [
  { name: 'rewrite', icon: 'sparkles-outline' },
  { name: 'voice', icon: 'mic-outline' },
  { name: 'todos', icon: 'clipboard-outline' },
] as const;

export function AiConsentSheet({ route }: RootScreenProps<'AiConsent'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  return (
    <Sheet
      title={t('aiConsent.title')}
      onClose={() => sendReply(false)}
      footer={
        <>
          <Button label={t('aiConsent.allow')} onPress={() => sendReply(true)} />
          <Button
            label={t('aiConsent.decline')}
            variant="text"
            isCompact
            onPress={() => sendReply(false)}
          />
        </>
      }
    >
      <Typography color="textSecondary">{t('aiConsent.introduction')}</Typography>
      <View>
        {AI_OPERATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`aiConsent.${name}Title`)}
            subtitle={t(`aiConsent.${name}Detail`)}
          />
        ))}
      </View>
      <Notice icon="lock-closed-outline" message={t('aiConsent.assurance')} />
    </Sheet>
  );
}
