'worklet';

import type { TimeRange } from '../time/ranges';
import { convertPixelsToMs } from './geometry';
import {
  HOUR_MS,
  MAX_DURATION_MS,
  MIN_DURATION_MS,
  SNAP_STEP_MS,
  ceilToStep,
  clampNumber,
  clampToStep,
  roundToStep,
  snapTime,
} from './snapping';

const DEFAULT_DURATION_MS = HOUR_MS / 2;
const MAX_FILLED_GAP_MS = 2 * HOUR_MS;
const EDGE_SNAP_DISTANCE = 5;

export type DragMode = 'create' | 'move' | 'resizeStart' | 'resizeEnd';

/** The inputs that stay fixed from the start of a drag to its release. */
export interface DragContext {
  mode: DragMode;
  /** The entry's range before the drag. For `create`, both ends are the pressed time. */
  original: TimeRange;
  isRunning: boolean;
  day: TimeRange;
  /** The starts and ends of the other entries. */
  edges: readonly number[];
  edgeToleranceMs: number;
}

/** At least half a step, so that at a high zoom the closest step never beats a closer edge. */
export function getEdgeToleranceMs(pixelsPerHour: number): number {
  return Math.max(convertPixelsToMs(EDGE_SNAP_DISTANCE, pixelsPerHour), SNAP_STEP_MS / 2);
}

function getCreatedRange(context: DragContext, deltaMs: number): TimeRange {
  const { original, day, edges, edgeToleranceMs } = context;
  const pressedTime = snapTime(original.start, edges, edgeToleranceMs);
  const pointerTime = snapTime(original.start + deltaMs, edges, edgeToleranceMs);
  const start = clampNumber(Math.min(pressedTime, pointerTime), day.start, day.end - SNAP_STEP_MS);
  const end = Math.min(Math.max(pressedTime, pointerTime), day.end, start + MAX_DURATION_MS);
  const minEnd = start + MIN_DURATION_MS;
  return { start, end: end < minEnd ? ceilToStep(minEnd) : end };
}

/** An entry inside the day stays inside it. One that crosses midnight keeps a step in the day. */
function getMovedRange(context: DragContext, deltaMs: number): TimeRange {
  const { original, day, edges, edgeToleranceMs } = context;
  const durationMs = original.end - original.start;
  const minStart = original.start < day.start ? day.start + SNAP_STEP_MS - durationMs : day.start;
  const maxStart = day.end - (original.end > day.end ? SNAP_STEP_MS : durationMs);
  const startsAtEdges = edges.concat(edges.map((edge) => edge - durationMs));
  const snappedStart = snapTime(original.start + deltaMs, startsAtEdges, edgeToleranceMs);
  const start = clampToStep(snappedStart, minStart, maxStart);
  return { start, end: start + durationMs };
}

function getResizedStart(context: DragContext, deltaMs: number): number {
  const { original, isRunning, day, edges, edgeToleranceMs } = context;
  const minStart = isRunning ? day.start : Math.max(day.start, original.end - MAX_DURATION_MS);
  const maxStart = Math.min(original.end, day.end) - MIN_DURATION_MS;
  const start = snapTime(original.start + deltaMs, edges, edgeToleranceMs);
  return Math.max(clampToStep(start, minStart, maxStart), minStart);
}

function getResizedEnd(context: DragContext, deltaMs: number): number {
  const { original, day, edges, edgeToleranceMs } = context;
  const minEnd = Math.max(original.start, day.start) + MIN_DURATION_MS;
  const maxEnd = Math.min(day.end, original.start + MAX_DURATION_MS);
  const end = snapTime(original.end + deltaMs, edges, edgeToleranceMs);
  return clampToStep(end, minEnd, maxEnd);
}

/** Returns the snapped, valid range after the pointer has travelled `deltaMs` along the grid. */
export function getDraggedRange(context: DragContext, deltaMs: number): TimeRange {
  switch (context.mode) {
    case 'create':
      return getCreatedRange(context, deltaMs);
    case 'move':
      return getMovedRange(context, deltaMs);
    case 'resizeStart':
      return { start: getResizedStart(context, deltaMs), end: context.original.end };
    case 'resizeEnd':
      return { start: context.original.start, end: getResizedEnd(context, deltaMs) };
  }
}

/**
 * Returns the range that a long press at `pressedTime` creates without a drag: the whole gap
 * between two `neighbours` when it lasts up to 2 hours, or else 30 minutes clear of them.
 */
export function getPressedRange(
  pressedTime: number,
  neighbours: readonly TimeRange[],
  day: TimeRange,
): TimeRange {
  const time = clampNumber(pressedTime, day.start, day.end - 1);
  let gapStart = day.start;
  let gapEnd = day.end;
  for (const neighbour of neighbours) {
    if (neighbour.end <= time) gapStart = Math.max(gapStart, neighbour.end);
    if (neighbour.start > time) gapEnd = Math.min(gapEnd, neighbour.start);
  }

  const gapMs = gapEnd - gapStart;
  const bounds = gapMs >= MIN_DURATION_MS ? { start: gapStart, end: gapEnd } : day;
  const isBetweenEntries = bounds.start > day.start && bounds.end < day.end;
  const maxFilledMs = isBetweenEntries ? MAX_FILLED_GAP_MS : DEFAULT_DURATION_MS;
  if (bounds.end - bounds.start <= maxFilledMs) return bounds;

  const start = clampNumber(roundToStep(time), bounds.start, bounds.end - DEFAULT_DURATION_MS);
  return { start, end: start + DEFAULT_DURATION_MS };
}
