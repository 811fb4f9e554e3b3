import type { Client } from '../documents/client';
import { sumTotals, type Totals } from '../revenue/totals';
import {
  COMMON_SORTS,
  compareByName,
  getCommonSortWeight,
  matchesSearch,
  type ListQuery,
} from './listQuery';
import type { ProjectSummary } from './projectSummaries';

export const PROJECT_STATUS_FILTERS = ['active', 'done', 'archived', 'all'] as const;
export const PROJECT_SORTS = [...COMMON_SORTS, 'budget'] as const;

type ProjectSort = (typeof PROJECT_SORTS)[number];
export type ProjectQuery = ListQuery<(typeof PROJECT_STATUS_FILTERS)[number], ProjectSort>;

export interface ProjectGroup {
  /** Undefined for the projects without a client. */
  client: Client | undefined;
  summaries: ProjectSummary[];
  month: Totals;
}

function matchesQuery({ project, client }: ProjectSummary, query: ProjectQuery): boolean {
  return (
    (query.status === 'all' || query.status === project.status) &&
    matchesSearch(`${project.name} ${client?.name ?? ''}`, query.searchText)
  );
}

function getProjectWeight(summary: ProjectSummary, sort: ProjectSort): number {
  if (sort === 'budget') return summary.budget?.percent ?? -1;
  return getCommonSortWeight(sort, summary.month);
}

function getGroupWeight(group: ProjectGroup, sort: ProjectSort): number {
  if (sort !== 'budget') return getCommonSortWeight(sort, group.month);
  return Math.max(...group.summaries.map((summary) => getProjectWeight(summary, sort)));
}

/** "No client" sorts after every client. */
function compareGroupNames({ client: first }: ProjectGroup, { client: second }: ProjectGroup) {
  if (first && second) return compareByName(first, second);
  return first ? -1 : 1;
}

/** Returns the projects that match `query`, by client. Its sort orders both groups and projects. */
export function groupProjects(
  summaries: readonly ProjectSummary[],
  query: ProjectQuery,
): ProjectGroup[] {
  const { sort } = query;
  const matches = summaries
    .filter((summary) => matchesQuery(summary, query))
    .sort(
      (first, second) =>
        getProjectWeight(second, sort) - getProjectWeight(first, sort) ||
        compareByName(first.project, second.project),
    );

  return [...new Set(matches.map((summary) => summary.client))]
    .map((client) => {
      const clientSummaries = matches.filter((summary) => summary.client === client);
      const month = sumTotals(clientSummaries.map((summary) => summary.month));
      return { client, summaries: clientSummaries, month };
    })
    .sort(
      (first, second) =>
        getGroupWeight(second, sort) - getGroupWeight(first, sort) ||
        compareGroupNames(first, second),
    );
}

/** Orders active, done and archived projects in turn, each by name. */
export function compareByStatus(first: ProjectSummary, second: ProjectSummary): number {
  return (
    PROJECT_STATUS_FILTERS.indexOf(first.project.status) -
      PROJECT_STATUS_FILTERS.indexOf(second.project.status) ||
    compareByName(first.project, second.project)
  );
}
