import type { DocumentTypes, WritableCollection } from '../documents/collections';
import type { DocumentEdit } from './change';

/** Returns `documents` together with the edits of `collection`, without tombstones. */
export function listAfterEdits<C extends WritableCollection>(
  collection: C,
  documents: readonly DocumentTypes[C][],
  edits: readonly DocumentEdit[],
): DocumentTypes[C][] {
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const edit of edits) {
    if (edit.collection === collection)
      documentsById.set(edit.after.id, edit.after as DocumentTypes[C]);
  }
  return [...documentsById.values()].filter((document) => document.deleted_at === null);
}
