import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { getYAfter, type GridItem } from '../../domain/drag/geometry';
import type { TimeRange } from '../../domain/time/ranges';
import type { GridViewport } from './gestures/useGridViewport';
import { BLOCK_VERTICAL_PADDING } from './gridDimensions';

interface StickyLabelProps {
  item: GridItem;
  day: TimeRange;
  viewport: GridViewport;
  children: ReactNode;
}

/** Keeps the text of a tall block in view, and inside the block, while its top is scrolled away. */
export function StickyLabel({ item, day, viewport, children }: StickyLabelProps) {
  const { scrollOffset, pixelsPerHour } = viewport;
  const startMs = item.displayStart - day.start;
  const endMs = item.displayEnd - day.start;
  const labelHeight = useSharedValue(0);
  // A derived number, so that a scroll updates only the block at the top of the viewport.
  const offset = useDerivedValue(() => {
    const top = getYAfter(startMs, pixelsPerHour.get());
    const bottom = getYAfter(endMs, pixelsPerHour.get());
    const maxTop = bottom - labelHeight.get() - 2 * BLOCK_VERTICAL_PADDING;
    return Math.max(0, Math.min(scrollOffset.get(), maxTop) - top);
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View
      testID="sticky-label"
      onLayout={(event) => labelHeight.set(event.nativeEvent.layout.height)}
      style={offsetStyle}
    >
      {children}
    </Animated.View>
  );
}
