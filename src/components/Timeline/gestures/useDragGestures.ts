import { useMemo } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DragProgress } from '../../../domain/drag/dragState';
import { createDragController, type DragController } from './createDragController';
import type { DragResult, DragScene, DragSession, DragValues } from './dragTypes';
import {
  DIRECT_DRAG_DISTANCE,
  LONG_PRESS_DURATION_MS,
  MAX_PRESS_DISTANCE,
  SWIPE_DISTANCE,
} from './gesturePriority';
import type { GridViewport } from './useGridViewport';
import { useStableCallback } from './useStableCallback';

function useDragValues(): DragValues {
  const scene = useSharedValue<DragScene | null>(null);
  const session = useSharedValue<DragSession | null>(null);
  const progress = useSharedValue<DragProgress | null>(null);
  const touchOrigin = useSharedValue({ x: 0, y: 0, absoluteY: 0 });
  const pointerY = useSharedValue(0);
  return useMemo(
    () => ({ scene, session, progress, touchOrigin, pointerY }),
    [scene, session, progress, touchOrigin, pointerY],
  );
}

function createDirectDrag(
  controller: DragController,
  { touchOrigin }: DragValues,
  { isPinching }: GridViewport,
): PanGesture {
  const { hasDirectTarget, startDrag, movePointer, cancelDrag, endDrag } = controller;
  return Gesture.Pan()
    .withTestId('timeline-direct-drag')
    .maxPointers(1)
    .activeOffsetY([-DIRECT_DRAG_DISTANCE, DIRECT_DRAG_DISTANCE])
    .failOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onTouchesDown(({ changedTouches, pointerType }, stateManager) => {
      // A second finger cancels a drag, and a new touch clears one whose end was never delivered.
      cancelDrag();
      // A mouse scrolls with its wheel, so it drags anywhere without a long press.
      if (pointerType === PointerType.MOUSE) return;
      const hasTarget = changedTouches.some((touch) => hasDirectTarget(touch));
      if (!hasTarget || isPinching.get()) stateManager.fail();
    })
    .onBegin(({ x, y, absoluteY }) => touchOrigin.set({ x, y, absoluteY }))
    .onStart(({ absoluteY }) => {
      startDrag(touchOrigin.get(), false);
      movePointer(absoluteY);
    })
    .onUpdate(({ absoluteY }) => movePointer(absoluteY))
    .onEnd((_event, isReleased) => endDrag(isReleased));
}

/**
 * On iOS, a move of exactly 10 dp activates a long-press pan unless `minDistance` is larger, and
 * `maxPointers` does not cancel an active one.
 */
function createLongPressDrag(controller: DragController, { isPinching }: GridViewport): PanGesture {
  const { startDrag, movePointer, cancelDrag, endDrag } = controller;
  return Gesture.Pan()
    .withTestId('timeline-long-press-drag')
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .minDistance(2 * MAX_PRESS_DISTANCE)
    .failOffsetX([-MAX_PRESS_DISTANCE, MAX_PRESS_DISTANCE])
    .failOffsetY([-MAX_PRESS_DISTANCE, MAX_PRESS_DISTANCE])
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (isPinching.get()) stateManager.fail();
      if (numberOfTouches > 1) cancelDrag();
    })
    .onStart(({ x, y, absoluteY }) => startDrag({ x, y, absoluteY }, true))
    .onUpdate(({ absoluteY }) => movePointer(absoluteY))
    .onEnd((_event, isReleased) => endDrag(isReleased));
}

/** Returns the gestures that create, move and resize entries, and the values that they animate. */
export function useDragGestures(
  viewport: GridViewport,
  onRelease: (result: DragResult) => void,
): { dragValues: DragValues; dragGestures: PanGesture[] } {
  const { isDragging } = viewport;
  const dragValues = useDragValues();

  const handleRelease = useStableCallback((result: DragResult) => {
    onRelease(result);
    // The saved block is on the screen by the next frame.
    requestAnimationFrame(() => {
      if (!isDragging.get()) dragValues.session.set(null);
    });
  });
  const controller = useMemo(
    () => createDragController(dragValues, viewport, handleRelease),
    [dragValues, viewport, handleRelease],
  );

  // An idle timeline requests no frames.
  const { setActive: setAutoScrollActive } = useFrameCallback(controller.stepAutoScroll, false);
  useAnimatedReaction(
    () => isDragging.get(),
    (isActive, wasActive) => {
      if (isActive || wasActive) scheduleOnRN(setAutoScrollActive, isActive);
    },
  );

  const dragGestures = useMemo(
    () => [
      createDirectDrag(controller, dragValues, viewport),
      createLongPressDrag(controller, viewport),
    ],
    [controller, dragValues, viewport],
  );
  return { dragValues, dragGestures };
}
