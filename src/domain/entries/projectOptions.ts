import Fuse from 'fuse.js';

import { canUseProject } from '../changes/checkPermissions';
import type { Member } from '../documents/member';
import type { Project } from '../documents/project';
import { compareByName } from '../projects/listQuery';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { includesAllTerms, parseSearchTerms } from '../search/searchTerms';
import type { DocumentTables } from '../tables/documentTables';
import { listRecentEntries } from './recentEntries';

/** Accepts about one wrong letter in three. */
const FUZZY_OPTIONS = { keys: ['searchText'], threshold: 0.34, ignoreLocation: true };

export interface ProjectOption {
  project: Project;
  clientName: string | undefined;
  searchText: string;
}

export function isProjectPickable(member: Member, project: Project | undefined): boolean {
  return project !== undefined && project.status !== 'archived' && canUseProject(member, project);
}

/** Returns the projects that `member` can track on: the most recently used first, then by name. */
export function listProjectOptions({
  tables,
  member,
}: {
  tables: DocumentTables;
  member: Member;
}): ProjectOption[] {
  const lastUseById = new Map(
    listRecentEntries(tables.timeEntries, member.user_id)
      .reverse()
      .map((entry) => [entry.project_id, entry.start]),
  );
  const getLastUse = (project: Project) => lastUseById.get(project.id) ?? 0;

  return tables.projects
    .list()
    .filter((project) => isProjectPickable(member, project))
    .sort((first, second) => getLastUse(second) - getLastUse(first) || compareByName(first, second))
    .map((project) => {
      const clientName = tables.clients.get(project.client_id)?.name;
      const searchText = normalizeSearchText(`${project.name} ${clientName ?? ''}`);
      return { project, clientName, searchText };
    });
}

/** Returns the options that contain every word of `query`; failing that, those with a typo. */
export function searchProjectOptions(
  options: readonly ProjectOption[],
  query: string,
): ProjectOption[] {
  const terms = parseSearchTerms(query);
  const matches = options.filter((option) => includesAllTerms(option.searchText, terms));
  if (matches.length > 0) return matches;
  return new Fuse(options, FUZZY_OPTIONS).search(terms.join(' ')).map((result) => result.item);
}
