import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findPreset, shiftDateRange, type DateRange } from '../../domain/reports/dateRanges';
import { isReportDate } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePrompt } from '../../hooks/usePrompt';
import { MAIN_ACTION_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { formatDateRange } from './reportFormats';

interface RangeSelectorProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openPrompt = usePrompt();
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const preset = findPreset(range, useToday(), weekStart);
  const presetName = preset && t(`reportRange.preset.${preset}`);
  const datesText = formatDateRange(range);
  const previousRange = shiftDateRange(range, -1);
  const nextRange = shiftDateRange(range, 1);

  async function handlePress() {
    const pickedRange = await openPrompt('ReportRange', { from: range.from, to: range.to });
    if (pickedRange) onChange(pickedRange);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('reportRange.previous')}
        isDisabled={!isReportDate(previousRange.from)}
        onPress={() => onChange(previousRange)}
      />
      <Touchable
        aria-label={[t('reportRange.title'), presetName, datesText].filter(Boolean).join(', ')}
        onPress={handlePress}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <Typography weight="semibold" isCentered style={styles.title}>
            {presetName ?? datesText}
          </Typography>
          <Icon name="chevron-down" size={14} color="textSecondary" />
        </View>
        {preset && (
          <Typography variant="caption" color="textSecondary" isCentered>
            {datesText}
          </Typography>
        )}
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('reportRange.next')}
        isDisabled={!isReportDate(nextRange.to)}
        onPress={() => onChange(nextRange)}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: palette.surfaceMuted,
  },
  button: { flex: 1, minHeight: MAIN_ACTION_SIZE, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
}));
