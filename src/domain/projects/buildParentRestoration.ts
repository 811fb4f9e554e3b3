import type { Change } from '../changes/change';
import type { Client } from '../documents/client';
import type { Project } from '../documents/project';
import { getRateId, isDeletedWithSubject } from '../documents/rate';
import type { DocumentTables } from '../tables/documentTables';
import { buildProjectUpdate } from './projectChanges';

function listDeletedProjectsWithEntries({ projects, timeEntries }: DocumentTables): Project[] {
  const tombstones = projects
    .listIncludingTombstones()
    .filter((project) => project.deleted_at !== null);
  if (tombstones.length === 0) return [];
  const projectIds = new Set(timeEntries.list().map((entry) => entry.project_id));
  return tombstones.filter(({ id }) => projectIds.has(id));
}

function listDeletedClients(projects: readonly Project[], { clients }: DocumentTables): Client[] {
  const clientIds = new Set(projects.map((project) => project.client_id));
  return clients
    .listIncludingTombstones()
    .filter((client) => client.deleted_at !== null && clientIds.has(client.id));
}

function buildRateRestoration(parent: Client | Project, { rates }: DocumentTables): Change[] {
  const rate = rates.getIncludingTombstone(getRateId(parent.workspace_id, parent.id));
  if (!rate || !isDeletedWithSubject(rate, parent)) return [];
  return [{ type: 'restore', collection: 'rates', id: rate.id }];
}

function buildClientRestoration(client: Client, tables: DocumentTables): Change[] {
  return [
    { type: 'restore', collection: 'clients', id: client.id },
    ...buildRateRestoration(client, tables),
  ];
}

/** A todo that was deleted together with `project` has the same `deleted_at`. */
function buildProjectRestoration(project: Project, tables: DocumentTables): Change[] {
  const todos = tables.todos
    .listIncludingTombstones()
    .filter((todo) => todo.project_id === project.id && todo.deleted_at === project.deleted_at);
  return [
    { type: 'restore', collection: 'projects', id: project.id },
    buildProjectUpdate(project.id, { status: 'archived' }),
    ...buildRateRestoration(project, tables),
    ...todos.map(({ id }): Change => ({ type: 'restore', collection: 'todos', id })),
  ];
}

/**
 * A device can delete a project before it receives an entry on it. Returns the changes that restore
 * each such project as archived, and each deleted client that has a project, with their rates.
 */
export function buildParentRestoration(tables: DocumentTables): Change[] {
  const projects = listDeletedProjectsWithEntries(tables);
  const clients = listDeletedClients([...tables.projects.list(), ...projects], tables);
  return [
    ...clients.flatMap((client) => buildClientRestoration(client, tables)),
    ...projects.flatMap((project) => buildProjectRestoration(project, tables)),
  ];
}
