import { scrollTo, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceDrag, initializeDrag } from '../../../domain/drag/dragState';
import { getYAfter, type GridPoint } from '../../../domain/drag/geometry';
import {
  extendRunningBlock,
  findDirectTarget,
  findDragTarget,
  findLongPressTarget,
} from '../../../domain/drag/hitTesting';
import { clampNumber } from '../../../domain/drag/snapping';
import { getAutoScrollSpeed } from '../../../domain/drag/viewportMotion';
import { playDragStartHaptic, playSnapHaptic } from '../../../services/haptics';
import { GRID_BOTTOM_INSET, getColumnMetrics } from '../gridDimensions';
import type { DragResult, DragValues, PointerPosition } from './dragTypes';
import type { GridViewport } from './useGridViewport';

/** After a stalled frame, auto-scroll resumes without a jump. */
const MAX_FRAME_DURATION_MS = 50;

export type DragController = ReturnType<typeof createDragController>;

/** Returns the worklets that run a drag. React is notified only through `onRelease`. */
export function createDragController(
  { scene, session, progress, pointerY }: DragValues,
  { scrollView, scrollOffset, pixelsPerHour, width, height, isDragging }: GridViewport,
  onRelease: (result: DragResult) => void,
) {
  function readScene() {
    'worklet';
    const current = scene.get();
    if (!current) return null;
    const { day, selectedId } = current;
    const blocks = current.blocks.map((block) => extendRunningBlock(block, day, Date.now()));
    const metrics = getColumnMetrics(day.start, pixelsPerHour.get(), width.get());
    return { day, selectedId, blocks, metrics };
  }

  function hasDirectTarget(point: GridPoint): boolean {
    'worklet';
    const current = readScene();
    if (!current) return false;
    return findDirectTarget(current.blocks, current.selectedId, point, current.metrics) !== null;
  }

  function startDrag(origin: PointerPosition, isLongPress: boolean): void {
    'worklet';
    const current = readScene();
    if (!current) return;
    const { blocks, selectedId, metrics } = current;
    const findTarget = isLongPress ? findLongPressTarget : findDragTarget;
    const target = findTarget(blocks, selectedId, origin, metrics);
    const initial = initializeDrag(target, origin.y, current, metrics);
    const originScrollOffset = scrollOffset.get();
    const { context } = initial;
    session.set({ context, block: target.block, metrics, origin, originScrollOffset, isLongPress });
    progress.set(initial.progress);
    pointerY.set(origin.y - originScrollOffset);
    isDragging.set(true);
    scheduleOnRN(playDragStartHaptic);
  }

  function updateProgress(): void {
    'worklet';
    const current = session.get();
    const previous = progress.get();
    if (!current || !previous) return;
    const distance = pointerY.get() + scrollOffset.get() - current.origin.y;
    const next = advanceDrag(current.context, previous, distance, current.metrics.pixelsPerHour);
    if (next === previous) return;
    progress.set(next);
    scheduleOnRN(playSnapHaptic);
  }

  function movePointer(absoluteY: number): void {
    'worklet';
    const current = session.get();
    if (!current || !isDragging.get()) return;
    const { origin, originScrollOffset } = current;
    pointerY.set(origin.y - originScrollOffset + absoluteY - origin.absoluteY);
    updateProgress();
  }

  function stepAutoScroll({ timeSincePreviousFrame }: FrameInfo): void {
    'worklet';
    const current = session.get();
    if (!current || !isDragging.get() || !progress.get()?.hasMoved) return;
    const originY = current.origin.y - current.originScrollOffset;
    const speed = getAutoScrollSpeed(pointerY.get(), originY, height.get());
    if (speed === 0) return;

    const { day } = current.context;
    const contentHeight = getYAfter(day.end - day.start, pixelsPerHour.get()) + GRID_BOTTOM_INSET;
    const maxOffset = Math.max(0, contentHeight - height.get());
    const distance = speed * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const offset = clampNumber(scrollOffset.get() + distance, 0, maxOffset);
    scrollOffset.set(offset);
    scrollTo(scrollView, 0, offset, false);
    updateProgress();
  }

  function cancelDrag(): void {
    'worklet';
    isDragging.set(false);
    session.set(null);
    progress.set(null);
  }

  /** A released drag keeps its preview until the saved block replaces it. */
  function endDrag(isReleased: boolean): void {
    'worklet';
    const current = session.get();
    const last = progress.get();
    if (!isReleased || !isDragging.get() || !current || !last) {
      cancelDrag();
      return;
    }
    isDragging.set(false);
    const { context, block, isLongPress } = current;
    scheduleOnRN(onRelease, {
      range: last.range,
      hasMoved: last.hasMoved,
      mode: context.mode,
      entryId: block?.id ?? null,
      isLongPress,
    });
  }

  return { hasDirectTarget, startDrag, movePointer, stepAutoScroll, cancelDrag, endDrag };
}
