import { getFirestore, type Query } from 'firebase-admin/firestore';

import { clampTimerEnd } from '../../../src/domain/timer/timerChanges';
import { getPurchaseOwners, getSubscriptionReference } from '../billing/subscriptions';
import type { Caller } from '../platform/callers';
import { getCollection, reviseDocument } from '../platform/documents';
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

/** Marks the memberships of `userId` as removed and stops their timers. Their entries stay. */
function endMemberships(userId: string): Promise<void> {
  return getFirestore().runTransaction(async (transaction) => {
    const members = await transaction.get(getCollection('members').where('user_id', '==', userId));
    const runningEntries = await transaction.get(
      getCollection('timeEntries').where('user_id', '==', userId).where('end', '==', null),
    );
    for (const snapshot of members.docs) {
      transaction.set(snapshot.ref, reviseDocument(snapshot.data(), { status: 'removed' }));
    }
    for (const snapshot of runningEntries.docs) {
      const entry = snapshot.data();
      transaction.set(snapshot.ref, { ...entry, end: clampTimerEnd(entry.start, Date.now()) });
    }
  });
}

/** Deletes what `user` has outside their own workspaces. */
export async function deleteUserData(user: Caller): Promise<void> {
  await endMemberships(user.id);
  for (const name of PRIVATE_COLLECTIONS) {
    await deleteMatches(getFirestore().collection(name).where('user_id', '==', user.id));
  }
  await deleteMatches(getPurchaseOwners().where('user_id', '==', user.id));
  await getSubscriptionReference(user.id).delete();
  await getRevocationReference(user.id).delete();
  await getCodeReference(user.email).delete();
}
