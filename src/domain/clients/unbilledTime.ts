import type { Project } from '../documents/project';
import type { FinishedEntry } from '../documents/timeEntry';
import { compareByName } from '../projects/listQuery';
import { getSpannedDates, type DateRange } from '../reports/dateRanges';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { findPricedProject, type Pricing } from '../revenue/pricing';
import type { Totals } from '../revenue/totals';
import { getDayRange } from '../time/days';

export interface UnbilledTime {
  total: Totals;
  /** By project name. */
  projects: { project: Project; totals: Totals }[];
  entries: FinishedEntry[];
  /** Undefined when nothing is unbilled. */
  dates: DateRange | undefined;
}

/** Returns the first timestamp after the date `billedThrough`. */
export function getUnbilledStart(billedThrough: string | null): number {
  return billedThrough === null ? -Infinity : getDayRange(billedThrough).end;
}

/**
 * Returns the billable time on hourly projects after the date `billedThrough`, or all of it when
 * that is null. `clientEntries` are the entries of one client's projects.
 */
export function getUnbilledTime(
  clientEntries: readonly FinishedEntry[],
  pricing: Pricing,
  billedThrough: string | null,
): UnbilledTime {
  const start = getUnbilledStart(billedThrough);
  const entries = clientEntries.filter(
    (entry) =>
      entry.end > start &&
      entry.billable &&
      !entry.is_break &&
      findPricedProject(pricing, entry.project_id)?.billing === 'hourly',
  );
  const { total, byProject } = aggregateEntries(entries, pricing, {
    periods: [{ start, end: Infinity }],
  });
  const projects = [...byProject]
    .flatMap(([projectId, { total: totals }]) => {
      const project = findPricedProject(pricing, projectId);
      return project ? [{ project, totals }] : [];
    })
    .sort((first, second) => compareByName(first.project, second.project));
  const segments = entries.map((entry) => ({
    start: Math.max(entry.start, start),
    end: entry.end,
  }));
  return { total, projects, entries, dates: getSpannedDates(segments) };
}
