import dayjs from 'dayjs';

import { formatIsoDate } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { MS_PER_MINUTE } from '../time/units';

// How the editor's date and time pickers change the times of an entry, in the device's zone.

function getClockMinutes(timestamp: number): number {
  const date = dayjs(timestamp);
  return date.hour() * 60 + date.minute();
}

/** Moves `range` to `start` and keeps its duration. */
export function moveRangeTo(range: TimeRange, start: number): TimeRange {
  return { start, end: start + Math.max(range.end - range.start, 0) };
}

/** Sets the start of `range`. The end stays, unless `start` reaches it; then the duration stays. */
export function setRangeStart(range: TimeRange, start: number): TimeRange {
  return start < range.end ? { start, end: range.end } : moveRangeTo(range, start);
}

/** Ends `range` at the clock time of `picked`: on the next day if that is earlier than the start. */
export function setRangeEnd({ start }: TimeRange, picked: number): TimeRange {
  const clockMinutes = getClockMinutes(picked);
  const dayOffset = clockMinutes < getClockMinutes(start) ? 1 : 0;
  const date = dayjs(start);
  const end = new Date(date.year(), date.month(), date.date() + dayOffset, 0, clockMinutes);
  return { start, end: end.getTime() };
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
