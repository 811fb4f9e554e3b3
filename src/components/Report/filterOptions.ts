import { canUseProject } from '../../domain/changes/checkPermissions';
import { isAdminRole } from '../../domain/documents/member';
import type { Project } from '../../domain/documents/project';
import { compareByName } from '../../domain/projects/listQuery';
import { UNASSIGNED_ID } from '../../domain/reports/reportFilter';
import { findMemberName, listReportMembers } from '../../domain/reports/reportMembers';
import type { DocumentState } from '../../hooks/useDerivedState';
import { joinDetails } from '../../locales/joinDetails';
import { translator } from '../../locales/translator';
import type { FilterName } from '../../types/reportRoutes';

const { t } = translator;

export interface FilterOption {
  /** Undefined for the option that matches everything. */
  id: string | undefined;
  label: string;
  description?: string;
  color?: string;
  isArchived?: boolean;
}

/** Returns the name of the filter value `id`, as it appears in route parameters. */
export function getFilterLabel(state: DocumentState, filterName: FilterName, id?: string): string {
  if (!id) return t(`reportFilter.all.${filterName}`);
  const isUnassigned = id === UNASSIGNED_ID;
  const name = {
    clientId: isUnassigned ? t('common.noClient') : state.tables.clients.get(id)?.name,
    projectId: isUnassigned ? t('common.noProject') : state.tables.projects.get(id)?.name,
    userId: findMemberName(state, id),
  }[filterName];
  return name || t(`reportFilter.missing.${filterName}`);
}

export function selectHasMemberFilter({ member, tables }: DocumentState): boolean {
  return isAdminRole(member.role) && listReportMembers(tables).length > 1;
}

/** A member can filter by the projects that they are assigned to or have tracked time on. */
function listVisibleProjects({ member, tables }: DocumentState): readonly Project[] {
  if (isAdminRole(member.role)) return tables.projects.list();
  const trackedIds = new Set(tables.timeEntries.list().map((entry) => entry.project_id));
  return tables.projects
    .list()
    .filter((project) => canUseProject(member, project) || trackedIds.has(project.id));
}

function compareOptions(first: FilterOption, second: FilterOption): number {
  return (
    Number(first.isArchived) - Number(second.isArchived) ||
    compareByName({ name: first.label }, { name: second.label })
  );
}

function listClientOptions(state: DocumentState): FilterOption[] {
  const visibleIds = new Set(listVisibleProjects(state).map((project) => project.client_id));
  const options = state.tables.clients
    .list()
    .filter((client) => visibleIds.has(client.id))
    .map(({ id, name, archived }) => ({
      id,
      label: name,
      description: archived ? t('reportFilter.archived') : undefined,
      isArchived: archived,
    }));
  return [...options.sort(compareOptions), { id: UNASSIGNED_ID, label: t('common.noClient') }];
}

function listProjectOptions(state: DocumentState, clientId?: string): FilterOption[] {
  const matchesClient = (id: string | null) => !clientId || clientId === (id ?? UNASSIGNED_ID);
  const options: FilterOption[] = listVisibleProjects(state)
    .filter((project) => matchesClient(project.client_id))
    .map(({ id, name, color, status, client_id }) => {
      const isArchived = status === 'archived';
      const details = [
        state.tables.clients.get(client_id)?.name,
        isArchived && t('reportFilter.archived'),
      ];
      return {
        id,
        label: name,
        color,
        description: joinDetails(details),
        isArchived,
      };
    })
    .sort(compareOptions);
  if (matchesClient(null)) options.push({ id: UNASSIGNED_ID, label: t('common.noProject') });
  return options;
}

function listMemberOptions(state: DocumentState): FilterOption[] {
  return listReportMembers(state.tables).map(({ user_id, status }) => ({
    id: user_id,
    label: getFilterLabel(state, 'userId', user_id),
    description: status === 'removed' ? t('reportFilter.removed') : undefined,
  }));
}

const OPTION_LISTERS = {
  clientId: listClientOptions,
  projectId: listProjectOptions,
  userId: listMemberOptions,
};

/** Archived clients and projects are listed last, since their time stays in reports. */
export function listFilterOptions(
  state: DocumentState,
  filterName: FilterName,
  clientId?: string,
): FilterOption[] {
  return [
    { id: undefined, label: getFilterLabel(state, filterName) },
    ...OPTION_LISTERS[filterName](state, clientId),
  ];
}
