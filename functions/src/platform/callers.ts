import {
  getAuth,
  type DecodedIdToken,
  type UserIdentifier,
  type UserRecord,
} from 'firebase-admin/auth';

import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { createFailure } from './failures';

export interface Caller {
  id: string;
  email: string;
  /** Whether the caller has proved `email`. Anyone can register an address without proving it. */
  isEmailVerified: boolean;
  signedInAt: number;
}

export async function findUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0];
}

/**
 * Returns the user behind `token`, or null when it was revoked or the account is disabled or deleted.
 * `onCall` accepts such a token for up to an hour, so this reads the account.
 */
export async function findCaller(token: DecodedIdToken | undefined): Promise<Caller | null> {
  if (!token) return null;
  const user = await findUser({ uid: token.uid });
  if (!user || user.disabled) return null;
  const revokedAt = user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  if (token.iat * MS_PER_SECOND < revokedAt) return null;
  return {
    id: user.uid,
    email: user.email ?? '',
    isEmailVerified: user.emailVerified,
    signedInAt: token.auth_time * MS_PER_SECOND,
  };
}

export function requireIdToken(token: DecodedIdToken | undefined): DecodedIdToken {
  if (!token) throw createFailure('unauthenticated', 'The request has no ID token');
  return token;
}

export async function requireCaller(token: DecodedIdToken | undefined): Promise<Caller> {
  const caller = await findCaller(token);
  if (!caller) throw createFailure('unauthenticated', 'The ID token is missing or was revoked');
  return caller;
}

/** Returns the address of `caller`, or throws unless they have proved that it is theirs. */
export function requireVerifiedEmail(caller: Caller): string {
  if (!caller.isEmailVerified) {
    throw createFailure('forbidden', `The e-mail address of user ${caller.id} is not verified`);
  }
  return caller.email;
}
