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
  sendPasswordReset(email: string): Promise<AuthResult>;
  signOut(): Promise<void>;
}
