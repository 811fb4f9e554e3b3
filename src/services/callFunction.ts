import type { z } from 'zod';

import type { CallableContract, CallResult } from '../domain/callables/callable';

/** Calls a Cloud Function. It never rejects: a failure or timeout is a result. */
export type CallFunction = <Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
  options?: { timeoutMs: number },
) => Promise<CallResult<z.output<Response>>>;
