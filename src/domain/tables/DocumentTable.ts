import type { SyncFields } from '../documents/fields';
import { DocumentMap } from './DocumentMap';

/** One collection in memory, with an index of the documents that the server has not accepted. */
export class DocumentTable<T extends SyncFields> extends DocumentMap<T> {
  private readonly pendingDocuments = new Map<string, T>();
  private readonly refusedDocuments = new Map<string, T>();

  /** Returns a live view of the documents that wait for upload, tombstones included. */
  getPending(): ReadonlyMap<string, T> {
    return this.pendingDocuments;
  }

  /** Returns a live view of the documents that have a `sync_error`, tombstones included. */
  getRefused(): ReadonlyMap<string, T> {
    return this.refusedDocuments;
  }

  override put(document: T): void {
    super.put(document);
    this.removeFromSyncIndex(document.id);
    if (document.sync_error !== null) this.refusedDocuments.set(document.id, document);
    else if (document.synced_at === null) this.pendingDocuments.set(document.id, document);
  }

  override remove(id: string): void {
    super.remove(id);
    this.removeFromSyncIndex(id);
  }

  private removeFromSyncIndex(id: string): void {
    this.pendingDocuments.delete(id);
    this.refusedDocuments.delete(id);
  }
}
