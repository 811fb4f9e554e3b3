import type { WorkspaceListing } from '../callables/workspaces';
import type { Member } from '../documents/member';
import type { Workspace } from '../documents/workspace';
import { mergeWrite } from '../sync/mergeVersions';
import { countPendingDocuments } from '../sync/pendingRecords';
import { findUploadRestriction } from '../sync/refusals';
import { getAccessLevel } from '../sync/syncQueries';
import type { DocumentTables } from '../tables/documentTables';
import type { ReceivedInvitation } from './invitations';

/** A membership as a device holds it: the workspace may have pending settings. */
export interface LocalMembership {
  workspace: Workspace;
  member: Member;
}

export interface DirectoryItem extends LocalMembership {
  /** The result of `countAwaitedUploads` when this device last closed the workspace. */
  pendingCount: number;
}

/** A device's cached copy of its user's workspaces and invitations. */
export interface WorkspaceDirectory {
  /** An ended membership stays until the user has been told. */
  items: readonly DirectoryItem[];
  invitations: readonly ReceivedInvitation[];
  lastInvitedAt: number | null;
}

export const EMPTY_DIRECTORY: WorkspaceDirectory = {
  items: [],
  invitations: [],
  lastInvitedAt: null,
};

/** Returns the number of pending documents, or 0 on a plan whose data is meant to stay local. */
export function countAwaitedUploads(state: LocalMembership & { tables: DocumentTables }): number {
  return findUploadRestriction(state) === 'syncPlan' ? 0 : countPendingDocuments(state.tables);
}

function findItem({ items }: WorkspaceDirectory, workspaceId: string): DirectoryItem | undefined {
  return items.find(({ workspace }) => workspace.id === workspaceId);
}

export function removeDirectoryItem(
  directory: WorkspaceDirectory,
  workspaceId: string,
): WorkspaceDirectory {
  const items = directory.items.filter(({ workspace }) => workspace.id !== workspaceId);
  return { ...directory, items };
}

/** Records the workspace that is being closed. Its user has already seen a removal from it. */
export function recordClosedWorkspace(
  directory: WorkspaceDirectory,
  item: DirectoryItem,
): WorkspaceDirectory {
  const { items } = removeDirectoryItem(directory, item.workspace.id);
  return { ...directory, items: item.member.status === 'active' ? [...items, item] : items };
}

/** Applies the server's `listing`. A membership that it lacks has ended. */
export function mergeListing(
  directory: WorkspaceDirectory,
  { memberships, invitations, lastInvitedAt }: WorkspaceListing,
): WorkspaceDirectory {
  const activeItems = memberships.map(({ workspace, member }): DirectoryItem => {
    const item = findItem(directory, workspace.id);
    return {
      workspace: item ? mergeWrite<Workspace>('workspaces', workspace, item.workspace) : workspace,
      member,
      pendingCount: item?.pendingCount ?? 0,
    };
  });
  const endedItems = directory.items
    .filter((item) => !memberships.some(({ workspace }) => workspace.id === item.workspace.id))
    .map((item): DirectoryItem => ({ ...item, member: { ...item.member, status: 'removed' } }));
  return { items: [...activeItems, ...endedItems], invitations, lastInvitedAt };
}

/** Returns the items of `current` whose user was an admin in `previous` and no longer is. */
export function listDemotedItems(
  previous: WorkspaceDirectory,
  current: WorkspaceDirectory,
): DirectoryItem[] {
  const isAdmin = (item?: DirectoryItem) => item && getAccessLevel(item.member) === 'admin';
  return current.items.filter(
    (item) => isAdmin(findItem(previous, item.workspace.id)) && !isAdmin(item),
  );
}

/** Returns the workspaces to choose from, by name. `open` is the latest version of the open one. */
export function listSwitcherItems(
  directory: WorkspaceDirectory,
  open: LocalMembership,
): DirectoryItem[] {
  return removeDirectoryItem(directory, open.workspace.id)
    .items.filter(({ member }) => member.status === 'active')
    .concat({ workspace: open.workspace, member: open.member, pendingCount: 0 })
    .sort((first, second) => first.workspace.name.localeCompare(second.workspace.name));
}
