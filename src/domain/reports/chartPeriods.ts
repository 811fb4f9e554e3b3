import dayjs from 'dayjs';

import { formatIsoDate, getDateRange, getDayRange, getWeekRange } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { countDays, type DateRange } from './dateRanges';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** The longest range, in days, for which each unit gives few enough bars to tap. */
const UNIT_LIMITS = [
  { unit: 'day', maxDayCount: 31 },
  { unit: 'week', maxDayCount: 140 },
  { unit: 'month', maxDayCount: 731 },
] as const;

export interface ChartPeriods {
  unit: PeriodUnit;
  /** Adjacent, and together exactly the range. The first and last can be partial. */
  periods: TimeRange[];
}

function getPeriodEnd(start: number, unit: PeriodUnit, weekStart: number): number {
  if (unit === 'week') return getWeekRange(formatIsoDate(start), weekStart).end;
  return getDayRange(formatIsoDate(dayjs(start).endOf(unit).valueOf())).end;
}

export function splitIntoPeriods(dateRange: DateRange, weekStart: number): ChartPeriods {
  const dayCount = countDays(dateRange);
  const unit = UNIT_LIMITS.find(({ maxDayCount }) => dayCount <= maxDayCount)?.unit ?? 'year';
  const range = getDateRange(dateRange.from, dateRange.to);
  const periods: TimeRange[] = [];
  let { start } = range;
  while (start < range.end) {
    const end = Math.min(getPeriodEnd(start, unit, weekStart), range.end);
    periods.push({ start, end });
    start = end;
  }
  return { unit, periods };
}
