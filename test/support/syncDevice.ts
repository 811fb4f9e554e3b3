import type { Change } from '../../src/domain/changes/change';
import type { Member } from '../../src/domain/documents/member';
import type { TimeEntryFields } from '../../src/domain/documents/timeEntry';
import type { Workspace } from '../../src/domain/documents/workspace';
import type { SyncServices } from '../../src/services/sync/syncContext';
import { SyncEngine } from '../../src/services/sync/SyncEngine';
import { createAppStore } from '../../src/store/createAppStore';

/** Opens the real store on `services` and starts the real sync engine. */
export async function launchDevice<Services extends SyncServices>(
  services: Services,
  membership: { workspace: Workspace; member: Member },
) {
  const { workspace, member } = membership;
  const store = await createAppStore(services, {
    user: { id: member.user_id, email: member.invite_email },
    workspaceId: workspace.id,
    fetchMembership: async () => membership,
  });
  const engine = new SyncEngine(services, store);
  await engine.start();

  function applyChanges(...changes: Change[]): void {
    const result = store.getState().applyChanges(changes);
    if (result.status !== 'applied')
      throw new Error(`applyChanges returned ${JSON.stringify(result)}`);
  }

  return {
    services,
    store,
    engine,
    tables: store.getState().tables,
    getSyncState: engine.syncStore.getState,
    applyChanges,
    updateEntry: (id: string, fields: Partial<TimeEntryFields>) =>
      applyChanges({ type: 'update', collection: 'timeEntries', id, fields }),
  };
}
