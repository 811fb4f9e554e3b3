import { getTimerCopyId } from '../../domain/changes/invertEdits';
import type { DocumentRecord } from '../../domain/documents/collections';
import { MAX_ENTRY_DURATION_MS } from '../../domain/documents/limits';
import { findExtraTimers } from '../../domain/sync/findExtraTimers';
import { mergeServerRecords } from '../../domain/sync/mergeVersions';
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

/** An offline edit can restore a timer that Undo replaced with a copy, which counts its time twice. */
function deleteReplacedTimers({ replica }: SyncContext, records: readonly DocumentRecord[]): void {
  const { tables, member, applyChanges } = replica.getState();
  for (const { collection, document } of records) {
    if (collection !== 'timeEntries' || document.deleted_at !== null) continue;
    const copy = tables.timeEntries.get(getTimerCopyId(document.id));
    if (copy?.user_id === member.user_id)
      applyChanges([{ type: 'delete', collection, id: document.id }]);
  }
}

/** Merges `serverRecords` into the replica. Resolves to whether the result is in device storage. */
export function storeServerRecords(
  context: SyncContext,
  serverRecords: readonly DocumentRecord[],
): Promise<boolean> {
  const { tables, putDocuments, flushStorage } = context.replica.getState();
  const records = mergeServerRecords(tables, serverRecords);
  if (records.length === 0) return flushStorage();

  const saveResult = putDocuments(records);
  deleteReplacedTimers(context, records);
  stopExtraTimers(context);
  return saveResult;
}
