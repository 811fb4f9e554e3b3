import { createStore } from 'zustand/vanilla';

import type { Authentication, AuthResult, SessionUser } from '../../src/services/authentication';

/** Accepts any password. A user's id is the local part of their address; a token is the address. */
export function createFakeAuthentication(initialUser: SessionUser | null): Authentication {
  const store = createStore(() => ({ user: initialUser }));
  const verifiedEmails = new Set<string | undefined>();

  async function signIn(email: string): Promise<AuthResult> {
    store.setState({ user: { id: email.slice(0, email.indexOf('@')), email } });
    return { status: 'ok' };
  }

  return {
    subscribe(listener) {
      listener(store.getState().user);
      return store.subscribe(({ user }) => listener(user));
    },
    signUp: signIn,
    signIn,
    signInWithToken(email) {
      verifiedEmails.add(email);
      return signIn(email);
    },
    isEmailVerified: async () => verifiedEmails.has(store.getState().user?.email),
    sendPasswordReset: async () => ({ status: 'ok' }),
    signOut: async () => store.setState({ user: null }),
  };
}
