import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';

import { AI_REQUESTS_PER_DAY, AI_REQUESTS_PER_MINUTE } from '../../../src/domain/ai/requestLimits';
import type { CallableContract } from '../../../src/domain/callables/callable';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/time/units';
import { authorizeCaller, type WorkspaceAccess } from '../platform/authorization';
import { createPublicCallable } from '../platform/callables';
import { requireIdToken } from '../platform/callers';
import { createFailure } from '../platform/failures';
import { consumeQuota } from '../platform/rateLimits';
import { AiError } from './AiError';
import { MODEL_TIMEOUT_MS } from './modelServer';

// The daily limit is first, so that a user who has reached both is not told to retry shortly.
const AI_LIMITS = [
  { requestCount: AI_REQUESTS_PER_DAY, windowMs: MS_PER_DAY, reason: 'dailyLimitReached' },
  { requestCount: AI_REQUESTS_PER_MINUTE, windowMs: MS_PER_MINUTE, reason: 'rateLimited' },
] as const;

/**
 * A callable that uses a model. It checks sign-in, membership, `feature` and the caller's limits
 * before `handler` runs. `handler` passes `signal` to each model request.
 */
export function createAiCallable<
  Request extends z.ZodType<{ workspaceId: string }>,
  Response extends z.ZodType,
>(
  contract: CallableContract<Request, Response>,
  feature: 'ai' | 'voice',
  handler: (
    input: z.output<Request>,
    context: WorkspaceAccess & { signal: AbortSignal },
  ) => Promise<z.input<Response>>,
) {
  return createPublicCallable(contract, async (input, context) => {
    const idToken = requireIdToken(context.idToken);
    const authorization = authorizeCaller(idToken, input.workspaceId, { feature });
    const [access, limit] = await Promise.all([
      authorization,
      consumeQuota(`ai_${idToken.uid}`, AI_LIMITS, authorization),
    ]);
    if (limit) {
      throw createFailure(
        limit.reason,
        `Reached the limit of ${limit.requestCount} AI requests in ${limit.windowMs} ms`,
      );
    }
    try {
      return await handler(input, { ...access, signal: AbortSignal.timeout(MODEL_TIMEOUT_MS) });
    } catch (error) {
      if (!(error instanceof AiError)) throw error;
      warn(`${contract.name} failed: ${error.message}`, { code: error.code });
      throw createFailure(
        error.code === 'notConfigured' ? 'notConfigured' : 'unavailable',
        error.message,
      );
    }
  });
}
