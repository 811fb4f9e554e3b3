import dayjs from 'dayjs';

import { getDefaultEntryRange } from '../entries/editTimes';
import { formatIsoDate, getDayRange } from '../time/days';
import type { TimeRange } from '../time/ranges';

const WORKDAY_START_TIME = '09:00';

function listFreeRanges(day: TimeRange, busyRanges: readonly TimeRange[]): TimeRange[] {
  const freeRanges: TimeRange[] = [];
  let start = day.start;
  for (const busy of [...busyRanges].sort((first, second) => first.start - second.start)) {
    freeRanges.push({ start, end: Math.min(busy.start, day.end) });
    start = Math.max(start, busy.end);
  }
  return [...freeRanges, { start, end: day.end }];
}

/**
 * Places `durationMs` on `isoDate` outside `busyRanges`: today as late as possible before `now`, and
 * on another day as early as possible from 09:00. When no gap is long enough, the result overlaps other time.
 */
export function findFreeRange(
  isoDate: string,
  durationMs: number,
  busyRanges: readonly TimeRange[],
  now: number,
): TimeRange {
  const day = getDayRange(isoDate);
  const isToday = isoDate === formatIsoDate(now);
  const preferredStart = isToday
    ? getDefaultEntryRange(now).end - durationMs
    : dayjs(`${isoDate}T${WORKDAY_START_TIME}`).valueOf();
  const getNearestStart = (bounds: TimeRange) =>
    Math.max(Math.min(preferredStart, bounds.end - durationMs), bounds.start);

  const starts = listFreeRanges(day, busyRanges)
    .filter((range) => range.end - range.start >= durationMs)
    .map(getNearestStart)
    .sort((first, second) => Math.abs(first - preferredStart) - Math.abs(second - preferredStart));
  const isPreferred = (start: number) =>
    isToday ? start + durationMs <= now : start >= preferredStart;
  const start = starts.find(isPreferred) ?? starts[0] ?? getNearestStart(day);
  return { start, end: start + durationMs };
}
