import type { DocumentRecord } from '../../domain/documents/collections';
import { setSyncFields, type WritableRecord } from '../../domain/sync/pendingRecords';
import { getRefusalReason } from '../../domain/sync/refusals';
import type { SyncContext } from './syncContext';

const MAX_REVERTED_RECORD_COUNT = 50;

/** Takes `record` out of the queue. `storedRecord` is the server's version, if it has one. */
export function dequeueRefusedRecord(
  { replica, syncStore }: SyncContext,
  record: WritableRecord,
  storedRecord: DocumentRecord | undefined,
): void {
  const state = { ...replica.getState(), now: Date.now() };
  // Deleting a document that the server never had leaves nothing to upload or report.
  if (!storedRecord && record.document.deleted_at !== null) {
    void state.putDocuments([setSyncFields(record, { synced_at: state.now })]);
    return;
  }

  const reason = getRefusalReason(record, storedRecord?.document, state);
  const refusedRecord = setSyncFields(record, { sync_error: reason });
  syncStore.setState({ lastRefusedRecord: refusedRecord });

  // Tracked time and new documents exist nowhere else, so they stay on the device. So does an edit
  // that the plan allowed when it was made: a downgrade never discards data.
  if (record.collection === 'timeEntries' || !storedRecord || reason === 'plan') {
    void state.putDocuments([refusedRecord]);
    return;
  }
  void state.putDocuments([storedRecord]);
  syncStore.setState(({ revertedRecords }) => ({
    revertedRecords: [...revertedRecords, refusedRecord].slice(-MAX_REVERTED_RECORD_COUNT),
  }));
}
