import { MS_PER_DAY, MS_PER_WEEK } from './units';

const FIRST_MONDAY_TIMESTAMP = 4 * MS_PER_DAY;

/** Returns the number of the Monday-based UTC week of `timestamp`, counted from 1970-01-05. */
export function getUtcWeekIndex(timestamp: number): number {
  return Math.floor((timestamp - FIRST_MONDAY_TIMESTAMP) / MS_PER_WEEK);
}
