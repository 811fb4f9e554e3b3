import { getFirestore } from 'firebase-admin/firestore';

import { membershipSchema } from '../../../src/domain/callables/ensureWorkspace';
import { ACCEPT_INVITATION, DECLINE_INVITATION } from '../../../src/domain/callables/teams';
import { hasFeature } from '../../../src/domain/plans/entitlements';
import { createUserCallable } from '../platform/callables';
import { requireVerifiedEmail } from '../platform/callers';
import { getCollection, reviseDocument } from '../platform/documents';
import { createFailure } from '../platform/failures';
import { buildActiveMember, getMemberReference } from '../workspaces/memberships';
import { getInvitationReference, isInvitationOpen } from './invitationDocuments';

export const acceptInvitation = createUserCallable(
  ACCEPT_INVITATION,
  ({ workspaceId }, { caller }) => {
    const invitationReference = getInvitationReference(workspaceId, requireVerifiedEmail(caller));
    const workspaceReference = getCollection('workspaces').doc(workspaceId);
    const memberReference = getMemberReference(workspaceId, caller.id);

    return getFirestore().runTransaction(async (transaction) => {
      const invitation = (await transaction.get(invitationReference)).data();
      const workspace = (await transaction.get(workspaceReference)).data();
      const storedMember = (await transaction.get(memberReference)).data();

      if (workspace && storedMember?.status === 'active') {
        transaction.delete(invitationReference);
        return membershipSchema.parse({ workspace, member: storedMember });
      }
      if (!workspace || !invitation || !isInvitationOpen(invitation))
        throw createFailure('notFound', `User ${caller.id} has no invitation to ${workspaceId}`);
      if (!hasFeature(workspace.plan, 'members'))
        throw createFailure('planRequired', `Plan ${workspace.plan} does not allow new members`);

      const newMember = buildActiveMember(workspaceId, caller, invitation.role);
      const member = storedMember ? reviseDocument(storedMember, newMember) : newMember;
      transaction.set(memberReference, member);
      transaction.delete(invitationReference);
      return membershipSchema.parse({ workspace, member });
    });
  },
);

export const declineInvitation = createUserCallable(
  DECLINE_INVITATION,
  async ({ workspaceId }, { caller }) => {
    await getInvitationReference(workspaceId, requireVerifiedEmail(caller)).delete();
    return {};
  },
);
