'worklet';

// Worklets cannot import the shared units and limits; a test checks that these equal them.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const MIN_DURATION_MS = 60_000;
export const MAX_DURATION_MS = 86_400_000;
export const SNAP_STEP_MS = 300_000;

/** `max` takes priority when the limits cross. */
export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

// Every UTC offset in use is a multiple of 15 minutes, so epoch steps are also clock steps.

export function roundToStep(timestamp: number): number {
  return Math.round(timestamp / SNAP_STEP_MS) * SNAP_STEP_MS;
}

function floorToStep(timestamp: number): number {
  return Math.floor(timestamp / SNAP_STEP_MS) * SNAP_STEP_MS;
}

export function ceilToStep(timestamp: number): number {
  return Math.ceil(timestamp / SNAP_STEP_MS) * SNAP_STEP_MS;
}

/** Returns `timestamp`, or the closest step within the limits. `max` takes priority when they cross. */
export function clampToStep(timestamp: number, min: number, max: number): number {
  if (timestamp < min) return Math.min(ceilToStep(min), max);
  return timestamp > max ? clampNumber(floorToStep(max), min, max) : timestamp;
}

/** Returns the closest of `edges` within `toleranceMs` of `timestamp`, or else the closest step. */
export function snapTime(timestamp: number, edges: readonly number[], toleranceMs: number): number {
  let snappedTime = roundToStep(timestamp);
  let minDistanceMs = toleranceMs;
  for (const edge of edges) {
    const distanceMs = Math.abs(edge - timestamp);
    if (distanceMs <= minDistanceMs) {
      snappedTime = edge;
      minDistanceMs = distanceMs;
    }
  }
  return snappedTime;
}
