import { Timestamp, getFirestore } from 'firebase-admin/firestore';

export interface RateLimit {
  requestCount: number;
  windowMs: number;
}

/**
 * Counts one request for `key` against sliding windows. Returns the first of `limits` that is
 * already reached, without counting the request, or null when the request is allowed.
 * The counter is read while `authorization` is pending; if that rejects, nothing is counted.
 */
export function consumeQuota<Limit extends RateLimit>(
  key: string,
  limits: readonly Limit[],
  authorization?: Promise<unknown>,
): Promise<Limit | null> {
  const reference = getFirestore().collection('usageCounters').doc(key);
  const maxWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  return getFirestore().runTransaction(async (transaction) => {
    const requestTimes: number[] = (await transaction.get(reference)).get('request_times') ?? [];
    await authorization;
    const now = Date.now();
    const listRecentTimes = (windowMs: number) =>
      requestTimes.filter((time) => time > now - windowMs);

    const reachedLimit = limits.find(
      (limit) => listRecentTimes(limit.windowMs).length >= limit.requestCount,
    );
    if (reachedLimit) return reachedLimit;
    transaction.set(reference, {
      request_times: [...listRecentTimes(maxWindowMs), now],
      expires_at: Timestamp.fromMillis(now + maxWindowMs),
    });
    return null;
  });
}
