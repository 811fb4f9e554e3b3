import type { ChangeContext } from '../changes/changeContext';
import { canUseProject } from '../changes/checkPermissions';
import type { Client } from '../documents/client';
import { isAdminRole } from '../documents/member';
import type { Project } from '../documents/project';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { getBudgetUse, type BudgetUse } from '../revenue/budget';
import { selectPricing } from '../revenue/selectPricing';
import { EMPTY_TOTALS, type Totals } from '../revenue/totals';
import { getMonthRange } from '../time/days';
import { getLifetimeMsByProject } from './projectEntries';

export interface ProjectSummary {
  project: Project;
  client: Client | undefined;
  month: Totals;
  /** Null for a member, whose device lacks the other members' entries. */
  budget: BudgetUse | null;
}

/** Returns each project that the member can see, with its figures for the month of `today`. */
export function listProjectSummaries(
  state: Pick<ChangeContext, 'workspace' | 'member' | 'tables'>,
  today: string,
): ProjectSummary[] {
  const { member, tables } = state;
  const isAdmin = isAdminRole(member.role);
  const monthRange = getMonthRange(today);
  const lifetimeMsByProject = getLifetimeMsByProject(tables);
  const { byProject } = aggregateEntries(
    tables.timeEntries.listInRange(monthRange),
    selectPricing(state),
    { periods: [monthRange], userId: isAdmin ? undefined : member.user_id, lifetimeMsByProject },
  );

  return tables.projects
    .list()
    .filter((project) => canUseProject(member, project))
    .map((project) => {
      const month = byProject.get(project.id)?.total ?? EMPTY_TOTALS;
      const lifetimeMs = lifetimeMsByProject.get(project.id) ?? 0;
      return {
        project,
        client: tables.clients.get(project.client_id),
        month,
        budget: isAdmin ? getBudgetUse(project, { lifetimeMs, monthMs: month.workMs }) : null,
      };
    });
}
