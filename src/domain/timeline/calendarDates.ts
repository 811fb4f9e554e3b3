import dayjs from 'dayjs';

import type { TimeEntry } from '../documents/timeEntry';
import { addDays, formatIsoDate, getWeekStartDate } from '../time/days';
import { MS_PER_DAY } from '../time/units';

export const DAYS_PER_WEEK = 7;
/** Enough for any month, and constant so that a picker keeps its height. */
const MONTH_GRID_WEEK_COUNT = 6;

/** Returns the number of calendar days from 1970-01-01 to `isoDate`. */
export function getDayNumber(isoDate: string): number {
  return Date.parse(isoDate) / MS_PER_DAY;
}

export function listWeekDates(firstIsoDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(firstIsoDate, dayIndex));
}

/** Returns the first date of the month that is `monthCount` months after that of `isoDate`. */
export function getMonthStartDate(isoDate: string, monthCount = 0): string {
  return formatIsoDate(dayjs(isoDate).startOf('month').add(monthCount, 'month').valueOf());
}

/** Returns six weeks of dates, from the week in which the month of `isoDate` begins. */
export function listMonthWeeks(isoDate: string, weekStart: number): string[][] {
  const firstIsoDate = getWeekStartDate(getMonthStartDate(isoDate), weekStart);
  return Array.from({ length: MONTH_GRID_WEEK_COUNT }, (_, weekIndex) =>
    listWeekDates(addDays(firstIsoDate, weekIndex * DAYS_PER_WEEK)),
  );
}

/** Returns the dates on which `entries` have work. A running timer extends to `today`. */
export function getTrackedDates(entries: readonly TimeEntry[], today: string): Set<string> {
  const dates = new Set<string>();
  for (const { start, end, is_break: isBreak } of entries) {
    if (isBreak) continue;
    const lastDate = end === null ? today : formatIsoDate(end - 1);
    for (let date = formatIsoDate(start); date <= lastDate; date = addDays(date, 1))
      dates.add(date);
  }
  return dates;
}
