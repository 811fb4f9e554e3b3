import type { Change } from '../changes/change';
import { MIN_ENTRY_DURATION_MS } from '../documents/limits';
import type { TimeEntry } from '../documents/timeEntry';
import { buildEntryUpdate } from '../entries/entryUpdates';
import { getSegment } from '../entries/segments';
import type { TimeRange } from '../time/ranges';
import { buildCopyChange } from './copyEntry';

/**
 * Returns the work entries that `breakRange` can be cut out of. A running timer qualifies only
 * once the break is over, because its start cannot move into the future.
 */
export function listWorkUnderBreak(
  entries: readonly TimeEntry[],
  breakRange: TimeRange,
  now: number,
): TimeEntry[] {
  return entries.filter(
    (entry) =>
      !entry.is_break &&
      getSegment(entry, breakRange, now) !== null &&
      (entry.end !== null || breakRange.end <= now),
  );
}

/** Removes `breakRange` from `work`. A remainder that is too short to be an entry is dropped. */
export function buildBreakCutChanges(
  work: TimeEntry,
  breakRange: TimeRange,
  newEntryId: string,
): Change[] {
  const hasPartBefore = breakRange.start - work.start >= MIN_ENTRY_DURATION_MS;
  const hasPartAfter = work.end === null || work.end - breakRange.end >= MIN_ENTRY_DURATION_MS;

  if (hasPartBefore && hasPartAfter) {
    // The later part keeps the id, so that a running timer stays the same document.
    return [
      buildCopyChange(work, { start: work.start, end: breakRange.start }, newEntryId),
      buildEntryUpdate(work.id, { start: breakRange.end }),
    ];
  }
  if (hasPartBefore) return [buildEntryUpdate(work.id, { end: breakRange.start })];
  if (hasPartAfter) return [buildEntryUpdate(work.id, { start: breakRange.end })];
  return [{ type: 'delete', collection: 'timeEntries', id: work.id }];
}
