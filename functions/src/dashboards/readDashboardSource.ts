import type {
  DashboardEntry,
  DashboardSource,
} from '../../../src/domain/dashboards/dashboardContent';
import type { Project } from '../../../src/domain/documents/project';
import { getCollection } from '../platform/documents';

const ENTRY_FIELDS: (keyof DashboardEntry)[] = [
  'start',
  'end',
  'project_id',
  'user_id',
  'billable',
  'is_break',
  'deleted_at',
  'description',
];

/** Returns the project `projectId`, or null when it is deleted or not in `workspaceId`. */
export async function findProject(workspaceId: string, projectId: string): Promise<Project | null> {
  const project = (await getCollection('projects').doc(projectId).get()).data();
  return project?.workspace_id === workspaceId && project.deleted_at === null ? project : null;
}

/** Has no converter, which needs `synced_at`: the callers select only the fields that they use. */
function buildProjectQuery(collection: 'timeEntries' | 'todos', project: Project) {
  return getCollection(collection)
    .withConverter(null)
    .where('workspace_id', '==', project.workspace_id)
    .where('project_id', '==', project.id);
}

async function readEntries(project: Project): Promise<DashboardSource['entries']> {
  const { docs } = await buildProjectQuery('timeEntries', project)
    .orderBy('start', 'desc')
    .select(...ENTRY_FIELDS)
    .get();
  return docs.map((snapshot) => snapshot.data() as DashboardEntry);
}

async function readTodos(project: Project): Promise<DashboardSource['todos']> {
  const { docs } = await buildProjectQuery('todos', project).select('status', 'deleted_at').get();
  return docs.map((snapshot) => snapshot.data() as DashboardSource['todos'][number]);
}

/** Reads what the dashboard `token` shows, or returns null when it is unavailable for any reason. */
export async function readDashboardSource(token: string): Promise<DashboardSource | null> {
  const dashboard = (await getCollection('dashboards').doc(token).get()).data();
  if (!dashboard || dashboard.revoked) return null;

  const [project, workspaceSnapshot] = await Promise.all([
    findProject(dashboard.workspace_id, dashboard.project_id),
    getCollection('workspaces').doc(dashboard.workspace_id).get(),
  ]);
  const workspace = workspaceSnapshot.data();
  if (!project || !workspace) return null;

  const { widgets } = dashboard;
  const [entries, todos] = await Promise.all([
    widgets.some((widget) => widget !== 'progress') ? readEntries(project) : [],
    widgets.includes('progress') ? readTodos(project) : [],
  ]);
  return { workspace, project, widgets, entries, todos };
}
