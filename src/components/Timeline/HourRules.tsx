import { Fragment, memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_HOUR } from '../../domain/time/units';
import { formatClockTime } from '../../locales/dateFormats';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { GUTTER_WIDTH, MAX_COMPACT_FONT_SCALE, getAxisPosition } from './gridDimensions';

/** A day without a clock change, whose hours label the clock axis. */
const REGULAR_DAY = '2001-01-10T00:00';

interface HourRulesProps extends TimeRange {
  isClockAxis: boolean;
}

/** Returns "09:00", or "9 AM" on a 12-hour clock. */
function formatHourLabel(timestamp: number): string {
  return formatClockTime(timestamp).replace(':00 ', ' ');
}

export const HourRules = memo(function HourRules({ isClockAxis, ...axis }: HourRulesProps) {
  const styles = useStyles();
  const rowCount = Math.ceil((axis.end - axis.start) / MS_PER_HOUR);
  const firstLabelTime = isClockAxis ? new Date(REGULAR_DAY).getTime() : axis.start;
  return (
    <View aria-hidden style={styles.rules}>
      {Array.from({ length: rowCount }, (_, rowIndex) => {
        const position = { top: getAxisPosition(axis.start + rowIndex * MS_PER_HOUR, axis) };
        return (
          <Fragment key={rowIndex}>
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={[styles.label, position]}>
              {formatHourLabel(firstLabelTime + rowIndex * MS_PER_HOUR)}
            </Text>
            <View style={[styles.rule, position]} />
          </Fragment>
        );
      })}
      <View style={[styles.rule, styles.lastRule]} />
    </View>
  );
});

const useStyles = defineStyles((palette) => ({
  rules: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
  label: {
    ...TEXT_STYLES.label,
    position: 'absolute',
    width: GUTTER_WIDTH - SPACING.sm,
    marginTop: -TEXT_STYLES.label.lineHeight / 2,
    textAlign: 'right',
    color: palette.textTertiary,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.2,
  },
  rule: {
    position: 'absolute',
    left: GUTTER_WIDTH,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.border,
  },
  lastRule: { top: '100%' },
}));
