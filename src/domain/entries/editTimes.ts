import dayjs from 'dayjs';

import { MAX_ENTRY_DURATION_MS } from '../documents/limits';
import { getClockMinutes, setClockMinutes } from '../time/clockTime';
import { formatIsoDate } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { MS_PER_MINUTE } from '../time/units';

// How the editor's date and time pickers change the times of an entry, in the device's zone.

/** Moves `range` to `start` and keeps its duration. */
export function moveRangeTo(range: TimeRange, start: number): TimeRange {
  return { start, end: start + Math.max(range.end - range.start, 0) };
}

/**
 * Starts `range` at the clock time of `picked`: on the next day if it would otherwise be too long,
 * as when an overnight entry is set to start after midnight. The end stays, unless the start reaches
 * it; then the duration stays.
 */
export function setRangeStart(range: TimeRange, picked: number): TimeRange {
  const clockMinutes = getClockMinutes(picked);
  const isTooLong = range.end - setClockMinutes(range.start, clockMinutes) > MAX_ENTRY_DURATION_MS;
  const start = setClockMinutes(range.start, clockMinutes, isTooLong ? 1 : 0);
  return start < range.end ? { start, end: range.end } : moveRangeTo(range, start);
}

/** Ends `range` at the clock time of `picked`: on the next day if that is earlier than the start. */
export function setRangeEnd({ start }: TimeRange, picked: number): TimeRange {
  const clockMinutes = getClockMinutes(picked);
  const dayOffset = clockMinutes < getClockMinutes(start) ? 1 : 0;
  return { start, end: setClockMinutes(start, clockMinutes, dayOffset) };
}

/** Returns the number of calendar days from the date of `range.start` to that of `range.end`. */
export function getEndDayOffset(range: TimeRange): number {
  return dayjs(formatIsoDate(range.end)).diff(formatIsoDate(range.start), 'day');
}

/** Returns the times that a new entry opens with: the half hour up to `now`, on a 5-minute mark. */
export function getDefaultEntryRange(now: number): TimeRange {
  const end = now - (now % (5 * MS_PER_MINUTE));
  return { start: end - 30 * MS_PER_MINUTE, end };
}
