import type { DocumentRecord } from '../../src/domain/documents/collections';
import { getMemberId, type Role } from '../../src/domain/documents/member';
import { DEFAULT_WORKSPACE_SETTINGS } from '../../src/domain/documents/workspace';
import { getDemoEmail, getDemoUserId, type DemoLogin } from './demoLogins';
import { buildDemoRecords, buildSyncFields, type DemoWorkspace } from './demoRecords';

/** Returns the workspace that `login` owns, its members, and their work up to `now`. */
export function buildLoginRecords(login: DemoLogin, now: number): DocumentRecord[] {
  const ownerId = getDemoUserId(login.name);
  const roles: Record<string, Role> = { [login.name]: 'owner', ...login.teammates };
  const workspace: DemoWorkspace = {
    workspaceId: ownerId,
    ownerId,
    plan: login.plan,
    clients: login.clients,
    workerIds: Object.keys(roles).map(getDemoUserId),
    now,
  };
  return [
    {
      collection: 'workspaces',
      document: {
        ...buildSyncFields(workspace, ownerId),
        ...DEFAULT_WORKSPACE_SETTINGS,
        owner_id: ownerId,
        name: login.workspaceName ?? 'My workspace',
        plan: login.plan,
        currency: 'EUR',
        time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        week_start: 1,
      },
    },
    ...Object.entries(roles).map(([name, role]): DocumentRecord => ({
      collection: 'members',
      document: {
        ...buildSyncFields(workspace, getMemberId(ownerId, getDemoUserId(name))),
        user_id: getDemoUserId(name),
        role,
        status: 'active',
        invite_email: getDemoEmail(name),
        removed_by: null,
      },
    })),
    ...buildDemoRecords(workspace),
  ];
}
