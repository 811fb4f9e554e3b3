import type { DocumentRecord } from '../../domain/documents/collections';
import { MAX_ENTRY_DURATION_MS } from '../../domain/documents/limits';
import { findExtraTimers } from '../../domain/sync/findExtraTimers';
import { mergeServerRecords } from '../../domain/sync/mergeVersions';
import { findTimerCopy, mergeIntoTimerCopy } from '../../domain/sync/replacedTimers';
import { buildStopChange } from '../../domain/timer/timerChanges';
import type { SyncContext } from './syncContext';

/** Leaves one running timer. Every device computes the same ends, so their writes agree. */
export function stopExtraTimers({ replica, syncStore }: SyncContext): void {
  const { tables, member, applyChanges } = replica.getState();
  const timers = findExtraTimers(tables.timeEntries.listRunning(), member.user_id);
  if (timers.length === 0) return;

  const result = applyChanges(
    timers.map(({ entry, nextStart }) => buildStopChange(entry, nextStart)),
  );
  const cappedIds = timers
    .filter(({ entry, nextStart }) => nextStart - entry.start > MAX_ENTRY_DURATION_MS)
    .map(({ entry }) => entry.id);
  if (result.status === 'applied' && cappedIds.length > 0)
    syncStore.setState((state) => ({ cappedEntryIds: [...state.cappedEntryIds, ...cappedIds] }));
}

/**
 * An offline edit can restore a timer that Undo replaced with a copy, which counts its time twice.
 * Moves that edit to the copy, and deletes the original again.
 */
function mergeReplacedTimers({ replica }: SyncContext, records: readonly DocumentRecord[]): void {
  const { tables, member, applyChanges, putDocuments } = replica.getState();
  for (const { collection, document } of records) {
    if (collection !== 'timeEntries' || document.user_id !== member.user_id) continue;
    const original = tables.timeEntries.get(document.id);
    const copy = findTimerCopy(tables, document.id);
    if (!original || !copy) continue;
    void putDocuments([{ collection, document: mergeIntoTimerCopy(copy, original) }]);
    applyChanges([{ type: 'delete', collection, id: original.id }]);
  }
}

/** Merges `serverRecords` into the replica. Resolves to whether the result is in device storage. */
export function storeServerRecords(
  context: SyncContext,
  serverRecords: readonly DocumentRecord[],
): Promise<boolean> {
  const { tables, putDocuments, flushStorage } = context.replica.getState();
  const records = mergeServerRecords(tables, serverRecords);
  const saveResult = records.length > 0 ? putDocuments(records) : flushStorage();
  // Unchanged records count too: a copy can arrive between the reply to an edit and its echo.
  mergeReplacedTimers(context, serverRecords);
  stopExtraTimers(context);
  return saveResult;
}
