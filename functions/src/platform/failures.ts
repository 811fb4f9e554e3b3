import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { ServerFailureReason } from '../../../src/domain/callables/callable';

const ERROR_CODES: Record<ServerFailureReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  planRequired: 'permission-denied',
  invalid: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  dailyLimitReached: 'resource-exhausted',
  notConfigured: 'failed-precondition',
  unavailable: 'unavailable',
};

/** Returns the error to throw from a callable. `message` is for programmers and holds no user text. */
export function createFailure(reason: ServerFailureReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}
