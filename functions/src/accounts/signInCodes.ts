import { randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';

import { Timestamp, getFirestore, type DocumentReference } from 'firebase-admin/firestore';

import { SIGN_IN_CODE_LIMITS } from '../../../src/domain/accounts/credentials';
import type { CodeRefusal } from '../../../src/domain/callables/accounts';
import { MS_PER_MINUTE } from '../../../src/domain/time/units';
import { hashDocumentId } from '../platform/hashDocumentId';

const SALT_BYTE_COUNT = 16;
const HASH_BYTE_COUNT = 32;

/** The latest code of one address. A TTL policy on `expires_at` removes it. */
interface StoredCode {
  salt: Buffer;
  code_hash: Buffer;
  failed_attempt_count: number;
  is_used: boolean;
  expires_at: Timestamp;
}

export function getCodeReference(email: string): DocumentReference<StoredCode> {
  const reference = getFirestore().collection('signInCodes').doc(hashDocumentId(email));
  return reference as DocumentReference<StoredCode>;
}

function hashCode(code: string, salt: Buffer): Buffer {
  return scryptSync(code, salt, HASH_BYTE_COUNT);
}

/** Returns a new code for `email`, which replaces any earlier one. */
export async function createCode(email: string): Promise<string> {
  const { digitCount, lifetimeMinutes } = SIGN_IN_CODE_LIMITS;
  const code = String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
  const salt = randomBytes(SALT_BYTE_COUNT);
  await getCodeReference(email).set({
    salt,
    code_hash: hashCode(code, salt),
    failed_attempt_count: 0,
    is_used: false,
    expires_at: Timestamp.fromMillis(Date.now() + lifetimeMinutes * MS_PER_MINUTE),
  });
  return code;
}

/** Marks `code` as used and returns null, or returns why it is refused. Concurrent calls are serialised. */
export function consumeCode(email: string, code: string): Promise<CodeRefusal | null> {
  const reference = getCodeReference(email);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expires_at.toMillis() <= Date.now()) return 'expiredCode';
    if (stored.is_used) return 'usedCode';
    if (stored.failed_attempt_count >= SIGN_IN_CODE_LIMITS.attemptCount) return 'attemptLimit';

    if (!timingSafeEqual(hashCode(code, stored.salt), stored.code_hash)) {
      transaction.update(reference, { failed_attempt_count: stored.failed_attempt_count + 1 });
      return 'wrongCode';
    }
    transaction.update(reference, { is_used: true });
    return null;
  });
}
