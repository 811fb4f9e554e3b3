import type { z } from 'zod';

/** The name and schemas of a callable Cloud Function, shared by the app and the server. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

/**
 * Failures common to all callables; the server sends one as `details.reason` of an HttpsError.
 * An outcome that is particular to one callable is a `status` in its response instead.
 */
export const SERVER_FAILURE_REASONS = [
  'unauthenticated',
  'forbidden',
  'planRequired',
  'invalid',
  'notFound',
  'rateLimited',
  'dailyLimitReached',
  'notConfigured',
  'unavailable',
] as const;

export type ServerFailureReason = (typeof SERVER_FAILURE_REASONS)[number];

export type CallResult<Data> =
  { status: 'ok'; data: Data } | { status: 'failed'; reason: ServerFailureReason | 'timeout' };
