import type { PeriodUnit } from '../../domain/reports/chartPeriods';
import { countWholeMonths, type DateRange } from '../../domain/reports/dateRanges';
import { formatIsoDate } from '../../domain/time/days';
import type { TimeRange } from '../../domain/time/ranges';
import { formatDate } from '../../locales/dateFormats';

const DAYS_PER_WEEK = 7;

function getYear(isoDate: string): string {
  return isoDate.slice(0, 4);
}

export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from, 'weekdayDayMonthYear');
  const isSameYear = getYear(from) === getYear(to);
  const monthCount = countWholeMonths({ from, to });
  if (monthCount === 1) return formatDate(from, 'monthYear');
  if (monthCount === 12 && isSameYear) return getYear(from);
  return `${formatDate(from, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${formatDate(to, 'dayMonthYear')}`;
}

export function formatPeriod({ start, end }: TimeRange): string {
  return formatDateRange({ from: formatIsoDate(start), to: formatIsoDate(end - 1) });
}

export function formatAxisLabel(start: number, unit: PeriodUnit, periodCount: number): string {
  switch (unit) {
    case 'day':
      return formatDate(start, periodCount <= DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
    case 'week':
      return formatDate(start, 'dayMonth');
    case 'month':
      return formatDate(start, 'month');
    case 'year':
      return getYear(formatIsoDate(start));
  }
}
