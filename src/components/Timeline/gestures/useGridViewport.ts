import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

import { usePreference } from '../../../hooks/usePreference';
import { ZOOM_PREFERENCE } from '../zoomPreference';

/** The state of the grid that gestures read and write on the UI thread. */
export interface GridViewport {
  scrollView: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  pixelsPerHour: SharedValue<number>;
  width: SharedValue<number>;
  height: SharedValue<number>;
  /** True from a drag's activation to its release. */
  isDragging: SharedValue<boolean>;
  /** Android offers a finger that lands during a pinch to every other gesture, as a new touch. */
  isPinching: SharedValue<boolean>;
}

export function useGridViewport(): GridViewport {
  const [savedPixelsPerHour] = usePreference(ZOOM_PREFERENCE);
  // The window's size serves until the grid is measured.
  const windowSize = useWindowDimensions();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const pixelsPerHour = useSharedValue(savedPixelsPerHour);
  const width = useSharedValue(windowSize.width);
  const height = useSharedValue(windowSize.height);
  const isDragging = useSharedValue(false);
  const isPinching = useSharedValue(false);
  return useMemo(
    () => ({ scrollView, scrollOffset, pixelsPerHour, width, height, isDragging, isPinching }),
    [scrollView, scrollOffset, pixelsPerHour, width, height, isDragging, isPinching],
  );
}
