import {
  FIELD_SCHEMAS,
  type CollectionName,
  type DocumentRecord,
  type WritableCollection,
} from '../documents/collections';
import type { SyncFields } from '../documents/fields';
import type { DocumentTables } from '../tables/documentTables';

export type WritableRecord = DocumentRecord<WritableCollection>;

/** Parents before children. */
const WRITABLE_COLLECTIONS = Object.keys(FIELD_SCHEMAS) as WritableCollection[];

export function isWritableCollection(name: CollectionName): name is WritableCollection {
  return name in FIELD_SCHEMAS;
}

export function getOwnerId({ document }: WritableRecord): string {
  return 'owner_id' in document ? document.owner_id : document.user_id;
}

export function setSyncFields<R extends DocumentRecord>(record: R, fields: Partial<SyncFields>): R {
  return { ...record, document: { ...record.document, ...fields } };
}

function buildSortedRecords(
  collection: WritableCollection,
  documents: ReadonlyMap<string, SyncFields>,
): WritableRecord[] {
  return [...documents.values()]
    .sort((first, second) => first.updated_at - second.updated_at)
    .map((document) => ({ collection, document }) as WritableRecord);
}

/** Returns the write queue: the pending documents, parents before children, then by `updated_at`. */
export function listPendingRecords(tables: DocumentTables): WritableRecord[] {
  return WRITABLE_COLLECTIONS.flatMap((name) =>
    buildSortedRecords(name, tables[name].getPending()),
  );
}

export function listRefusedRecords(tables: DocumentTables): WritableRecord[] {
  return WRITABLE_COLLECTIONS.flatMap((name) =>
    buildSortedRecords(name, tables[name].getRefused()),
  );
}

export function countPendingDocuments(tables: DocumentTables): number {
  return WRITABLE_COLLECTIONS.reduce((count, name) => count + tables[name].getPending().size, 0);
}

/** Returns the current version of `record`, or undefined when it is no longer pending. */
export function findPendingVersion(
  tables: DocumentTables,
  record: WritableRecord,
): WritableRecord | undefined {
  const document = tables[record.collection].getPending().get(record.document.id);
  return document && ({ ...record, document } as WritableRecord);
}
