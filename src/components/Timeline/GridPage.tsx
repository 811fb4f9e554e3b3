import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { GRID_TOP_INSET } from '../../domain/drag/geometry';
import { MS_PER_HOUR } from '../../domain/time/units';
import type { TimelinePage } from '../../domain/timeline/pages';
import type { GridViewport } from './gestures/useGridViewport';
import { GRID_RIGHT_INSET, GUTTER_WIDTH } from './gridDimensions';
import { HourRules } from './HourRules';

interface GridPageProps {
  page: TimelinePage;
  currentIndex: number;
  viewport: GridViewport;
  swipePosition: SharedValue<number | null>;
  /** Laid out in the area beside the hour labels. */
  children: ReactNode;
}

export function GridPage({ page, currentIndex, viewport, swipePosition, children }: GridPageProps) {
  const { pixelsPerHour, width } = viewport;
  const { index, axis, dayCount } = page;
  const hourCount = (axis.end - axis.start) / MS_PER_HOUR;
  // Separate styles, so that a swipe updates a transform and needs no layout.
  const zoomStyle = useAnimatedStyle(() => ({ height: hourCount * pixelsPerHour.get() }));
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - (swipePosition.get() ?? currentIndex)) * width.get() }],
  }));

  return (
    <Animated.View
      aria-hidden={index !== currentIndex}
      style={[styles.page, zoomStyle, swipeStyle]}
    >
      <HourRules start={axis.start} end={axis.end} isClockAxis={dayCount > 1} />
      <View style={styles.columns}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: GRID_TOP_INSET, left: 0, right: 0 },
  columns: {
    flex: 1,
    flexDirection: 'row',
    marginLeft: GUTTER_WIDTH,
    marginRight: GRID_RIGHT_INSET,
  },
});
