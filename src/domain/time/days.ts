import dayjs from 'dayjs';

import type { TimeRange } from './ranges';

// Calendar arithmetic in the device's time zone. An `isoDate` has the form YYYY-MM-DD.

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export function formatIsoDate(timestamp: number): string {
  return dayjs(timestamp).format(ISO_DATE_FORMAT);
}

export function addDays(isoDate: string, dayCount: number): string {
  return dayjs(isoDate).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Returns the range from the start of `firstIsoDate` to the end of `lastIsoDate`. */
export function getDateRange(firstIsoDate: string, lastIsoDate: string): TimeRange {
  return { start: dayjs(firstIsoDate).valueOf(), end: dayjs(addDays(lastIsoDate, 1)).valueOf() };
}

export function getDayRange(isoDate: string): TimeRange {
  return getDateRange(isoDate, isoDate);
}

/** Returns the first date of the week of `isoDate`. `weekStart` is 0 for Sunday to 6 for Saturday. */
export function getWeekStartDate(isoDate: string, weekStart: number): string {
  return addDays(isoDate, -((dayjs(isoDate).day() - weekStart + 7) % 7));
}

export function getWeekRange(isoDate: string, weekStart: number): TimeRange {
  const firstIsoDate = getWeekStartDate(isoDate, weekStart);
  return getDateRange(firstIsoDate, addDays(firstIsoDate, 6));
}

export function getMonthRange(isoDate: string): TimeRange {
  const date = dayjs(isoDate);
  return getDateRange(
    date.startOf('month').format(ISO_DATE_FORMAT),
    date.endOf('month').format(ISO_DATE_FORMAT),
  );
}

/** Returns the device's offset from UTC at `timestamp`; positive east of Greenwich. */
export function getUtcOffsetMinutes(timestamp: number): number {
  // Subtraction instead of negation, which would give -0 in UTC.
  return 0 - new Date(timestamp).getTimezoneOffset();
}
