import { View } from 'react-native';

import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { CLOCK_AXIS, getClockTimeMs } from '../../domain/timeline/layoutBlocks';
import { useClockValue } from '../../hooks/useClock';
import { RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { getAxisPosition } from './gridDimensions';

const LINE_THICKNESS = 1.5;
const DOT_DIAMETER = 8;

interface NowLineProps {
  day: TimeRange;
  isClockAxis?: boolean;
}

export function NowLine({ day, isClockAxis }: NowLineProps) {
  const styles = useStyles();
  const now = useClockValue(MS_PER_MINUTE, (time) => time - (time % MS_PER_MINUTE));
  if (now < day.start || now >= day.end) return null;
  const top = isClockAxis
    ? getAxisPosition(getClockTimeMs(now), CLOCK_AXIS)
    : getAxisPosition(now, day);
  return (
    <View testID="now-line" style={[styles.line, { top }]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE_THICKNESS,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: (LINE_THICKNESS - DOT_DIAMETER) / 2,
    left: -DOT_DIAMETER / 2,
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: RADII.pill,
    backgroundColor: palette.danger,
  },
}));
