import type { RateHistory } from '../documents/rate';

/** Returns the amount of `history` in force at `timestamp`, or null when it has none then. */
export function getRateAt(history: RateHistory, timestamp: number): number | null {
  // An index loop allocates no iterator; aggregation calls this for every entry.
  for (let index = history.length - 1; index >= 0; index -= 1) {
    const period = history[index];
    if (period && (period.effective_from === null || period.effective_from <= timestamp)) {
      return period.amount;
    }
  }
  return null;
}
