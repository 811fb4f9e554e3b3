import { getFirestore } from 'firebase-admin/firestore';

import { membershipSchema, type Membership } from '../../../src/domain/callables/ensureWorkspace';
import type { Member } from '../../../src/domain/documents/member';
import { getAccessLevel } from '../../../src/domain/sync/syncQueries';
import { clampTimerEnd } from '../../../src/domain/timer/timerChanges';
import { getCollection, reviseDocument } from '../platform/documents';
import { createFailure } from '../platform/failures';
import { getMemberReference } from '../workspaces/memberships';
import { queryInvitationsFrom } from './invitationDocuments';
import { requireAdmin } from './requireAdmin';

interface MemberRequest {
  workspaceId: string;
  userId: string;
  callerId: string;
}

/**
 * Applies `fields` to the active member `userId`, who must not be the owner. Removal stops their
 * timer, and losing the admin role cancels the invitations that they sent. `callerId` must be an
 * admin, unless they are leaving.
 */
export function updateMember(
  { workspaceId, userId, callerId }: MemberRequest,
  fields: Partial<Pick<Member, 'role' | 'status' | 'removed_by'>>,
): Promise<Membership['member']> {
  const isLeaving = callerId === userId && fields.status === 'removed';
  const memberReference = getMemberReference(workspaceId, userId);
  const invitationQuery = queryInvitationsFrom(userId).where('workspace_id', '==', workspaceId);
  const timerQuery = getCollection('timeEntries')
    .where('workspace_id', '==', workspaceId)
    .where('user_id', '==', userId)
    .where('end', '==', null);

  return getFirestore().runTransaction(async (transaction) => {
    if (!isLeaving) await requireAdmin(transaction, workspaceId, callerId);
    const storedMember = (await transaction.get(memberReference)).data();
    if (storedMember?.status !== 'active')
      throw createFailure('notFound', `${memberReference.path} is not an active member`);
    if (storedMember.role === 'owner')
      throw createFailure('forbidden', `The owner of ${workspaceId} cannot be demoted or removed`);
    const invitations = await transaction.get(invitationQuery);
    const timers = await transaction.get(timerQuery);

    const member = reviseDocument<Member>(storedMember, fields);
    transaction.set(memberReference, member);
    if (getAccessLevel(member) !== 'admin')
      invitations.forEach(({ ref }) => transaction.delete(ref));
    if (member.status === 'removed') {
      for (const snapshot of timers.docs) {
        const entry = snapshot.data();
        transaction.set(snapshot.ref, { ...entry, end: clampTimerEnd(entry.start, Date.now()) });
      }
    }
    return membershipSchema.shape.member.parse(member);
  });
}

export function endMembership(request: MemberRequest) {
  return updateMember(request, { status: 'removed', removed_by: request.callerId });
}
