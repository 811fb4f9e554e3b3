import { memo } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { formatDragLabel } from '../../domain/drag/dragLabel';
import { uses24HourClock } from '../../locales/dateFormats';
import { FONT_FAMILIES, RADII, SHADOWS } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { AnimatedLabel } from './AnimatedLabel';
import type { DragValues } from './gestures/dragTypes';

const LABEL_HEIGHT = 34;
/** From the pointer up to the label's top. Near the top of the grid, the label covers the header. */
const POINTER_CLEARANCE = 84;

interface DragLabelProps {
  dragValues: DragValues;
}

/** The live start, end and duration of a drag, above the finger. */
export const DragLabel = memo(function DragLabel({ dragValues }: DragLabelProps) {
  const { session, progress, pointerY } = dragValues;
  const styles = useStyles();
  const is24HourClock = uses24HourClock();
  const text = useDerivedValue(() => {
    const range = progress.get()?.range;
    return range ? formatDragLabel(range, is24HourClock) : '';
  });
  const positionStyle = useAnimatedStyle(() => ({
    opacity: session.get() ? 1 : 0,
    transform: [{ translateY: Math.max(pointerY.get(), 0) - POINTER_CLEARANCE }],
  }));

  return (
    <Animated.View testID="drag-label" style={[styles.pill, positionStyle]}>
      <AnimatedLabel text={text} style={[styles.text, { width: is24HourClock ? 196 : 252 }]} />
    </Animated.View>
  );
});

const useStyles = defineStyles((palette) => ({
  pill: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.primary,
    boxShadow: SHADOWS.lg,
    pointerEvents: 'none',
  },
  text: {
    height: LABEL_HEIGHT,
    fontSize: 14,
    fontFamily: FONT_FAMILIES.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: palette.onPrimary,
  },
}));
