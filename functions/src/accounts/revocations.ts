import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

import { MS_PER_SECOND } from '../../../src/domain/time/units';

/** While this document exists, the security rules refuse tokens of `userId` without `email_verified`. */
export function getRevocationReference(userId: string): DocumentReference {
  return getFirestore().collection('revocations').doc(userId);
}

/** Invalidates the password and every token of the unverified account `userId`. */
export async function revokeCredentials(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { password: randomUUID() });
  await getRevocationReference(userId).set({ revoked_at: Date.now() });
  // Revocation has a resolution of one second, and skips a token issued within the same second.
  await setTimeout(MS_PER_SECOND);
  await getAuth().revokeRefreshTokens(userId);
}
