import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { useCsvExport } from './useCsvExport';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { exportCsv, isExporting } = useCsvExport();
  return (
    <View>
      <SectionHeading title={t('dataSettings.section')} />
      <ListRow
        icon="download-outline"
        title={t('dataSettings.import')}
        subtitle={t('dataSettings.importHint')}
        onPress={() => navigation.navigate('CsvImport')}
      />
      <ListRow
        icon="share-outline"
        title={t('dataSettings.exportAll')}
        subtitle={t(isExporting ? 'csvExport.preparing' : 'dataSettings.exportAllHint')}
        trailing={null}
        isDisabled={isExporting}
        onPress={exportCsv}
      />
    </View>
  );
}
