import { translator } from '../../locales/translator';
import type { AuthResult } from '../../services/authentication';

/** Returns the user's text for a failed `result`, or null for a successful one. */
export function getAuthFailureMessage(result: AuthResult): string | null {
  return result.status === 'failed' ? translator.t(`authFailure.${result.reason}`) : null;
}
