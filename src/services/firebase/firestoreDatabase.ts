import { FirebaseError } from 'firebase/app';
import {
  Timestamp,
  collection,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  where,
  type DocumentData,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { CollectionName, DocumentRecord } from '../../domain/documents/collections';
import type { SyncFields } from '../../domain/documents/fields';
import { setSyncFields } from '../../domain/sync/pendingRecords';
import type { SyncQuery } from '../../domain/sync/syncQueries';
import type {
  PagePosition,
  RemoteDatabase,
  RemoteObserver,
  RemoteResult,
} from '../sync/remoteDatabase';
import { raceWithTimeout } from '../timeout';

/** Long enough for a full page or batch on a slow mobile connection. */
const DATABASE_TIMEOUT_MS = 60_000;

/** Without metadata changes, a listener gives no sign of losing or regaining the server. */
const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** The write queue has its own backoff. */
const TRANSACTION_OPTIONS = { maxAttempts: 1 };

/** With the `u` flag, the halves of a valid pair do not match. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

function decodeRecord<C extends CollectionName>(
  name: C,
  snapshot: QueryDocumentSnapshot,
): DocumentRecord<C> {
  const fields = snapshot.data();
  const document = { ...fields, synced_at: fields.synced_at.toMillis(), sync_error: null };
  return { collection: name, document } as DocumentRecord<C>;
}

/** Firestore stores UTF-8, which cannot encode half of an emoji. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(LONE_SURROGATE_PATTERN, '\uFFFD') : value;
}

export function encodeDocument(document: SyncFields): DocumentData {
  const { sync_error: _syncError, ...fields } = document;
  // JSON also turns -0 into 0. The SDK sends -0 as a double, which fails a rule's `is int`.
  const encodedFields = JSON.parse(JSON.stringify(fields, replaceLoneSurrogates));
  return { ...encodedFields, synced_at: serverTimestamp() };
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof FirebaseError && ['permission-denied', 'invalid-argument'].includes(error.code)
  );
}

function sendRequest<Data>(request: () => Promise<Data>): Promise<RemoteResult<Data>> {
  const result = request().then<RemoteResult<Data>, RemoteResult<Data>>(
    (data) => ({ status: 'ok', data }),
    (error) => ({ status: isRefusal(error) ? 'refused' : 'unavailable' }),
  );
  return raceWithTimeout(result, { status: 'unavailable' }, DATABASE_TIMEOUT_MS);
}

/** Each shape of query built here needs an entry in `firestore.indexes.json`. */
function buildQuery(firestore: Firestore, syncQuery: SyncQuery, after: PagePosition | null): Query {
  return query(
    collection(firestore, syncQuery.collection),
    where('workspace_id', '==', syncQuery.workspaceId),
    ...(syncQuery.userId === null ? [] : [where('user_id', '==', syncQuery.userId)]),
    orderBy('synced_at', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(Timestamp.fromMillis(after.syncedAt), after.id)] : []),
  );
}

function watchChanges(name: CollectionName, source: Query, observer: RemoteObserver): () => void {
  // A snapshot from the SDK's cache can be partial, so its changes wait for the server's.
  const changedSnapshots = new Map<string, QueryDocumentSnapshot>();
  return onSnapshot(source, LISTENER_OPTIONS, {
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') changedSnapshots.delete(change.doc.id);
        else changedSnapshots.set(change.doc.id, change.doc);
      }
      if (snapshot.metadata.fromCache) return observer.onStale?.();
      const records = [...changedSnapshots.values()].map((changed) => decodeRecord(name, changed));
      changedSnapshots.clear();
      observer.onSnapshot(records);
    },
    error: observer.onError,
  });
}

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  const getReference = (record: DocumentRecord) =>
    doc(firestore, record.collection, record.document.id);

  return {
    watchDocument: (key, observer) =>
      onSnapshot(doc(firestore, key.collection, key.id), LISTENER_OPTIONS, {
        next(snapshot) {
          if (snapshot.metadata.fromCache) observer.onStale?.();
          else
            observer.onSnapshot(snapshot.exists() ? [decodeRecord(key.collection, snapshot)] : []);
        },
        error: observer.onError,
      }),

    watchQuery(syncQuery, minSyncedAt, observer) {
      const isRecent = where('synced_at', '>=', Timestamp.fromMillis(minSyncedAt));
      const source = query(buildQuery(firestore, syncQuery, null), isRecent);
      return watchChanges(syncQuery.collection, source, observer);
    },

    // `getDocFromServer` answers with an active listener's last snapshot, without a request.
    readDocument: (key) =>
      sendRequest(async () => {
        const snapshot = await runTransaction(
          firestore,
          (transaction) => transaction.get(doc(firestore, key.collection, key.id)),
          TRANSACTION_OPTIONS,
        );
        return snapshot.exists() ? decodeRecord(key.collection, snapshot) : undefined;
      }),

    readPage: (syncQuery, after, pageSize) =>
      sendRequest(async () => {
        const page = query(buildQuery(firestore, syncQuery, after), limit(pageSize));
        const { docs } = await getDocsFromServer(page);
        return docs.map((snapshot) => decodeRecord(syncQuery.collection, snapshot));
      }),

    countDocuments: (syncQuery, after) =>
      sendRequest(async () => {
        const snapshot = await getCountFromServer(buildQuery(firestore, syncQuery, after));
        return snapshot.data().count;
      }),

    // Unlike `setDoc`, a transaction fails offline instead of overwriting newer data later.
    writeDocuments: (records, merge) =>
      sendRequest(() =>
        runTransaction(
          firestore,
          async (transaction) => {
            const snapshots = await Promise.all(
              records.map((record) => transaction.get(getReference(record))),
            );
            return records.map((record, index) => {
              const snapshot = snapshots[index];
              const stored = snapshot?.exists() ? decodeRecord(record.collection, snapshot) : null;
              const merged = stored ? merge(stored, record) : record;
              if (merged === stored) return stored;
              transaction.set(getReference(merged), encodeDocument(merged.document));
              // The reply to a commit does not expose the server's timestamp.
              return setSyncFields(merged, { synced_at: Date.now() });
            });
          },
          TRANSACTION_OPTIONS,
        ),
      ),

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
