import { getAuth } from 'firebase-admin/auth';

import { DELETE_ACCOUNT, type AccountDeletion } from '../../../src/domain/callables/accounts';
import type { Workspace } from '../../../src/domain/documents/workspace';
import { MS_PER_MINUTE } from '../../../src/domain/time/units';
import { queryOwnedWorkspaces } from '../billing/subscriptions';
import { createPublicCallable } from '../platform/callables';
import { findUser, requireCaller } from '../platform/callers';
import { getCollection } from '../platform/documents';
import { deleteUserData, deleteWorkspaceData } from './deleteUserData';

const MAX_SIGN_IN_AGE_MS = 5 * MS_PER_MINUTE;

async function hasOtherMembers(workspace: Workspace): Promise<boolean> {
  const { docs } = await getCollection('members').where('workspace_id', '==', workspace.id).get();
  return docs
    .map((snapshot) => snapshot.data())
    .some((member) => member.status === 'active' && member.user_id !== workspace.owner_id);
}

async function listSharedWorkspaceNames(workspaces: readonly Workspace[]): Promise<string[]> {
  const names: string[] = [];
  for (const workspace of workspaces) {
    if (await hasOtherMembers(workspace)) names.push(workspace.name);
  }
  return names;
}

export const deleteAccount = createPublicCallable(
  DELETE_ACCOUNT,
  async (_input, { idToken }): Promise<AccountDeletion> => {
    // A device that missed the first response asks again, and must still erase its own data.
    if (idToken && !(await findUser({ uid: idToken.uid }))) return { status: 'deleted' };

    const caller = await requireCaller(idToken);
    const { docs } = await queryOwnedWorkspaces(caller.id).get();
    const workspaces = docs.map((snapshot) => snapshot.data());
    const workspaceNames = await listSharedWorkspaceNames(workspaces);
    if (workspaceNames.length > 0) return { status: 'workspaceHasMembers', workspaceNames };
    if (Date.now() - caller.signedInAt > MAX_SIGN_IN_AGE_MS) {
      return { status: 'recentSignInRequired' };
    }

    for (const workspace of workspaces) await deleteWorkspaceData(workspace.id);
    await deleteUserData(caller);
    await getAuth().deleteUser(caller.id);
    return { status: 'deleted' };
  },
);
