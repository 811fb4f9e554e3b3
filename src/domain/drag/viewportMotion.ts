'worklet';

import { GRID_TOP_INSET } from './geometry';
import { clampNumber } from './snapping';

export const DEFAULT_PIXELS_PER_HOUR = 72;
const MIN_PIXELS_PER_HOUR = 30;
const MAX_PIXELS_PER_HOUR = 288;

const AUTO_SCROLL_ZONE_HEIGHT = 64;
const MAX_AUTO_SCROLL_PIXELS_PER_MS = 0.6;

/** A released swipe counts as if it went on at its velocity for this long. */
const SWIPE_PROJECTION_SECONDS = 0.2;

/**
 * Returns the scroll speed in pixels per millisecond, negative upwards, for a pointer at `pointerY`
 * in the viewport. A drag that began at `originY` inside a zone scrolls only beyond that point.
 */
export function getAutoScrollSpeed(
  pointerY: number,
  originY: number,
  viewportHeight: number,
): number {
  const topLimit = Math.min(AUTO_SCROLL_ZONE_HEIGHT, originY);
  const bottomLimit = Math.max(viewportHeight - AUTO_SCROLL_ZONE_HEIGHT, originY);
  const depth = pointerY - clampNumber(pointerY, topLimit, bottomLimit);
  return clampNumber(depth / AUTO_SCROLL_ZONE_HEIGHT, -1, 1) * MAX_AUTO_SCROLL_PIXELS_PER_MS;
}

export interface ZoomState {
  pixelsPerHour: number;
  scrollOffset: number;
}

/** Scales `origin`, and keeps the time at the content coordinate `focalY` still on the screen. */
export function getZoomedState(origin: ZoomState, focalY: number, scale: number): ZoomState {
  const pixelsPerHour = clampNumber(
    origin.pixelsPerHour * scale,
    MIN_PIXELS_PER_HOUR,
    MAX_PIXELS_PER_HOUR,
  );
  const focalShift = (focalY - GRID_TOP_INSET) * (pixelsPerHour / origin.pixelsPerHour - 1);
  return { pixelsPerHour, scrollOffset: Math.max(0, origin.scrollOffset + focalShift) };
}

/** Returns 1 when a released swipe opens the next page, -1 for the previous one, and else 0. */
export function getPageStep(translationX: number, velocityX: number, pageWidth: number): number {
  const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  const isReversed = projectedX * translationX < 0;
  return isReversed || Math.abs(projectedX) < pageWidth / 3 ? 0 : -Math.sign(projectedX);
}
