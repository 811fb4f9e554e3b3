export interface SessionUser {
  id: string;
  email: string;
}

export type AuthFailureReason =
  | 'wrongCredentials'
  | 'emailInUse'
  | 'emailInvalid'
  | 'weakPassword'
  | 'accountDisabled'
  | 'tooManyAttempts'
  | 'unavailable';

export type AuthResult = { status: 'ok' } | { status: 'failed'; reason: AuthFailureReason };

export interface Authentication {
  /** Calls `listener` once the user is known, and on each change. Returns an unsubscribe function. */
  subscribe(listener: (user: SessionUser | null) => void): () => void;
  signUp(email: string, password: string): Promise<AuthResult>;
  signIn(email: string, password: string): Promise<AuthResult>;
  /** `token` is a custom token from `verifyMagicCode`. */
  signInWithToken(token: string): Promise<AuthResult>;
  /** Succeeds whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<AuthResult>;
  /** The last known value for the signed-in user; it needs no connection. */
  isEmailVerified(): Promise<boolean>;
  signOut(): Promise<void>;
}
