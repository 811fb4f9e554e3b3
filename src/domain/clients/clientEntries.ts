import type { Project } from '../documents/project';
import type { FinishedEntry } from '../documents/timeEntry';
import { listProjectEntries } from '../projects/projectEntries';
import { ALL_TIME, aggregateEntries } from '../revenue/aggregateEntries';
import type { Pricing } from '../revenue/pricing';
import type { Totals } from '../revenue/totals';
import type { DocumentTables } from '../tables/documentTables';
import { formatIsoDate, getMonthRange } from '../time/days';
import type { TimeRange } from '../time/ranges';

export const EARNING_PERIODS = ['thisMonth', 'lastMonth', 'allTime'] as const;

export function listClientProjects(tables: DocumentTables, clientId: string): Project[] {
  return tables.projects.list().filter((project) => project.client_id === clientId);
}

export function listClientEntries(tables: DocumentTables, clientId: string): FinishedEntry[] {
  const projectIds = listClientProjects(tables, clientId).map((project) => project.id);
  return listProjectEntries(tables, projectIds);
}

export function getClientEarnings(
  clientEntries: readonly FinishedEntry[],
  pricing: Pricing,
  today: string,
): Record<(typeof EARNING_PERIODS)[number], Totals> {
  const sumPeriod = (period: TimeRange) =>
    aggregateEntries(clientEntries, pricing, { periods: [period] }).total;
  const thisMonth = getMonthRange(today);
  return {
    thisMonth: sumPeriod(thisMonth),
    lastMonth: sumPeriod(getMonthRange(formatIsoDate(thisMonth.start - 1))),
    allTime: sumPeriod(ALL_TIME),
  };
}
