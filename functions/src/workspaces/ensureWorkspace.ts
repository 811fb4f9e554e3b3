import { getFirestore } from 'firebase-admin/firestore';

import {
  ENSURE_WORKSPACE,
  membershipSchema,
  type Membership,
} from '../../../src/domain/callables/ensureWorkspace';
import type { Workspace } from '../../../src/domain/documents/workspace';
import { hasFeature } from '../../../src/domain/plans/entitlements';
import { createUserCallable } from '../platform/callables';
import { getCollection } from '../platform/documents';
import {
  buildActiveMember,
  buildNewWorkspace,
  getMemberReference,
  readMemberships,
} from './memberships';

/** A personal workspace without sync is empty on a new device, so the user's team is a better start. */
async function findTeamMembership(personalWorkspace: Workspace): Promise<Membership | null> {
  if (hasFeature(personalWorkspace.plan, 'sync')) return null;
  const memberships = await readMemberships(personalWorkspace.owner_id);
  return memberships.find(({ workspace }) => hasFeature(workspace.plan, 'members')) ?? null;
}

export const ensureWorkspace = createUserCallable(
  ENSURE_WORKSPACE,
  async (settings, { caller }) => {
    const workspaceReference = getCollection('workspaces').doc(caller.id);
    const memberReference = getMemberReference(caller.id, caller.id);

    const membership = await getFirestore().runTransaction(async (transaction) => {
      const storedWorkspace = (await transaction.get(workspaceReference)).data();
      const storedMember = (await transaction.get(memberReference)).data();

      const workspace =
        storedWorkspace ??
        buildNewWorkspace(caller.id, { ...settings, owner_id: caller.id, plan: 'free' });
      const member = storedMember ?? buildActiveMember(caller.id, caller, 'owner');

      if (!storedWorkspace) transaction.set(workspaceReference, workspace);
      if (!storedMember) transaction.set(memberReference, member);
      return membershipSchema.parse({ workspace, member });
    });
    return { ...membership, teamMembership: await findTeamMembership(membership.workspace) };
  },
);
