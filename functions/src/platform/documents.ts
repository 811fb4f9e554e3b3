import {
  FieldValue,
  getFirestore,
  type CollectionReference,
  type FirestoreDataConverter,
} from 'firebase-admin/firestore';

import type { CollectionName, DocumentTypes } from '../../../src/domain/documents/collections';
import { buildServerSyncFields, type SyncFields } from '../../../src/domain/documents/fields';

const converter: FirestoreDataConverter<SyncFields> = {
  toFirestore({ sync_error: _syncError, ...fields }) {
    return { ...fields, synced_at: FieldValue.serverTimestamp() };
  },
  fromFirestore(snapshot) {
    const fields = snapshot.data();
    return { ...fields, synced_at: fields.synced_at.toMillis(), sync_error: null } as SyncFields;
  },
};

/**
 * Returns a typed collection whose `set` and `create` stamp `synced_at`. Do not call `update` on its
 * documents: that bypasses the stamp, and devices would miss the change.
 */
export function getCollection<C extends CollectionName>(
  name: C,
): CollectionReference<DocumentTypes[C]> {
  return getFirestore()
    .collection(name)
    .withConverter(converter as FirestoreDataConverter<DocumentTypes[C]>);
}

/** Returns the sync fields of a document that the server creates. */
export function buildSyncFields(id: string, workspaceId: string) {
  return buildServerSyncFields(id, workspaceId, Date.now());
}

/** Returns `document` with `fields` applied and an `updated_at` that never regresses. */
export function reviseDocument<T extends SyncFields>(document: T, fields: Partial<T>): T {
  return { ...document, ...fields, updated_at: Math.max(Date.now(), document.updated_at + 1) };
}
