import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';

interface ProgressIndicatorProps {
  label: string;
  /** From 0 to 1; a larger value fills the bar. */
  fraction: number;
  tone?: Tone;
  /** Overrides the colour of `tone`. */
  color?: string;
}

export function ProgressIndicator({
  label,
  fraction,
  tone = 'neutral',
  color,
}: ProgressIndicatorProps) {
  const styles = useStyles();
  const { palette } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: color ?? palette[TONE_COLORS[tone].solid] },
        ]}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: palette.borderSoft,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
