import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 220;

/** Returns a style that slides a view up to its position on mount, unless motion is reduced. */
export function useSlideInStyle() {
  const isMotionReduced = useReducedMotion();
  const offsetY = useSharedValue(isMotionReduced ? 0 : SLIDE_DISTANCE);

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
}
