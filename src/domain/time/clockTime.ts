import { MS_PER_MINUTE } from './units';

/** Returns the time of day of `timestamp` in the device's zone: 570 for 09:30. */
export function getClockMinutes(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getHours() * 60 + date.getMinutes();
}

/**
 * Returns the time of day `clockMinutes`, without seconds, `dayOffset` days after the date of
 * `timestamp`. A time that a clock change repeats takes the UTC offset of `timestamp`.
 */
export function setClockMinutes(timestamp: number, clockMinutes: number, dayOffset = 0): number {
  const date = new Date(timestamp);
  const first = new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
    0,
    clockMinutes,
  );
  const offsetChangeMs = (date.getTimezoneOffset() - first.getTimezoneOffset()) * MS_PER_MINUTE;
  const repetition = first.getTime() + offsetChangeMs;
  return getClockMinutes(repetition) === clockMinutes ? repetition : first.getTime();
}
