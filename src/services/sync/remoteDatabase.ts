import type { DocumentKey, DocumentRecord } from '../../domain/documents/collections';
import type { WritableRecord } from '../../domain/sync/pendingRecords';
import type { SyncQuery } from '../../domain/sync/syncQueries';

/** `refused` means that repeating the request cannot help. */
export type RemoteResult<Data> =
  { status: 'ok'; data: Data } | { status: 'refused' } | { status: 'unavailable' };

export interface RemoteObserver {
  /** The listener is up to date with the server, and `records` changed since the last call. */
  onSnapshot(records: DocumentRecord[]): void;
  /** The listener is not up to date. It recovers by itself, and then calls `onSnapshot`. */
  onStale?(): void;
  /** The listener has ended. */
  onError(): void;
}

/** A position in a query's results, which are in descending order of `synced_at`, then `id`. */
export interface PagePosition {
  syncedAt: number;
  id: string;
}

/** The cloud database. No method rejects: a failure is a result. */
export interface RemoteDatabase {
  /** Returns an unsubscribe function. */
  watchDocument(key: DocumentKey, observer: RemoteObserver): () => void;
  /** Watches the documents whose `synced_at` is at least `minSyncedAt`. Returns an unsubscribe function. */
  watchQuery(query: SyncQuery, minSyncedAt: number, observer: RemoteObserver): () => void;
  /** Reads from the server, also while a listener of `key` is behind it. */
  readDocument(key: DocumentKey): Promise<RemoteResult<DocumentRecord | undefined>>;
  readPage(
    query: SyncQuery,
    after: PagePosition | null,
    pageSize: number,
  ): Promise<RemoteResult<DocumentRecord[]>>;
  countDocuments(query: SyncQuery, after: PagePosition | null): Promise<RemoteResult<number>>;
  /**
   * Writes `records` atomically, and returns their stored versions afterwards. Where a document
   * exists, the result of `merge` is written instead, unless that is `stored` itself.
   */
  writeDocuments(
    records: readonly WritableRecord[],
    merge: (stored: WritableRecord, incoming: WritableRecord) => WritableRecord,
  ): Promise<RemoteResult<WritableRecord[]>>;
  /** Reconnects the listeners now, without waiting for their backoff. */
  reconnect(): Promise<void>;
}
