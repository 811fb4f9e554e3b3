import type { ChangeContext } from '../changes/changeContext';
import type { Client } from '../documents/client';
import {
  COMMON_SORTS,
  compareByName,
  getCommonSortWeight,
  matchesSearch,
  type ListQuery,
} from '../projects/listQuery';
import { listProjectSummaries, type ProjectSummary } from '../projects/projectSummaries';
import { aggregateEntries } from '../revenue/aggregateEntries';
import type { BudgetUse } from '../revenue/budget';
import { selectPricing } from '../revenue/selectPricing';
import type { Totals } from '../revenue/totals';
import { getMonthRange } from '../time/days';
import { groupEntriesByClient } from './clientEntries';
import { getUnbilledTime } from './unbilledTime';

export const CLIENT_STATUS_FILTERS = ['active', 'archived', 'all'] as const;
export const CLIENT_SORTS = [...COMMON_SORTS, 'unbilled'] as const;

export type ClientQuery = ListQuery<
  (typeof CLIENT_STATUS_FILTERS)[number],
  (typeof CLIENT_SORTS)[number]
>;

interface BudgetWarning {
  projectName: string;
  budget: BudgetUse;
}

export interface ClientSummary {
  client: Client;
  /** The active projects that have used 80% of their budget or more, the highest use first. */
  budgetWarnings: BudgetWarning[];
  month: Totals;
  unbilled: Totals;
}

function listBudgetWarnings(summaries: readonly ProjectSummary[]): BudgetWarning[] {
  return summaries
    .flatMap(({ project, budget }) =>
      budget && budget.level !== 'normal' ? [{ projectName: project.name, budget }] : [],
    )
    .sort((first, second) => second.budget.percent - first.budget.percent);
}

/** Returns every client with its unbilled time and its figures for the month of `today`. */
export function listClientSummaries(
  state: Pick<ChangeContext, 'workspace' | 'member' | 'tables'>,
  today: string,
): ClientSummary[] {
  const pricing = selectPricing(state);
  const projectSummaries = listProjectSummaries(state, today);
  const entriesByClient = groupEntriesByClient(state.tables.timeEntries.list(), pricing);

  return state.tables.clients.list().map((client) => {
    const activeSummaries = projectSummaries.filter(
      ({ project }) => project.client_id === client.id && project.status === 'active',
    );
    const entries = entriesByClient.get(client.id) ?? [];
    return {
      client,
      budgetWarnings: listBudgetWarnings(activeSummaries),
      month: aggregateEntries(entries, pricing, { periods: [getMonthRange(today)] }).total,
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
