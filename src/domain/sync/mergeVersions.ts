import { getChangedFields, pickEditableFields } from '../changes/editableFields';
import type { DocumentRecord, WritableCollection } from '../documents/collections';
import type { SyncFields } from '../documents/fields';
import type { DocumentTables } from '../tables/documentTables';
import { isWritableCollection } from './pendingRecords';
import { resolveConflict } from './resolveConflict';

/**
 * Returns `stored` after a device writes `incoming`, or `stored` itself when that changes nothing.
 * Fields that only the server sets, such as `plan` and the owner, always come from `stored`.
 */
export function mergeWrite<T extends SyncFields>(
  collection: WritableCollection,
  stored: T,
  incoming: T,
): T {
  const resolved = resolveConflict(stored, incoming);
  if (resolved === stored) return stored;
  const { updated_at, deleted_at } = resolved;
  return { ...stored, ...pickEditableFields(collection, resolved), updated_at, deleted_at };
}

function mergeServerVersion(
  { collection, document }: DocumentRecord,
  local: SyncFields,
): SyncFields {
  if (!isWritableCollection(collection)) return document;
  // A local version that is not pending can win too: the reply to a write may overtake the
  // snapshot of an earlier one.
  const merged = mergeWrite<SyncFields>(collection, document, local);
  return merged === document
    ? document
    : { ...merged, synced_at: local.synced_at, sync_error: local.sync_error };
}

/** Ignores the value of `synced_at`, so that the echo of a device's own write is no change. */
function isSameVersion(first: SyncFields, second: SyncFields): boolean {
  return (
    (first.synced_at === null) === (second.synced_at === null) &&
    Object.keys(getChangedFields(first, second)).every((name) => name === 'synced_at')
  );
}

/**
 * Returns what must be stored in `tables` when `serverRecords` arrive. A local document stays
 * pending only while it has something that the server's version lacks.
 */
export function mergeServerRecords(
  tables: DocumentTables,
  serverRecords: readonly DocumentRecord[],
): DocumentRecord[] {
  return serverRecords.flatMap((record) => {
    const local = tables[record.collection].getIncludingTombstone(record.document.id);
    if (!local) return [record];
    const document = mergeServerVersion(record, local);
    return isSameVersion(local, document) ? [] : [{ ...record, document } as DocumentRecord];
  });
}
