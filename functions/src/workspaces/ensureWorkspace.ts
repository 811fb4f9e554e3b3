import { getFirestore } from 'firebase-admin/firestore';

import { ENSURE_WORKSPACE, membershipSchema } from '../../../src/domain/callables/ensureWorkspace';
import { getMemberId, type Member } from '../../../src/domain/documents/member';
import {
  DEFAULT_WORKSPACE_SETTINGS,
  type Workspace,
} from '../../../src/domain/documents/workspace';
import { createUserCallable } from '../platform/callables';
import { buildSyncFields, getCollection } from '../platform/documents';

export const ensureWorkspace = createUserCallable(ENSURE_WORKSPACE, (settings, { caller }) => {
  const workspaceReference = getCollection('workspaces').doc(caller.id);
  const memberReference = getCollection('members').doc(getMemberId(caller.id, caller.id));

  return getFirestore().runTransaction(async (transaction) => {
    const storedWorkspace = (await transaction.get(workspaceReference)).data();
    const storedMember = (await transaction.get(memberReference)).data();

    const workspace: Workspace = storedWorkspace ?? {
      ...buildSyncFields(workspaceReference.id, workspaceReference.id),
      ...DEFAULT_WORKSPACE_SETTINGS,
      ...settings,
      owner_id: caller.id,
      plan: 'free',
    };
    const member: Member = storedMember ?? {
      ...buildSyncFields(memberReference.id, workspaceReference.id),
      user_id: caller.id,
      role: 'owner',
      status: 'active',
      invite_email: caller.email,
    };

    if (!storedWorkspace) transaction.set(workspaceReference, workspace);
    if (!storedMember) transaction.set(memberReference, member);
    return membershipSchema.parse({ workspace, member });
  });
});
