import type { Project } from '../documents/project';
import type { FinishedEntry } from '../documents/timeEntry';
import { compareByName } from '../projects/listQuery';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { findPricedProject, type Pricing } from '../revenue/pricing';
import type { Totals } from '../revenue/totals';
import { getDayRange } from '../time/days';
import type { TimeRange } from '../time/ranges';

export interface UnbilledTime {
  total: Totals;
  /** By project name. */
  projects: { project: Project; totals: Totals }[];
  entries: FinishedEntry[];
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
  return { total, projects, entries };
}

/** Returns the span of the unbilled time in `entries`, which must not be empty. */
export function getUnbilledRange(
  entries: readonly FinishedEntry[],
  billedThrough: string | null,
): TimeRange {
  const firstStart = entries.reduce((start, entry) => Math.min(start, entry.start), Infinity);
  return {
    start: Math.max(firstStart, getUnbilledStart(billedThrough)),
    end: entries.reduce((end, entry) => Math.max(end, entry.end), -Infinity),
  };
}
