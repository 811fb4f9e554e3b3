import { getTimerCopyId } from '../changes/invertEdits';
import { excludeTombstone } from '../documents/collections';
import type { TimeEntry } from '../documents/timeEntry';
import type { DocumentTables } from '../tables/documentTables';
import { clampTimerEnd } from '../timer/timerChanges';
import { mergeWrite } from './mergeVersions';

/** Returns the entry that replaced the timer `timerId` after one or more undone Stops. */
export function findTimerCopy(tables: DocumentTables, timerId: string): TimeEntry | undefined {
  const copy = tables.timeEntries.getIncludingTombstone(getTimerCopyId(timerId));
  return copy && (findTimerCopy(tables, copy.id) ?? excludeTombstone(copy));
}

/** Merges `original` as a version of `copy`. Returns `copy` itself when that changes nothing. */
export function mergeIntoTimerCopy(copy: TimeEntry, original: TimeEntry): TimeEntry {
  // The undone Stop precedes the copy, so only an `end` after it comes from another Stop.
  const latestUndoneEnd = clampTimerEnd(copy.start, copy.updated_at);
  const end = original.end !== null && original.end > latestUndoneEnd ? original.end : null;
  const merged = mergeWrite('timeEntries', copy, { ...original, end });
  return merged === copy ? copy : { ...merged, synced_at: null, sync_error: null };
}
