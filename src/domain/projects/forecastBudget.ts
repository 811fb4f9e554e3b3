import type { FinishedEntry } from '../documents/timeEntry';
import { sumSegments } from '../entries/segments';
import type { BudgetUse } from '../revenue/budget';
import { addDays, getDateRange, getDayRange, getMonthRange } from '../time/days';
import { MS_PER_DAY } from '../time/units';

const PACE_DAY_COUNT = 28;
/** One long first day would skew the average, so a new project is averaged over a week. */
const MIN_PACE_DAY_COUNT = 7;
const MAX_FORECAST_DAY_COUNT = 2 * 365;

export type BudgetForecast =
  | { status: 'exhausted' | 'noRecentWork' }
  | { status: 'runsOut'; isoDate: string; weeklyPaceMs: number }
  /** A monthly budget outlasts the month, or a total one the next two years. */
  | { status: 'lasts'; weeklyPaceMs: number };

/** Returns the average work a day over the last four weeks, or since the first entry if later. */
function getDailyPaceMs(entries: readonly FinishedEntry[], today: string): number {
  const range = getDateRange(addDays(today, 1 - PACE_DAY_COUNT), today);
  const firstStart = entries.reduce((start, entry) => Math.min(start, entry.start), range.end);
  const ageDayCount = Math.ceil((range.end - firstStart) / MS_PER_DAY);
  const dayCount = Math.min(Math.max(ageDayCount, MIN_PACE_DAY_COUNT), PACE_DAY_COUNT);
  return sumSegments(entries, range, range.end).workMs / dayCount;
}

/** Returns when `budget` runs out at the recent pace of `entries`, which are its project's. */
export function forecastBudget(
  budget: BudgetUse,
  entries: readonly FinishedEntry[],
  today: string,
): BudgetForecast {
  if (budget.level === 'exhausted') return { status: 'exhausted' };
  const weeklyPaceMs = Math.round(getDailyPaceMs(entries, today) * 7);
  if (weeklyPaceMs === 0) return { status: 'noRecentWork' };

  const remainingDayCount = Math.ceil((budget.remainingMs * 7) / weeklyPaceMs);
  if (remainingDayCount > MAX_FORECAST_DAY_COUNT) return { status: 'lasts', weeklyPaceMs };

  const isoDate = addDays(today, remainingDayCount);
  const resetsFirst =
    budget.period === 'monthly' && getDayRange(isoDate).start >= getMonthRange(today).end;
  return resetsFirst
    ? { status: 'lasts', weeklyPaceMs }
    : { status: 'runsOut', isoDate, weeklyPaceMs };
}
