import { LIST_WORKSPACES } from '../../../src/domain/callables/workspaces';
import type { ReceivedInvitation } from '../../../src/domain/teams/invitations';
import { createUserCallable } from '../platform/callables';
import { getCollection } from '../platform/documents';
import {
  getExpiryTime,
  isInvitationOpen,
  queryInvitationsTo,
  type Invitation,
} from '../teams/invitationDocuments';
import { readMemberships } from './memberships';

async function describeInvitations(invitations: Invitation[]): Promise<ReceivedInvitation[]> {
  const descriptions: ReceivedInvitation[] = [];
  for (const invitation of invitations) {
    const workspace = (await getCollection('workspaces').doc(invitation.workspace_id).get()).data();
    if (!workspace) continue;
    descriptions.push({
      workspaceId: workspace.id,
      workspaceName: workspace.name,
      inviterEmail: invitation.inviter_email,
      role: invitation.role,
      expiresAt: getExpiryTime(invitation),
    });
  }
  return descriptions;
}

export const listWorkspaces = createUserCallable(LIST_WORKSPACES, async (_input, { caller }) => {
  const [memberships, { docs }] = await Promise.all([
    readMemberships(caller.id),
    queryInvitationsTo(caller.email).get(),
  ]);
  const invitations = docs.map((snapshot) => snapshot.data()).filter(isInvitationOpen);
  const sendTimes = invitations.map((invitation) => invitation.sent_at);
  return {
    memberships,
    // Anyone can register an address, so an unverified caller learns only that it was invited.
    invitations: caller.isEmailVerified ? await describeInvitations(invitations) : [],
    lastInvitedAt: sendTimes.length > 0 ? Math.max(...sendTimes) : null,
  };
});
