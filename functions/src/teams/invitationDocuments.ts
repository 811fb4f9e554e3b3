import {
  Timestamp,
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';

import {
  INVITATION_LIFETIME_DAYS,
  type InvitationFields,
} from '../../../src/domain/teams/invitations';
import { MS_PER_DAY } from '../../../src/domain/time/units';
import type { Caller } from '../platform/callers';
import { hashDocumentId } from '../platform/hashDocumentId';
import { requireAdmin } from './requireAdmin';

/** Longer than the lifetime, so that admins see an expired invitation and can resend it. */
const RETENTION_MS = 45 * MS_PER_DAY;

/** Only the server reads and writes invitations. */
export interface Invitation extends InvitationFields {
  workspace_id: string;
  inviter_id: string;
  inviter_email: string;
  sent_at: number;
  /** The field of the collection's TTL policy. */
  retained_until: Timestamp;
}

export function getInvitations(): CollectionReference<Invitation> {
  return getFirestore().collection('invitations') as CollectionReference<Invitation>;
}

/** A workspace has at most one invitation for each address. */
export function getInvitationReference(
  workspaceId: string,
  email: string,
): DocumentReference<Invitation> {
  return getInvitations().doc(hashDocumentId(`${workspaceId}/${email}`));
}

export function queryInvitationsTo(email: string): Query<Invitation> {
  return getInvitations().where('email', '==', email);
}

export function queryInvitationsFrom(userId: string): Query<Invitation> {
  return getInvitations().where('inviter_id', '==', userId);
}

export function buildInvitation(
  workspaceId: string,
  inviter: Caller,
  fields: InvitationFields,
): Invitation {
  const now = Date.now();
  return {
    ...fields,
    workspace_id: workspaceId,
    inviter_id: inviter.id,
    inviter_email: inviter.email,
    sent_at: now,
    retained_until: Timestamp.fromMillis(now + RETENTION_MS),
  };
}

/** Stores `invitation`, or throws when its sender is no longer an admin. */
export function saveInvitation(invitation: Invitation): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(transaction, invitation.workspace_id, invitation.inviter_id);
    transaction.set(getInvitationReference(invitation.workspace_id, invitation.email), invitation);
  });
}

export function getExpiryTime(invitation: Invitation): number {
  return invitation.sent_at + INVITATION_LIFETIME_DAYS * MS_PER_DAY;
}

export function isInvitationOpen(invitation: Invitation): boolean {
  return Date.now() < getExpiryTime(invitation);
}
