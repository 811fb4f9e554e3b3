import { useMemo } from 'react';
import { Gesture, State, type PinchGesture } from 'react-native-gesture-handler';
import { scrollTo, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getZoomedState, type ZoomState } from '../../../domain/drag/viewportMotion';
import { usePreference } from '../../../hooks/usePreference';
import { ZOOM_PREFERENCE } from '../zoomPreference';
import type { GridViewport } from './useGridViewport';

/** Returns the gesture that zooms around the fingers on the UI thread, and saves the zoom at its end. */
export function usePinchZoom({
  scrollView,
  scrollOffset,
  pixelsPerHour,
  isPinching,
}: GridViewport): PinchGesture {
  const [, saveZoom] = usePreference(ZOOM_PREFERENCE);
  const origin = useSharedValue<(ZoomState & { focalY: number }) | null>(null);

  return useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('timeline-pinch')
        .onTouchesDown(({ allTouches, state }, stateManager) => {
          const [first, second] = allTouches;
          // A native pinch stays active, and keeps its `scale`, when a finger lifts and returns.
          if (!first || !second || state === State.ACTIVE) return;
          origin.set({
            pixelsPerHour: pixelsPerHour.get(),
            scrollOffset: scrollOffset.get(),
            focalY: (first.y + second.y) / 2,
          });
          // The scroll view and the long press would reach their thresholds before the pinch.
          stateManager.activate();
        })
        .onStart(() => isPinching.set(true))
        .onUpdate(({ scale }) => {
          const start = origin.get();
          if (!start) return;
          const zoomed = getZoomedState(start, start.focalY, scale);
          pixelsPerHour.set(zoomed.pixelsPerHour);
          scrollTo(scrollView, 0, zoomed.scrollOffset, false);
        })
        .onEnd(() => {
          isPinching.set(false);
          scheduleOnRN(saveZoom, pixelsPerHour.get());
        }),
    [isPinching, origin, pixelsPerHour, saveZoom, scrollOffset, scrollView],
  );
}
