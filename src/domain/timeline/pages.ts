import { addDays, getDateRange } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { getDayNumber } from './calendarDates';
import { CLOCK_AXIS } from './layoutBlocks';

/** The day or the week that fills the grid. */
export interface TimelinePage {
  /** Consecutive pages have consecutive indexes. */
  index: number;
  firstDate: string;
  dayCount: number;
  range: TimeRange;
  /** The vertical axis: elapsed time for a day, and clock time for a week. */
  axis: TimeRange;
}

export function getTimelinePage(firstDate: string, dayCount: number): TimelinePage {
  const range = getDateRange(firstDate, addDays(firstDate, dayCount - 1));
  const index = Math.floor(getDayNumber(firstDate) / dayCount);
  return { index, firstDate, dayCount, range, axis: dayCount === 1 ? range : CLOCK_AXIS };
}

export function getAdjacentPage({ firstDate, dayCount }: TimelinePage, step: -1 | 1): TimelinePage {
  return getTimelinePage(addDays(firstDate, step * dayCount), dayCount);
}
