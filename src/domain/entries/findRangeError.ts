import { MAX_ENTRY_DURATION_MS, MIN_ENTRY_DURATION_MS } from '../documents/limits';
import type { TimeRange } from '../time/ranges';

export type EntryRangeError = 'endBeforeStart' | 'entryTooShort' | 'entryTooLong';

/** Returns the rule that `range` breaks as the times of an entry, or null when it is valid. */
export function findRangeError(range: TimeRange): EntryRangeError | null {
  const durationMs = range.end - range.start;
  if (durationMs <= 0) return 'endBeforeStart';
  if (durationMs < MIN_ENTRY_DURATION_MS) return 'entryTooShort';
  if (durationMs > MAX_ENTRY_DURATION_MS) return 'entryTooLong';
  return null;
}
