import dayjs from 'dayjs';

import { addDays, formatIsoDate, getWeekStartDate } from '../time/days';
import type { TimeRange } from '../time/ranges';

/** Dates as YYYY-MM-DD; `to` is inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'last12Weeks',
  'thisYear',
  'lastYear',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function countDays({ from, to }: DateRange): number {
  return Math.round(dayjs(to).diff(from, 'day', true)) + 1;
}

/** Returns the first and last date that `ranges` touch, or undefined when there are none. */
export function getSpannedDates(ranges: readonly TimeRange[]): DateRange | undefined {
  if (ranges.length === 0) return undefined;
  const start = ranges.reduce((earliest, range) => Math.min(earliest, range.start), Infinity);
  const end = ranges.reduce((latest, range) => Math.max(latest, range.end), -Infinity);
  return { from: formatIsoDate(start), to: formatIsoDate(end - 1) };
}

/** Returns the number of calendar months in `range`, or null when it holds part of a month. */
export function countWholeMonths({ from, to }: DateRange): number | null {
  const dayAfter = dayjs(addDays(to, 1));
  const isWholeMonths = dayjs(from).date() === 1 && dayAfter.date() === 1;
  return isWholeMonths ? Math.round(dayAfter.diff(from, 'month', true)) : null;
}

/** Returns the adjacent range of the same length. Whole months stay whole months. */
export function shiftDateRange(range: DateRange, direction: -1 | 1): DateRange {
  const monthCount = countWholeMonths(range);
  const shiftDate = (isoDate: string) =>
    monthCount === null
      ? addDays(isoDate, direction * countDays(range))
      : formatIsoDate(
          dayjs(isoDate)
            .add(direction * monthCount, 'month')
            .valueOf(),
        );
  return { from: shiftDate(range.from), to: addDays(shiftDate(addDays(range.to, 1)), -1) };
}

function getCalendarRange(isoDate: string, unit: 'day' | 'month' | 'year'): DateRange {
  const date = dayjs(isoDate);
  return {
    from: formatIsoDate(date.startOf(unit).valueOf()),
    to: formatIsoDate(date.endOf(unit).valueOf()),
  };
}

/** `weekStart` is 0 for Sunday to 6 for Saturday. */
export function getPresetRange(preset: RangePreset, today: string, weekStart: number): DateRange {
  const weekStartDate = getWeekStartDate(today, weekStart);
  const thisWeek = { from: weekStartDate, to: addDays(weekStartDate, 6) };
  switch (preset) {
    case 'today':
      return getCalendarRange(today, 'day');
    case 'yesterday':
      return shiftDateRange(getCalendarRange(today, 'day'), -1);
    case 'thisWeek':
      return thisWeek;
    case 'lastWeek':
      return shiftDateRange(thisWeek, -1);
    case 'thisMonth':
      return getCalendarRange(today, 'month');
    case 'lastMonth':
      return shiftDateRange(getCalendarRange(today, 'month'), -1);
    case 'last12Weeks':
      return { from: addDays(thisWeek.from, -11 * 7), to: thisWeek.to };
    case 'thisYear':
      return getCalendarRange(today, 'year');
    case 'lastYear':
      return shiftDateRange(getCalendarRange(today, 'year'), -1);
  }
}

export function findPreset(range: DateRange, today: string, weekStart: number): RangePreset | null {
  const preset = RANGE_PRESETS.find((candidate) => {
    const { from, to } = getPresetRange(candidate, today, weekStart);
    return from === range.from && to === range.to;
  });
  return preset ?? null;
}
