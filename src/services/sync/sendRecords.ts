import {
  UPDATE_CONTRACTS,
  type SharedCollection,
} from '../../domain/callables/updateSharedDocument';
import { pickEditableFields } from '../../domain/changes/editableFields';
import type { DocumentRecord } from '../../domain/documents/collections';
import { mergeWrite } from '../../domain/sync/mergeVersions';
import { getOwnerId, type WritableRecord } from '../../domain/sync/pendingRecords';
import type { RemoteResult } from './remoteDatabase';
import type { SyncServices } from './syncContext';

const REFUSED_CALL_REASONS = ['forbidden', 'planRequired', 'invalid', 'notFound'];

/** The rules let only its owner write a document, so a colleague's edit goes through a callable. */
export function needsCallable(
  record: WritableRecord,
  userId: string,
): record is DocumentRecord<SharedCollection> {
  return record.collection in UPDATE_CONTRACTS && getOwnerId(record) !== userId;
}

function mergeRecords(stored: WritableRecord, incoming: WritableRecord): WritableRecord {
  // The rules refuse this write. A merge would overwrite the other workspace's document.
  if (stored.document.workspace_id !== incoming.document.workspace_id) return incoming;
  // Two admins can create the same rate. The reply tells the second one who owns it.
  if (getOwnerId(stored) !== getOwnerId(incoming)) return stored;
  const document = mergeWrite(stored.collection, stored.document, incoming.document);
  return document === stored.document ? stored : ({ ...stored, document } as WritableRecord);
}

async function callUpdate(
  { callFunction }: SyncServices,
  { collection, document }: DocumentRecord<SharedCollection>,
): Promise<RemoteResult<WritableRecord[]>> {
  const { id, updated_at, deleted_at } = document;
  const fields = pickEditableFields(collection, document);
  const result = await callFunction(UPDATE_CONTRACTS[collection], {
    id,
    updated_at,
    deleted_at,
    fields,
  });
  if (result.status === 'ok')
    return { status: 'ok', data: [{ collection, document: result.data } as WritableRecord] };
  return { status: REFUSED_CALL_REASONS.includes(result.reason) ? 'refused' : 'unavailable' };
}

/**
 * Sends `batch`, which holds either documents of `userId` or one of a colleague. Returns their
 * stored versions afterwards. The server's version is merged in, so a replay is harmless.
 */
export function sendRecords(
  services: SyncServices,
  batch: readonly WritableRecord[],
  userId: string,
): Promise<RemoteResult<WritableRecord[]>> {
  const sharedRecord = batch.find((record) => needsCallable(record, userId));
  return sharedRecord
    ? callUpdate(services, sharedRecord)
    : services.database.writeDocuments(batch, mergeRecords);
}
