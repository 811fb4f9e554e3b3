import type { Change } from '../../src/domain/changes/change';
import { pickEditableFields } from '../../src/domain/changes/editableFields';
import type { WritableCollection } from '../../src/domain/documents/collections';
import type { Member } from '../../src/domain/documents/member';
import type { TimeEntryFields } from '../../src/domain/documents/timeEntry';
import type { Workspace } from '../../src/domain/documents/workspace';
import type { Services } from '../../src/services/services';
import type { SyncServices } from '../../src/services/sync/syncContext';
import { SyncEngine } from '../../src/services/sync/SyncEngine';
import { createAppStore } from '../../src/store/createAppStore';

export function buildCreateChange(
  collection: WritableCollection,
  document: { id: string },
): Change {
  const fields = pickEditableFields(collection, document);
  return { type: 'create', collection, id: document.id, fields } as Change;
}

/** Opens the real store on `services` and starts the real sync engine. */
export async function launchDevice<DeviceServices extends SyncServices & Pick<Services, 'storage'>>(
  services: DeviceServices,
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
