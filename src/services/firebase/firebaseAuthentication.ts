import type { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import type { Authentication, AuthFailureReason, AuthResult } from '../authentication';
import { raceWithTimeout } from '../timeout';

const FAILURE_REASONS: Record<string, AuthFailureReason> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
};

function settleRequest(request: Promise<unknown>): Promise<AuthResult> {
  const result = request.then<AuthResult, AuthResult>(
    () => ({ status: 'ok' }),
    (error: FirebaseError) => ({
      status: 'failed',
      reason: FAILURE_REASONS[error.code] ?? 'unavailable',
    }),
  );
  return raceWithTimeout(result, { status: 'failed', reason: 'unavailable' });
}

export function createFirebaseAuthentication(auth: Auth): Authentication {
  return {
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { id: user.uid, email: user.email ?? '' }),
      ),
    signUp: (email, password) =>
      settleRequest(createUserWithEmailAndPassword(auth, email, password)),
    signIn: (email, password) => settleRequest(signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (token) => settleRequest(signInWithCustomToken(auth, token)),
    async sendPasswordReset(email) {
      const result = await settleRequest(sendPasswordResetEmail(auth, email));
      const isUnknownAddress = result.status === 'failed' && result.reason === 'wrongCredentials';
      return isUnknownAddress ? { status: 'ok' } : result;
    },
    async isEmailVerified() {
      await auth.authStateReady();
      return auth.currentUser?.emailVerified ?? false;
    },
    signOut: () => signOut(auth),
  };
}
