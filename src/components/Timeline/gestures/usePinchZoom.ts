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
}: GridViewport): PinchGesture {
  const [, saveZoom] = usePreference(ZOOM_PREFERENCE);
  const origin = useSharedValue<(ZoomState & { focalY: number }) | null>(null);

  return useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('timeline-pinch')
        .onTouchesDown(({ allTouches }) => {
          const [first, second] = allTouches;
          if (!first || !second || allTouches.length > 2) return;
          origin.set({
            pixelsPerHour: pixelsPerHour.get(),
            scrollOffset: scrollOffset.get(),
            focalY: (first.y + second.y) / 2,
          });
        })
        .onTouchesMove(({ numberOfTouches, state }, stateManager) => {
          // A vertical pinch would reach the scroll view's threshold before its own.
          if (numberOfTouches === 2 && state !== State.ACTIVE) stateManager.activate();
        })
        .onUpdate(({ scale }) => {
          const start = origin.get();
          if (!start) return;
          const zoomed = getZoomedState(start, start.focalY, scale);
          pixelsPerHour.set(zoomed.pixelsPerHour);
          scrollTo(scrollView, 0, zoomed.scrollOffset, false);
        })
        .onEnd(() => scheduleOnRN(saveZoom, pixelsPerHour.get())),
    [origin, pixelsPerHour, saveZoom, scrollOffset, scrollView],
  );
}
