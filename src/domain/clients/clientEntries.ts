import type { Project } from '../documents/project';
import { isFinishedEntry, type FinishedEntry, type TimeEntry } from '../documents/timeEntry';
import { getOrCreate } from '../maps/getOrCreate';
import { listProjectEntries } from '../projects/projectEntries';
import { getPresetRange, getSpannedDates, type DateRange } from '../reports/dateRanges';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { findPricedProject, type Pricing } from '../revenue/pricing';
import type { Totals } from '../revenue/totals';
import type { DocumentTables } from '../tables/documentTables';
import { getDateRange } from '../time/days';

interface PeriodEarnings {
  period: 'thisMonth' | 'lastMonth' | 'allTime';
  dates: DateRange;
  totals: Totals;
}

export function listClientProjects(tables: DocumentTables, clientId: string): Project[] {
  return tables.projects.list().filter((project) => project.client_id === clientId);
}

export function listClientEntries(tables: DocumentTables, clientId: string): FinishedEntry[] {
  const projectIds = tables.projects
    .listIncludingTombstones()
    .filter((project) => project.client_id === clientId)
    .map((project) => project.id);
  return listProjectEntries(tables, projectIds);
}

/** Returns the finished ones of `entries` by client id. Those without a client are left out. */
export function groupEntriesByClient(
  entries: readonly TimeEntry[],
  pricing: Pricing,
): Map<string, FinishedEntry[]> {
  const groups = new Map<string, FinishedEntry[]>();
  for (const entry of entries) {
    const clientId = findPricedProject(pricing, entry.project_id)?.client_id;
    if (!clientId || !isFinishedEntry(entry)) continue;
    getOrCreate(groups, clientId, () => []).push(entry);
  }
  return groups;
}

export function listClientEarnings(
  clientEntries: readonly FinishedEntry[],
  pricing: Pricing,
  { today, weekStart }: { today: string; weekStart: number },
): PeriodEarnings[] {
  function getEarnings(period: PeriodEarnings['period'], dates: DateRange): PeriodEarnings {
    const periods = [getDateRange(dates.from, dates.to)];
    return { period, dates, totals: aggregateEntries(clientEntries, pricing, { periods }).total };
  }

  return [
    getEarnings('thisMonth', getPresetRange('thisMonth', today, weekStart)),
    getEarnings('lastMonth', getPresetRange('lastMonth', today, weekStart)),
    getEarnings('allTime', getSpannedDates(clientEntries) ?? { from: today, to: today }),
  ];
}
