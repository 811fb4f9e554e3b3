import type { WorkspaceListing } from '../domain/callables/workspaces';
import { listForbiddenKeys } from '../domain/sync/syncQueries';
import {
  EMPTY_DIRECTORY,
  countAwaitedUploads,
  listDemotedItems,
  mergeListing,
  recordClosedWorkspace,
  type LocalMembership,
  type WorkspaceDirectory,
} from '../domain/teams/workspaceDirectory';
import type { SessionUser } from '../services/authentication';
import type { Services } from '../services/services';
import { getSyncPreference } from '../services/storage/syncPreference';
import type { AppStore } from './appState';
import { createAppStore } from './createAppStore';
import { selectPreference, type Preference } from './preferences';

type StorageServices = Pick<Services, 'storage'>;

/** Kept on the device, so that the switcher works offline. */
export const DIRECTORY_PREFERENCE: Preference<WorkspaceDirectory> = {
  key: 'workspaceDirectory',
  defaultValue: EMPTY_DIRECTORY,
};

/** The `lastInvitedAt` that the user has seen. A later invitation shows a notice. */
export const SEEN_INVITATION_PREFERENCE: Preference<number> = {
  key: 'seenInvitedAt',
  defaultValue: 0,
};

export async function openMembership(
  services: StorageServices,
  user: SessionUser,
  { workspace, member }: LocalMembership,
): Promise<AppStore> {
  const store = await createAppStore(services, {
    user,
    workspaceId: workspace.id,
    fetchMembership: async () => ({ workspace, member }),
  });
  // The stored member is outdated after a role change, or after a removal and a new invitation.
  if (member.updated_at > store.getState().member.updated_at)
    await store.getState().putDocuments([{ collection: 'members', document: member }]);
  return store;
}

/** Records the workspace of `store`, which is about to close, in the directory. */
export async function saveDirectoryItem(store: AppStore): Promise<void> {
  const state = store.getState();
  const { workspace, member } = state;
  const directory = recordClosedWorkspace(selectPreference(state, DIRECTORY_PREFERENCE), {
    workspace,
    member,
    pendingCount: countAwaitedUploads(state),
  });
  await state.setPreference(DIRECTORY_PREFERENCE, directory);
}

/** Does for a closed workspace what sync does for the open one. Resolves to whether it succeeded. */
async function eraseForbiddenDocuments(
  services: StorageServices,
  openStore: AppStore,
  membership: LocalMembership,
): Promise<boolean> {
  const { user, setPreference } = openStore.getState();
  // Without its cursors, a later promotion downloads the erased documents again.
  if (!(await setPreference(getSyncPreference(membership.workspace.id), {}))) return false;

  const store = await openMembership(services, user, membership);
  const { tables, loadHistory, removeDocuments } = store.getState();
  await loadHistory();
  return removeDocuments(listForbiddenKeys(membership.member, tables));
}

/** Saves `listing` in the directory, unless a failed erasure must be retried with the next one. */
export async function applyListing(
  services: StorageServices,
  openStore: AppStore,
  listing: WorkspaceListing,
): Promise<void> {
  const state = openStore.getState();
  const previousDirectory = selectPreference(state, DIRECTORY_PREFERENCE);
  const directory = mergeListing(previousDirectory, listing);

  for (const item of listDemotedItems(previousDirectory, directory)) {
    if (item.workspace.id === state.workspace.id) continue;
    if (!(await eraseForbiddenDocuments(services, openStore, item))) return;
  }
  await state.setPreference(DIRECTORY_PREFERENCE, directory);
}
