import type { TimeEntry } from '../documents/timeEntry';
import { intersectRanges, type TimeRange } from '../time/ranges';

type EntryTimes = Pick<TimeEntry, 'start' | 'end'>;

export interface TimeTotals {
  workMs: number;
  breakMs: number;
}

/** Returns the span of `entry`; a running timer extends to `now`. */
export function getEntryRange(entry: EntryTimes, now: number): TimeRange {
  return { start: entry.start, end: entry.end ?? Math.max(now, entry.start) };
}

/** Returns the part of `entry` inside `bounds`, or null when there is none. */
export function getSegment(entry: EntryTimes, bounds: TimeRange, now: number): TimeRange | null {
  return intersectRanges(getEntryRange(entry, now), bounds);
}

/** Sums the segments of `entries` inside `bounds`, including a running timer up to `now`. */
export function sumSegments(
  entries: readonly TimeEntry[],
  bounds: TimeRange,
  now: number,
): TimeTotals {
  const totals = { workMs: 0, breakMs: 0 };
  for (const entry of entries) {
    const segment = getSegment(entry, bounds, now);
    if (segment) totals[entry.is_break ? 'breakMs' : 'workMs'] += segment.end - segment.start;
  }
  return totals;
}
