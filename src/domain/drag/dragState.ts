'worklet';

import type { TimeRange } from '../time/ranges';
import {
  getDraggedRange,
  getEdgeToleranceMs,
  getPressedRange,
  type DragContext,
} from './draggedRange';
import { convertPixelsToMs, getTimeAtY, type ColumnMetrics } from './geometry';
import type { DragTarget, DraggableBlock } from './hitTesting';

// A resting finger drifts. Shorter distances leave a long press a press.
const MIN_CREATE_DISTANCE = 10;
const MIN_EDIT_DISTANCE = 5;

export interface DragProgress {
  range: TimeRange;
  hasMoved: boolean;
}

/** Returns the context and the first progress of a drag of `target` from the coordinate `y`. */
export function initializeDrag(
  { block, mode }: DragTarget<DraggableBlock>,
  y: number,
  { blocks, day }: { blocks: readonly DraggableBlock[]; day: TimeRange },
  metrics: ColumnMetrics,
): { context: DragContext; progress: DragProgress } {
  const pressedTime = getTimeAtY(y, metrics);
  const original = { start: block?.start ?? pressedTime, end: block?.end ?? pressedTime };
  const edges = blocks
    .filter((other) => other.id !== block?.id)
    .flatMap((other) => (other.isRunning ? [other.start] : [other.start, other.end]));
  return {
    context: {
      mode,
      original,
      isRunning: block?.isRunning ?? false,
      day,
      edges,
      edgeToleranceMs: getEdgeToleranceMs(metrics.pixelsPerHour),
    },
    progress: {
      range: block ? original : getPressedRange(pressedTime, blocks, day),
      hasMoved: false,
    },
  };
}

/** Returns the progress at `distance` pixels from the origin; `progress` itself when it is unchanged. */
export function advanceDrag(
  context: DragContext,
  progress: DragProgress,
  distance: number,
  pixelsPerHour: number,
): DragProgress {
  const minDistance = context.mode === 'create' ? MIN_CREATE_DISTANCE : MIN_EDIT_DISTANCE;
  if (!progress.hasMoved && Math.abs(distance) < minDistance) return progress;
  // A timer that has run since an earlier day has no edge on this one.
  if (context.isRunning && context.original.start < context.day.start) return progress;

  const range = getDraggedRange(context, convertPixelsToMs(distance, pixelsPerHour));
  const isSameRange = range.start === progress.range.start && range.end === progress.range.end;
  return progress.hasMoved && isSameRange ? progress : { range, hasMoved: true };
}
