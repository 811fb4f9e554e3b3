import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber } from '../../../domain/drag/snapping';
import { getPageStep } from '../../../domain/drag/viewportMotion';
import { SWIPE_DISTANCE } from './gesturePriority';
import type { GridViewport } from './useGridViewport';

const SETTLE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Returns the gesture that pages from `pageIndex`. `onPageChange` must have a stable identity. */
export function usePageSwipe(
  { width, isPinching }: GridViewport,
  pageIndex: number,
  onPageChange: (pageIndex: number) => void,
) {
  /** The fractional page index under the viewport, or null at rest. */
  const swipePosition = useSharedValue<number | null>(null);
  const originPosition = useSharedValue(0);
  const [hasSwiped, setHasSwiped] = useState(false);
  const markSwiped = useCallback(() => setHasSwiped(true), []);

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('timeline-swipe')
        .maxPointers(1)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onTouchesDown((_event, stateManager) => {
          if (isPinching.get()) stateManager.fail();
        })
        .onStart(() => {
          originPosition.set(swipePosition.get() ?? pageIndex);
          scheduleOnRN(markSwiped);
        })
        .onUpdate(({ translationX }) => {
          const position = originPosition.get() - translationX / width.get();
          swipePosition.set(clampNumber(position, pageIndex - 1, pageIndex + 1));
        })
        .onEnd(({ translationX, velocityX }, isReleased) => {
          const step = isReleased ? getPageStep(translationX, velocityX, width.get()) : 0;
          swipePosition.set(swipePosition.get() ?? pageIndex);
          swipePosition.set(withTiming(pageIndex + step, SETTLE_ANIMATION));
          if (step !== 0) scheduleOnRN(onPageChange, pageIndex + step);
        }),
    [isPinching, markSwiped, onPageChange, originPosition, pageIndex, swipePosition, width],
  );

  // The swipe is over when both the animation and React have reached the new page.
  useAnimatedReaction(
    () => swipePosition.get() === pageIndex,
    (isSettled) => {
      if (isSettled) swipePosition.set(null);
    },
  );

  return { swipe, swipePosition, hasSwiped };
}
