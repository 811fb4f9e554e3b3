import dayjs from 'dayjs';

import { MAX_NAME_COUNT, type CommandInput } from '../callables/voice';
import type { DocumentEdit } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { canUseProject } from '../changes/checkPermissions';
import { listAfterEdits } from '../changes/listAfterEdits';
import type { Client } from '../documents/client';
import { isAdminRole } from '../documents/member';
import type { Project } from '../documents/project';
import { formatIsoDate } from '../time/days';

export interface PlanContext extends ChangeContext {
  pickProjectColor: (usedColors: readonly string[]) => string;
}

/** The workspace as one proposal sees it: after the `edits` of the proposals before it. */
export type PlanScope = PlanContext & Catalog & { edits: readonly DocumentEdit[] };

interface Catalog {
  clients: Client[];
  projects: Project[];
}

/** Returns the clients and projects that `member` can use after `edits`. */
export function getCatalog(
  { tables, member }: ChangeContext,
  edits: readonly DocumentEdit[],
): Catalog {
  const projects = listAfterEdits('projects', tables.projects.list(), edits).filter((project) =>
    canUseProject(member, project),
  );
  const clients = listAfterEdits('clients', tables.clients.list(), edits).filter(
    ({ id }) => isAdminRole(member.role) || projects.some((project) => project.client_id === id),
  );
  return { clients, projects };
}

function listRecentNames(documents: (Client | Project)[]): string[] {
  const names = documents
    .sort((first, second) => second.updated_at - first.updated_at)
    .map(({ name }) => name);
  return [...new Set(names)].slice(0, MAX_NAME_COUNT);
}

export function buildCommandInput(transcript: string, context: ChangeContext): CommandInput {
  const { clients, projects } = getCatalog(context, []);
  return {
    transcript,
    localDate: formatIsoDate(context.now),
    localTime: dayjs(context.now).format('HH:mm'),
    clientNames: listRecentNames(clients.filter((client) => !client.archived)),
    projectNames: listRecentNames(projects.filter((project) => project.status !== 'archived')),
  };
}
