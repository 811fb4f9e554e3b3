import { memo } from 'react';
import { Text } from 'react-native';

import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import type { TimeRange } from '../../domain/time/ranges';
import type { Gap } from '../../domain/timeline/gaps';
import { formatClockTime } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { GridButton } from './GridButton';
import { MAX_GRID_FONT_SCALE, getItemPosition } from './gridDimensions';

interface GapLabelProps extends Gap {
  day: TimeRange;
  onFill: (range: TimeRange) => void;
}

export const GapLabel = memo(function GapLabel({ day, onFill, ...gap }: GapLabelProps) {
  const styles = useStyles();
  const duration = formatHoursMinutes(gap.end - gap.start);
  const start = formatClockTime(gap.start);
  const end = formatClockTime(gap.end);
  return (
    <GridButton
      label={translator.t('timeline.gap.label', { duration, start, end })}
      onAction={() => onFill(gap)}
      style={[styles.gap, getItemPosition(gap, day)]}
    >
      <Text maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.length}>
        {translator.t('timeline.gap.length', { duration })}
      </Text>
    </GridButton>
  );
});

const useStyles = defineStyles((palette) => ({
  gap: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  length: {
    ...TEXT_STYLES.label,
    fontSize: 11,
    lineHeight: 12,
    paddingHorizontal: SPACING.sm,
    color: palette.textTertiary,
    // Covers an hour's rule behind the text.
    backgroundColor: palette.background,
  },
}));
