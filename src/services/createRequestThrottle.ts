import { AI_REQUESTS_PER_MINUTE } from '../domain/ai/requestLimits';
import type { CallResult } from '../domain/callables/callable';
import { MS_PER_MINUTE } from '../domain/time/units';

/** Leaves part of the limit for a single rewrite during or after a batch. */
const THROTTLED_REQUESTS_PER_MINUTE = AI_REQUESTS_PER_MINUTE - 5;
/** The retries span one minute, after which earlier requests have left the server's window. */
const MAX_RETRY_COUNT = 4;
const RETRY_DELAY_MS = MS_PER_MINUTE / MAX_RETRY_COUNT;

/**
 * Returns a function that sends AI requests, one at a time, under the limit for a minute. It
 * resolves to null when `signal` aborts. `onPauseChange` reports the start and end of each delay.
 */
export function createRequestThrottle(onPauseChange: (isPaused: boolean) => void) {
  const replyTimes: number[] = [];

  async function pauseRequests(delayMs: number, signal: AbortSignal): Promise<void> {
    onPauseChange(true);
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, delayMs);
      signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
    });
    onPauseChange(false);
  }

  function getThrottleDelayMs(): number {
    const windowStart = replyTimes.at(-THROTTLED_REQUESTS_PER_MINUTE);
    return windowStart === undefined ? 0 : windowStart + MS_PER_MINUTE - Date.now();
  }

  return async function sendThrottledRequest<Data>(
    sendRequest: () => Promise<CallResult<Data>>,
    signal: AbortSignal,
    retryCount = 0,
  ): Promise<CallResult<Data> | null> {
    const delayMs = retryCount > 0 ? RETRY_DELAY_MS : getThrottleDelayMs();
    if (delayMs > 0) await pauseRequests(delayMs, signal);
    if (signal.aborted) return null;

    const result = await sendRequest();
    if (signal.aborted) return null;
    if (
      result.status === 'failed' &&
      result.reason === 'rateLimited' &&
      retryCount < MAX_RETRY_COUNT
    ) {
      return sendThrottledRequest(sendRequest, signal, retryCount + 1);
    }
    replyTimes.push(Date.now());
    return result;
  };
}
