import type { RateHistory, RatePeriod } from '../documents/rate';
import { getRateAt } from '../revenue/getRateAt';

function getPeriodStart(period: RatePeriod): number {
  return period.effective_from ?? -Infinity;
}

/**
 * Returns `history` with a new rate. One for all time replaces the whole history. A dated one
 * replaces the periods from its date until `now`, and keeps earlier and scheduled ones.
 */
export function addRatePeriod(history: RateHistory, period: RatePeriod, now: number): RateHistory {
  const start = period.effective_from;
  if (start === null) return period.amount === null ? [] : [period];

  const earlierPeriods = history.filter((other) => getPeriodStart(other) < start);
  const scheduledPeriods = history.filter((other) => getPeriodStart(other) > Math.max(start, now));
  const isRedundant = getRateAt(earlierPeriods, start) === period.amount;
  return [...earlierPeriods, ...(isRedundant ? [] : [period]), ...scheduledPeriods];
}

/** Returns the first period of `history` that starts after `now`. */
export function findScheduledPeriod(history: RateHistory, now: number): RatePeriod | undefined {
  return history.find((period) => getPeriodStart(period) > now);
}

export function removeRatePeriod(history: RateHistory, effectiveFrom: number | null): RateHistory {
  return history.filter((period) => period.effective_from !== effectiveFrom);
}

/**
 * Replaces the period that starts at `effectiveFrom` with `corrected`. Returns null when another
 * period has the corrected start.
 */
export function correctRatePeriod(
  history: RateHistory,
  effectiveFrom: number | null,
  corrected: RatePeriod,
): RateHistory | null {
  const otherPeriods = removeRatePeriod(history, effectiveFrom);
  if (otherPeriods.some((period) => period.effective_from === corrected.effective_from))
    return null;
  return [...otherPeriods, corrected].sort(
    (first, second) => getPeriodStart(first) - getPeriodStart(second),
  );
}
