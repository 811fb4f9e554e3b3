import type { Change } from '../changes/change';
import { isClientCounted, isProjectCounted } from '../changes/checkPlan';
import { buildClientCreation } from '../clients/clientChanges';
import type { Member } from '../documents/member';
import type { Project } from '../documents/project';
import type { Workspace } from '../documents/workspace';
import { getOrCreate } from '../maps/getOrCreate';
import { FREE_LIMITS, hasFeature } from '../plans/entitlements';
import { findClientByName, findProjectByName, getNameKey } from '../projects/findByName';
import { buildProjectCreation } from '../projects/projectChanges';
import type { DocumentTables } from '../tables/documentTables';
import { buildTodoCreation } from '../todos/todoChanges';
import type { EntryCsvRow } from './csvRows';

export interface ImportContext {
  workspace: Workspace;
  member: Member;
  /** With all history loaded. */
  tables: DocumentTables;
  createId(): string;
  pickColor(usedColors: readonly string[]): string;
}

export interface NewCatalogItem {
  id: string;
  kind: 'client' | 'project';
  name: string;
  /** True when the item is beyond the Free limits. */
  isArchived: boolean;
}

/** Matches the names in a file with clients, projects and todos, and plans the missing ones. */
export class ImportCatalog {
  /** Parents before children. */
  readonly changes: Change[] = [];
  readonly newItems: NewCatalogItem[] = [];

  /** By client name, then project name, as the file spells them. */
  private readonly projectKeys = new Map<string | null, Map<string, string>>();
  private readonly existingProjects = new Map<string, Project | null>();
  private readonly clientIds = new Map<string, string>();
  private readonly newProjectIds = new Map<string, string>();
  private readonly todoIds = new Map<string, string>();
  private readonly usedColors: string[];
  private readonly remainingActiveCounts: Record<NewCatalogItem['kind'], number>;

  constructor(private readonly context: ImportContext) {
    const { plan } = context.workspace;
    const clients = context.tables.clients.list();
    const projects = context.tables.projects.list();
    for (const client of clients) this.clientIds.set(getNameKey(client.name), client.id);
    for (const todo of context.tables.todos.list())
      this.todoIds.set(`${todo.project_id}/${getNameKey(todo.title)}`, todo.id);
    this.usedColors = projects.map((project) => project.color);
    this.remainingActiveCounts = {
      client: hasFeature(plan, 'unlimitedClients')
        ? Infinity
        : FREE_LIMITS.activeClientCount - clients.filter(isClientCounted).length,
      project: hasFeature(plan, 'unlimitedProjects')
        ? Infinity
        : FREE_LIMITS.activeProjectCount - projects.filter(isProjectCounted).length,
    };
  }

  findExistingProject(row: EntryCsvRow): Project | null {
    return getOrCreate(this.existingProjects, this.getProjectKey(row), () =>
      this.matchProject(row),
    );
  }

  /** Returns the id of the project that `row` names, and plans its creation when it is new. */
  resolveProjectId(row: EntryCsvRow): string | null {
    if (row.projectName === '') return null;
    return (
      this.findExistingProject(row)?.id ??
      getOrCreate(this.newProjectIds, this.getProjectKey(row), () => this.addProject(row))
    );
  }

  resolveTaskId(row: EntryCsvRow, projectId: string | null): string | null {
    if (row.taskName === '' || projectId === null) return null;
    const key = `${projectId}/${getNameKey(row.taskName)}`;
    return getOrCreate(this.todoIds, key, () => this.addTodo(row, projectId));
  }

  /** Cached, because every row needs its key and Unicode normalisation is slow. */
  private getProjectKey({ clientName, projectName }: EntryCsvRow): string {
    const keysByName = getOrCreate(this.projectKeys, clientName, () => new Map<string, string>());
    return getOrCreate(keysByName, projectName, () =>
      getNameKey(JSON.stringify([clientName, projectName])),
    );
  }

  private matchProject({ clientName, projectName }: EntryCsvRow): Project | null {
    const { clients, projects } = this.context.tables;
    const clientId = clientName ? findClientByName(clients.list(), clientName)?.id : null;
    if (clientId === undefined) return null;
    const project = findProjectByName(projects.list(), projectName, clientId);
    if (project || clientName !== null) return project ?? null;

    // The file has no client column, so a name that only one project has identifies it.
    const nameKey = getNameKey(projectName);
    const matches = projects.list().filter(({ name }) => getNameKey(name) === nameKey);
    return matches.length === 1 ? (matches[0] ?? null) : null;
  }

  private addItem(kind: NewCatalogItem['kind'], name: string): NewCatalogItem {
    const isArchived = this.remainingActiveCounts[kind] <= 0;
    const item = { id: this.context.createId(), kind, name, isArchived };
    this.remainingActiveCounts[kind] -= 1;
    this.newItems.push(item);
    return item;
  }

  private addClient(name: string): string {
    const { id, isArchived } = this.addItem('client', name);
    this.changes.push(buildClientCreation(id, { name, archived: isArchived }));
    return id;
  }

  private addProject({ clientName, projectName: name }: EntryCsvRow): string {
    const clientId = clientName
      ? getOrCreate(this.clientIds, getNameKey(clientName), () => this.addClient(clientName))
      : null;
    const { id, isArchived } = this.addItem('project', name);
    const color = this.context.pickColor(this.usedColors);
    const status = isArchived ? 'archived' : 'active';
    this.usedColors.push(color);
    this.changes.push(buildProjectCreation(id, { name, color, status, client_id: clientId }));
    return id;
  }

  private addTodo(row: EntryCsvRow, projectId: string): string {
    const id = this.context.createId();
    const fields = { project_id: projectId, title: row.taskName, created_at: row.start };
    // Past work does not belong in the list of open todos.
    this.changes.push(buildTodoCreation(id, { ...fields, status: 'done' }));
    return id;
  }
}
