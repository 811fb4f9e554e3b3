import type { Project } from '../documents/project';
import type { TimeEntry } from '../documents/timeEntry';
import { ALL_TIME, aggregateEntries } from '../revenue/aggregateEntries';
import { getBudgetUse, type BudgetUse } from '../revenue/budget';
import type { Pricing } from '../revenue/pricing';
import { getProjectFigures, type ProjectFigures } from '../revenue/projectFigures';
import { addDays, getMonthRange, getWeekRange } from '../time/days';

const CHART_WEEK_COUNT = 12;

export interface WeekWork {
  start: number;
  workMs: number;
}

export interface ProjectOverview {
  figures: ProjectFigures;
  monthMs: number;
  budget: BudgetUse | null;
  /** The latest weeks, ending with the current one. */
  weeks: WeekWork[];
}

/** `entries` are the finished entries of `project`. */
export function getProjectOverview(
  project: Project,
  entries: readonly TimeEntry[],
  pricing: Pricing,
  calendar: { today: string; weekStart: number },
): ProjectOverview {
  const { today, weekStart } = calendar;
  const weekRanges = Array.from({ length: CHART_WEEK_COUNT }, (_, index) =>
    getWeekRange(addDays(today, 7 * (index + 1 - CHART_WEEK_COUNT)), weekStart),
  );
  const lifetime = aggregateEntries(entries, pricing, { periods: [ALL_TIME] }).total;
  const month = aggregateEntries(entries, pricing, { periods: [getMonthRange(today)] }).total;
  const weekTotals = aggregateEntries(entries, pricing, { periods: weekRanges }).byPeriod;
  return {
    figures: getProjectFigures(pricing, project, lifetime),
    monthMs: month.workMs,
    budget: getBudgetUse(project, { lifetimeMs: lifetime.workMs, monthMs: month.workMs }),
    weeks: weekRanges.map(({ start }, index) => ({
      start,
      workMs: weekTotals[index]?.workMs ?? 0,
    })),
  };
}
