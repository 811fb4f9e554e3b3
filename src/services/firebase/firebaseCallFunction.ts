import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

import { SERVER_FAILURE_REASONS, type CallResult } from '../../domain/callables/callable';
import type { CallFunction } from '../callFunction';
import { raceWithTimeout } from '../timeout';

const serverFailureSchema = z.object({
  details: z.object({ reason: z.enum(SERVER_FAILURE_REASONS) }),
});

async function settleCall<Data>(call: Promise<Data>): Promise<CallResult<Data>> {
  try {
    return { status: 'ok', data: await call };
  } catch (error) {
    // A network failure, a server crash and a malformed response carry no reason.
    const reason = serverFailureSchema.safeParse(error).data?.details.reason ?? 'unavailable';
    return { status: 'failed', reason };
  }
}

export function createFirebaseCallFunction(functions: Functions): CallFunction {
  return (contract, request, options) => {
    const callable = httpsCallable(functions, contract.name);
    const call = callable(request).then(({ data }) => contract.response.parse(data));
    return raceWithTimeout(
      settleCall(call),
      { status: 'failed', reason: 'timeout' },
      options?.timeoutMs,
    );
  };
}
