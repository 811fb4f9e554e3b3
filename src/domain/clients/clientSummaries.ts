import type { ChangeContext } from '../changes/changeContext';
import type { Client } from '../documents/client';
import { isFinishedEntry, type FinishedEntry } from '../documents/timeEntry';
import {
  COMMON_SORTS,
  compareByName,
  getCommonSortWeight,
  matchesSearch,
  type ListQuery,
} from '../projects/listQuery';
import { listProjectSummaries } from '../projects/projectSummaries';
import { selectPricing } from '../revenue/selectPricing';
import { sumTotals, type Totals } from '../revenue/totals';
import type { DocumentTables } from '../tables/documentTables';
import { getUnbilledTime } from './unbilledTime';

export const CLIENT_STATUS_FILTERS = ['active', 'archived', 'all'] as const;
export const CLIENT_SORTS = [...COMMON_SORTS, 'unbilled'] as const;

export type ClientQuery = ListQuery<
  (typeof CLIENT_STATUS_FILTERS)[number],
  (typeof CLIENT_SORTS)[number]
>;

export interface ClientSummary {
  client: Client;
  activeProjectCount: number;
  /** The active projects that have used 80% of their budget or more. */
  budgetWarningCount: number;
  month: Totals;
  unbilled: Totals;
}

function groupEntriesByClient(tables: DocumentTables): Map<string | null, FinishedEntry[]> {
  const groups = new Map<string | null, FinishedEntry[]>(
    tables.clients.list().map((client) => [client.id, []]),
  );
  for (const entry of tables.timeEntries.list()) {
    const clientId = tables.projects.get(entry.project_id)?.client_id ?? null;
    if (isFinishedEntry(entry)) groups.get(clientId)?.push(entry);
  }
  return groups;
}

/** Returns every client with its unbilled time and its figures for the month of `today`. */
export function listClientSummaries(
  state: Pick<ChangeContext, 'workspace' | 'member' | 'tables'>,
  today: string,
): ClientSummary[] {
  const pricing = selectPricing(state);
  const projectSummaries = listProjectSummaries(state, today);
  const entriesByClient = groupEntriesByClient(state.tables);

  return state.tables.clients.list().map((client) => {
    const summaries = projectSummaries.filter(({ project }) => project.client_id === client.id);
    const active = summaries.filter(({ project }) => project.status === 'active');
    const entries = entriesByClient.get(client.id) ?? [];
    return {
      client,
      activeProjectCount: active.length,
      budgetWarningCount: active.filter(({ budget }) => budget && budget.level !== 'normal').length,
      month: sumTotals(summaries.map((summary) => summary.month)),
      unbilled: getUnbilledTime(entries, pricing, client.billed_through).total,
    };
  });
}

/** Returns the clients that match `query`, in its order. */
export function queryClients(
  summaries: readonly ClientSummary[],
  { searchText, status, sort }: ClientQuery,
): ClientSummary[] {
  const getWeight = ({ month, unbilled }: ClientSummary) =>
    sort === 'unbilled' ? Number(unbilled.revenue) : getCommonSortWeight(sort, month);
  return summaries
    .filter(({ client }) => status === 'all' || client.archived === (status === 'archived'))
    .filter(({ client }) => matchesSearch(client.name, searchText))
    .sort(
      (first, second) =>
        getWeight(second) - getWeight(first) || compareByName(first.client, second.client),
    );
}
