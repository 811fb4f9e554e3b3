import { randomBytes } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { REVOKE_DASHBOARD, SAVE_DASHBOARD } from '../../../src/domain/callables/dashboards';
import { SHARE_TOKEN_BYTE_COUNT } from '../../../src/domain/dashboards/shareToken';
import type { Dashboard } from '../../../src/domain/documents/dashboard';
import { createWorkspaceCallable } from '../platform/callables';
import { buildSyncFields, getCollection, reviseDocument } from '../platform/documents';
import { createFailure } from '../platform/failures';
import { findProject } from './readDashboardSource';

/** Applies `getFields` to the dashboard `token` in a transaction, so that no edit undoes a revocation. */
function updateDashboard(
  workspaceId: string,
  token: string,
  getFields: (stored: Dashboard) => Partial<Dashboard>,
) {
  const reference = getCollection('dashboards').doc(token);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.workspace_id !== workspaceId)
      throw createFailure('notFound', `Workspace ${workspaceId} has no dashboard with this token`);
    const dashboard = reviseDocument(stored, getFields(stored));
    transaction.set(reference, dashboard);
    return { ...dashboard, synced_at: Date.now(), sync_error: null };
  });
}

export const saveDashboard = createWorkspaceCallable(
  SAVE_DASHBOARD,
  { role: 'admin', feature: 'dashboards' },
  async ({ workspaceId, token, projectId, widgets }, { caller }) => {
    if (!(await findProject(workspaceId, projectId)))
      throw createFailure('notFound', `Workspace ${workspaceId} has no project ${projectId}`);

    if (token !== null) {
      return updateDashboard(workspaceId, token, (stored) => {
        if (stored.revoked) throw createFailure('notFound', 'The dashboard is revoked');
        // One client's link must never come to show another client's project.
        if (stored.project_id !== projectId)
          throw createFailure(
            'invalid',
            `projectId must stay ${stored.project_id}, received ${projectId}`,
          );
        return { widgets };
      });
    }

    const newToken = randomBytes(SHARE_TOKEN_BYTE_COUNT).toString('base64url');
    const dashboard = {
      ...buildSyncFields(newToken, workspaceId),
      owner_id: caller.id,
      project_id: projectId,
      share_token: newToken,
      widgets,
      revoked: false,
    };
    await getCollection('dashboards').doc(newToken).create(dashboard);
    return dashboard;
  },
);

export const revokeDashboard = createWorkspaceCallable(
  REVOKE_DASHBOARD,
  { role: 'admin' },
  ({ workspaceId, token }) => updateDashboard(workspaceId, token, () => ({ revoked: true })),
);
