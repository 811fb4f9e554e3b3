import {
  CANCEL_INVITATION,
  INVITE_MEMBER,
  LIST_INVITATIONS,
} from '../../../src/domain/callables/teams';
import { INVITATION_LIMITS } from '../../../src/domain/teams/invitations';
import { MS_PER_DAY } from '../../../src/domain/time/units';
import type { Mailer } from '../mail/mailer';
import { createWorkspaceCallable } from '../platform/callables';
import { findUser } from '../platform/callers';
import { hashDocumentId } from '../platform/hashDocumentId';
import { consumeQuota } from '../platform/rateLimits';
import { getMemberReference } from '../workspaces/memberships';
import {
  buildInvitation,
  getExpiryTime,
  getInvitationReference,
  getInvitations,
  saveInvitation,
} from './invitationDocuments';
import { buildInvitationMessage } from './invitationMessage';

/** Counted for each sender, so that nobody can use up another sender's quota for an address. */
const RECIPIENT_LIMIT = {
  status: 'recipientLimit',
  requestCount: INVITATION_LIMITS.recipientDailyCount,
  windowMs: MS_PER_DAY,
} as const;
const SENDER_LIMIT = {
  status: 'senderLimit',
  requestCount: INVITATION_LIMITS.senderDailyCount,
  windowMs: MS_PER_DAY,
} as const;

async function consumeInvitationQuota(senderId: string, email: string) {
  return (
    (await consumeQuota(`invitations_${senderId}_${hashDocumentId(email)}`, [RECIPIENT_LIMIT])) ??
    consumeQuota(`invitations_${senderId}`, [SENDER_LIMIT])
  );
}

async function isActiveMember(workspaceId: string, email: string): Promise<boolean> {
  const user = await findUser({ email });
  if (!user) return false;
  return (await getMemberReference(workspaceId, user.uid).get()).data()?.status === 'active';
}

export function createInviteMember(mailer: Mailer) {
  return createWorkspaceCallable(
    INVITE_MEMBER,
    { role: 'admin', feature: 'members' },
    async ({ email, role }, { caller, workspace }) => {
      if (await isActiveMember(workspace.id, email)) return { status: 'alreadyMember' as const };
      const reachedLimit = await consumeInvitationQuota(caller.id, email);
      if (reachedLimit) return { status: reachedLimit.status };

      const invitation = buildInvitation(workspace.id, caller, { email, role });
      // Sent first, so that a call that reports a failed delivery has granted no access.
      await mailer.sendMail(buildInvitationMessage(invitation, workspace.name));
      await saveInvitation(invitation);
      return { status: 'sent' as const };
    },
  );
}

export const listInvitations = createWorkspaceCallable(
  LIST_INVITATIONS,
  { role: 'admin' },
  async ({ workspaceId }) => {
    const { docs } = await getInvitations().where('workspace_id', '==', workspaceId).get();
    const invitations = docs
      .map((snapshot) => snapshot.data())
      .sort((first, second) => first.email.localeCompare(second.email))
      .map((invitation) => ({
        email: invitation.email,
        role: invitation.role,
        expiresAt: getExpiryTime(invitation),
      }));
    return { invitations };
  },
);

export const cancelInvitation = createWorkspaceCallable(
  CANCEL_INVITATION,
  { role: 'admin' },
  async ({ workspaceId, email }) => {
    await getInvitationReference(workspaceId, email).delete();
    return {};
  },
);
