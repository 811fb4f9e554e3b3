import { getFirestore, type Query } from 'firebase-admin/firestore';

import { getPurchaseOwners, getSubscriptionReference } from '../billing/subscriptions';
import type { Caller } from '../platform/callers';
import { getCollection } from '../platform/documents';
import { queryInvitationsFrom, queryInvitationsTo } from '../teams/invitationDocuments';
import { endMembership } from '../teams/updateMember';
import { readActiveMembers } from '../workspaces/memberships';
import { getRevocationReference } from './revocations';
import { getCodeReference } from './signInCodes';

const DELETE_BATCH_SIZE = 500;

/** Invitations and members come first: without them, nobody can write to the workspace. */
const WORKSPACE_COLLECTIONS = [
  'invitations',
  'members',
  'dashboards',
  'timeEntries',
  'todos',
  'rates',
  'projects',
  'clients',
];
/** What only its user reads. It is deleted with the user and with its workspace. */
const PRIVATE_COLLECTIONS = ['externalCalendars', 'externalEvents', 'voiceCommands'];

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
  if (docs.length === 0) return;
  const batch = getFirestore().batch();
  docs.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  await deleteMatches(query);
}

/** The workspace itself is deleted last, so that a repeated call finds an unfinished deletion. */
export async function deleteWorkspaceData(workspaceId: string): Promise<void> {
  for (const name of [...WORKSPACE_COLLECTIONS, ...PRIVATE_COLLECTIONS]) {
    await deleteMatches(getFirestore().collection(name).where('workspace_id', '==', workspaceId));
  }
  await getCollection('workspaces').doc(workspaceId).delete();
}

/** Deletes what `user` has outside their own workspaces. Their entries in a team's workspace stay. */
export async function deleteUserData(user: Caller): Promise<void> {
  for (const member of await readActiveMembers(user.id)) {
    await endMembership({ workspaceId: member.workspace_id, userId: user.id, callerId: user.id });
  }
  await deleteMatches(queryInvitationsFrom(user.id));
  // An invitation to an unverified address may be meant for someone else.
  if (user.isEmailVerified) await deleteMatches(queryInvitationsTo(user.email));
  for (const name of PRIVATE_COLLECTIONS) {
    await deleteMatches(getFirestore().collection(name).where('user_id', '==', user.id));
  }
  await deleteMatches(getPurchaseOwners().where('user_id', '==', user.id));
  await getSubscriptionReference(user.id).delete();
  await getRevocationReference(user.id).delete();
  await getCodeReference(user.email).delete();
}
