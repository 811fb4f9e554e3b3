import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Frame, GridPoint } from '../../../domain/drag/geometry';
import { MAX_PRESS_DISTANCE } from './gesturePriority';

export interface TapTarget {
  /** The area to highlight while it is pressed. */
  frame: Frame | null;
  onPress: () => void;
}

/** Returns the gesture that presses what `findTapTarget` finds, which must have a stable identity. */
export function useGridTap(findTapTarget: (point: GridPoint) => TapTarget | null) {
  const pressedFrame = useSharedValue<Frame | null>(null);
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId('timeline-tap')
        .runOnJS(true)
        .maxDistance(MAX_PRESS_DISTANCE)
        .onBegin(({ x, y }) => pressedFrame.set(findTapTarget({ x, y })?.frame ?? null))
        .onEnd(({ x, y }, isReleased) => {
          if (isReleased) findTapTarget({ x, y })?.onPress();
        })
        .onFinalize(() => pressedFrame.set(null)),
    [findTapTarget, pressedFrame],
  );
  return { tap, pressedFrame };
}
