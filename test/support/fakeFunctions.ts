import type { CallResult } from '../../src/domain/callables/callable';
import type { CallFunction } from '../../src/services/callFunction';
import { raceWithTimeout } from '../../src/services/timeout';

type FunctionHandler = (request: never) => CallResult<unknown> | Promise<CallResult<unknown>>;

/** Answers each callable from `handlers`, by name. One without a handler is unavailable. */
export function createFakeFunctions() {
  const handlers: Record<string, FunctionHandler> = {};
  const calls: { name: string; request: unknown }[] = [];

  const callFunction: CallFunction = async (contract, request, options) => {
    calls.push({ name: contract.name, request });
    const handler = handlers[contract.name];
    if (!handler) return { status: 'failed', reason: 'unavailable' };

    const reply = Promise.resolve(handler(contract.request.parse(request) as never));
    const result = await raceWithTimeout(
      reply,
      { status: 'failed', reason: 'timeout' },
      options?.timeoutMs,
    );
    return result.status === 'ok'
      ? { status: 'ok', data: contract.response.parse(result.data) }
      : result;
  };

  return { handlers, calls, callFunction };
}
