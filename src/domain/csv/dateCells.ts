import type { DateOrder } from './csvRows';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_AND_NAME_PATTERN = /^(?:[a-z]+, )?(\d{1,2})[-. ]+([a-z]{3,9})[-., ]+(\d{4}|\d{2})$/i;
const NAME_AND_DAY_PATTERN = /^(?:[a-z]+, )?([a-z]{3,9})[-. ]+(\d{1,2})[-, ]+(\d{4}|\d{2})$/i;

function parseMonthIndex(month: string): number {
  return /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase()));
}

function buildUtcDate(year = '', month = '', day = ''): number | null {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const monthIndex = parseMonthIndex(month);
  const timestamp = Date.UTC(fullYear, monthIndex, Number(day));
  // Date.UTC rolls a date such as 31 February into another month.
  const isRealDate = new Date(timestamp).getUTCMonth() === monthIndex;
  return isRealDate && fullYear >= MIN_YEAR && fullYear <= MAX_YEAR ? timestamp : null;
}

/** Returns midnight UTC of the date in `text`, or null. `dateOrder` applies to dates like 03/04/26. */
export function parseDateCell(text: string, dateOrder: DateOrder): number | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) return buildUtcDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  const dayFirst = DAY_AND_NAME_PATTERN.exec(text) ?? (dateOrder === 'dayFirst' ? yearLast : null);
  if (dayFirst) return buildUtcDate(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = NAME_AND_DAY_PATTERN.exec(text) ?? yearLast;
  return monthFirst ? buildUtcDate(monthFirst[3], monthFirst[1], monthFirst[2]) : null;
}

/**
 * Returns the only order in which `text` is a date, 'ambiguous' when the two orders give different
 * dates, and null when the order does not matter.
 */
export function inferDateOrder(text: string): DateOrder | 'ambiguous' | null {
  if (!YEAR_LAST_PATTERN.test(text)) return null;
  const dayFirstDate = parseDateCell(text, 'dayFirst');
  const monthFirstDate = parseDateCell(text, 'monthFirst');
  if (dayFirstDate === monthFirstDate) return null;
  if (monthFirstDate === null) return 'dayFirst';
  return dayFirstDate === null ? 'monthFirst' : 'ambiguous';
}
