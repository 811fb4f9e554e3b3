'worklet';

import { HOUR_MS } from './snapping';

/** Space above the first hour, for its label and a handle. */
export const GRID_TOP_INSET = 24;

export interface GridPoint {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Where a day's column lies in the scrolled content. */
export interface ColumnMetrics {
  /** The timestamp at the first hour's rule. */
  startTime: number;
  pixelsPerHour: number;
  left: number;
  width: number;
}

/** Anything drawn in a day's column. A short item's display range is longer than its time. */
export interface GridItem {
  displayStart: number;
  displayEnd: number;
  columnIndex: number;
  columnCount: number;
}

export function convertPixelsToMs(pixels: number, pixelsPerHour: number): number {
  return (pixels / pixelsPerHour) * HOUR_MS;
}

export function getTimeAtY(y: number, metrics: ColumnMetrics): number {
  return metrics.startTime + convertPixelsToMs(y - GRID_TOP_INSET, metrics.pixelsPerHour);
}

/** Returns the y coordinate that lies `elapsedMs` below the first hour's rule. */
export function getYAfter(elapsedMs: number, pixelsPerHour: number): number {
  return GRID_TOP_INSET + (elapsedMs / HOUR_MS) * pixelsPerHour;
}

export function getItemFrame(item: GridItem, metrics: ColumnMetrics): Frame {
  const width = metrics.width / item.columnCount;
  const top = getYAfter(item.displayStart - metrics.startTime, metrics.pixelsPerHour);
  const bottom = getYAfter(item.displayEnd - metrics.startTime, metrics.pixelsPerHour);
  return { left: metrics.left + item.columnIndex * width, top, width, height: bottom - top };
}

export function containsPoint(frame: Frame, point: GridPoint): boolean {
  return (
    point.x >= frame.left &&
    point.x < frame.left + frame.width &&
    point.y >= frame.top &&
    point.y < frame.top + frame.height
  );
}
