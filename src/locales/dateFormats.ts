import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

import { formatTimeOfDay } from '../domain/drag/dragLabel';

/** For a browser, where expo-localization reports no clock format. */
function inferIs24HourClock(): boolean {
  const format = new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric' });
  return !format.resolvedOptions().hour12;
}

// Read once: each call crosses to native code, and lists format hundreds of times.
const IS_24_HOUR_CLOCK = getCalendars()[0].uses24hourClock ?? inferIs24HourClock();
const DAY_AND_MONTH = getLocales()[0].regionCode === 'US' ? 'MMM D' : 'D MMM';
const DAY_MONTH_AND_YEAR = getLocales()[0].regionCode === 'US' ? 'MMM D, YYYY' : 'D MMM YYYY';

const DATE_FORMATS = {
  weekday: 'ddd',
  weekdayLong: 'dddd',
  month: 'MMM',
  monthYear: 'MMMM YYYY',
  dayMonth: DAY_AND_MONTH,
  dayMonthYear: DAY_MONTH_AND_YEAR,
  weekdayDayMonth: `ddd, ${DAY_AND_MONTH}`,
  weekdayDayMonthYear: `ddd, ${DAY_MONTH_AND_YEAR}`,
};

export function uses24HourClock(): boolean {
  return IS_24_HOUR_CLOCK;
}

export function formatClockTime(timestamp: number): string {
  return formatTimeOfDay(timestamp, IS_24_HOUR_CLOCK);
}

/** `date` is a timestamp or a YYYY-MM-DD date. */
export function formatDate(date: number | string, format: keyof typeof DATE_FORMATS): string {
  return dayjs(date).format(DATE_FORMATS[format]);
}
