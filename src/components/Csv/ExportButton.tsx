import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ReportFilter } from '../../domain/reports/reportFilter';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../UI/IconButton';
import { useCsvExport } from './useCsvExport';

interface ExportButtonProps {
  filter: ReportFilter;
}

export function ExportButton({ filter }: ExportButtonProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { exportCsv, isExporting } = useCsvExport(filter);
  if (isExporting)
    return (
      <ActivityIndicator
        accessibilityLabel={t('csvExport.preparing')}
        color={palette.text}
        style={styles.indicator}
      />
    );
  return <IconButton icon="share-outline" label={t('csvExport.action')} onPress={exportCsv} />;
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
