import type { TimeEntry } from '../documents/timeEntry';
import type { DraggableBlock } from '../drag/hitTesting';
import { getEntryRange } from '../entries/segments';
import { getUtcOffsetMinutes } from '../time/days';
import { intersectRanges, type TimeRange } from '../time/ranges';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { groupOverlapping, layoutEntries, type LayoutSegment } from './layoutEntries';

/** Grips need space above and below a line of text, and beside each other. */
const MIN_GRIP_LINE_COUNT = 1.5;
const MAX_GRIP_COLUMN_COUNT = 4;

export interface Block extends DraggableBlock {
  entry: TimeEntry;
  isOverlapping: boolean;
  /** The display height as a multiple of one line of text; at least 1. */
  heightInLines: number;
}

export interface LayoutOptions {
  now: number;
  /** The time that one line of text covers at the current zoom. No block is drawn shorter. */
  lineDurationMs: number;
}

interface EntrySegment extends LayoutSegment {
  entry: TimeEntry;
  isOverlapping: boolean;
}

function listSegments(entries: readonly TimeEntry[], day: TimeRange, now: number): EntrySegment[] {
  const segments = entries.flatMap((entry) => {
    // A timer has a block from the instant that it starts.
    const segment = intersectRanges(getEntryRange(entry, Math.max(now, entry.start + 1)), day);
    return segment ? [{ ...segment, id: entry.id, entry }] : [];
  });
  return groupOverlapping(segments).flatMap((group) =>
    group.map((segment) => ({ ...segment, isOverlapping: group.length > 1 })),
  );
}

/** Extends `range` to at least one line of text, inside a column that ends at `columnEnd`. */
export function getDisplayRange(
  range: TimeRange,
  columnEnd: number,
  lineDurationMs: number,
): TimeRange {
  const start = Math.min(range.start, columnEnd - lineDurationMs);
  return { start, end: Math.max(range.end, start + lineDurationMs) };
}

/** Lays out `segments` in a column that ends at `columnEnd`, after extending the short ones. */
function buildBlocks(
  segments: readonly EntrySegment[],
  day: TimeRange,
  columnEnd: number,
  { now, lineDurationMs }: LayoutOptions,
): Block[] {
  const displayed = new Map<string, EntrySegment>();
  for (const segment of segments) {
    displayed.set(segment.id, {
      ...segment,
      ...getDisplayRange(segment, columnEnd, lineDurationMs),
    });
  }

  return layoutEntries([...displayed.values()]).flatMap((position) => {
    const segment = displayed.get(position.id);
    if (!segment) return [];
    const { entry, isOverlapping } = segment;
    const heightInLines = (segment.end - segment.start) / lineDurationMs;
    return {
      ...position,
      ...getEntryRange(entry, now),
      entry,
      isOverlapping,
      displayStart: segment.start,
      displayEnd: segment.end,
      heightInLines,
      isRunning: entry.end === null,
      hasStartEdge: entry.start >= day.start,
      hasEndEdge: entry.end !== null && entry.end <= day.end,
      hasGrips:
        position.columnCount <= MAX_GRIP_COLUMN_COUNT &&
        (entry.end === null || heightInLines >= MIN_GRIP_LINE_COUNT),
    };
  });
}

/** Returns the blocks of `entries` on a grid with one row for each elapsed hour of `day`. */
export function layoutDayBlocks(
  entries: readonly TimeEntry[],
  day: TimeRange,
  options: LayoutOptions,
): Block[] {
  return buildBlocks(listSegments(entries, day, options.now), day, day.end, options);
}

/** The axis of a week's column: clock time, in milliseconds since midnight. */
export const CLOCK_AXIS: TimeRange = { start: 0, end: MS_PER_DAY };

export function getClockTimeMs(timestamp: number): number {
  return (timestamp + getUtcOffsetMinutes(timestamp) * MS_PER_MINUTE) % MS_PER_DAY;
}

/** Returns blocks displayed on `CLOCK_AXIS`, so that a day of 23 or 25 hours shares a week's labels. */
export function layoutClockBlocks(
  entries: readonly TimeEntry[],
  day: TimeRange,
  options: LayoutOptions,
): Block[] {
  const segments = listSegments(entries, day, options.now).map((segment) => ({
    ...segment,
    start: getClockTimeMs(segment.start),
    // The end is exclusive: midnight is 24:00, and the instant of a clock change is before it.
    end: getClockTimeMs(segment.end - 1) + 1,
  }));
  return buildBlocks(segments, day, CLOCK_AXIS.end, options);
}

/**
 * Returns a substitute for `now` that gives the same columns and overlap flags, but changes only
 * when a running timer reaches `day` or another of `items`, which are entries and events. The
 * clock's tick then causes no new layout.
 */
export function getLayoutTime(
  items: readonly Pick<TimeEntry, 'start' | 'end'>[],
  day: TimeRange,
  now: number,
): number {
  if (now <= day.start || items.every((item) => item.end !== null)) return day.start;
  const reachedStarts = items.map((item) => item.start).filter((start) => start < now);
  return Math.max(day.start, ...reachedStarts) + 1;
}
