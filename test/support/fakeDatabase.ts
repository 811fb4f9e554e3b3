import {
  getDocumentPath,
  type DocumentKey,
  type DocumentRecord,
} from '../../src/domain/documents/collections';
import { setSyncFields, type WritableRecord } from '../../src/domain/sync/pendingRecords';
import type { SyncQuery } from '../../src/domain/sync/syncQueries';
import type {
  PagePosition,
  RemoteDatabase,
  RemoteObserver,
  RemoteResult,
} from '../../src/services/sync/remoteDatabase';
import { listRecords, type DocumentLists } from './documents';

interface FakeListener {
  isMatch(record: DocumentRecord): boolean;
  observer: RemoteObserver;
  deliveredRecords: WeakSet<DocumentRecord>;
  isCurrent: boolean;
}

function matchesQuery({ collection, document }: DocumentRecord, query: SyncQuery): boolean {
  return (
    collection === query.collection &&
    document.workspace_id === query.workspaceId &&
    (query.userId === null || ('user_id' in document && document.user_id === query.userId))
  );
}

function getPosition({ document }: DocumentRecord): PagePosition {
  return { syncedAt: document.synced_at ?? 0, id: document.id };
}

function comparePositions(first: PagePosition, second: PagePosition): number {
  return second.syncedAt - first.syncedAt || second.id.localeCompare(first.id);
}

/** The documents in the cloud, which the databases of several devices can share. */
export class FakeServer {
  readonly records = new Map<string, DocumentRecord>();
  readonly changeListeners = new Set<() => void>();
  getTime = () => Date.now();
  /** Stands in for the security rules. */
  shouldRefuseWrite: (record: WritableRecord) => boolean = () => false;

  getRecord({ collection, id }: DocumentKey): DocumentRecord | undefined {
    return this.records.get(getDocumentPath(collection, id));
  }

  listDocuments(collection: DocumentKey['collection']) {
    return [...this.records.values()]
      .filter((record) => record.collection === collection)
      .map((record) => record.document);
  }

  runQuery(query: SyncQuery, after: PagePosition | null): DocumentRecord[] {
    return [...this.records.values()]
      .filter((record) => matchesQuery(record, query))
      .filter((record) => !after || comparePositions(getPosition(record), after) > 0)
      .sort((first, second) => comparePositions(getPosition(first), getPosition(second)));
  }

  commit(records: readonly DocumentRecord[]): void {
    for (const record of records) {
      const path = getDocumentPath(record.collection, record.document.id);
      this.records.set(
        path,
        setSyncFields(record, { synced_at: this.getTime(), sync_error: null }),
      );
    }
    this.changeListeners.forEach((listener) => listener());
  }
}

/** One device's connection to a `FakeServer`. By default it is online and accepts every write. */
class FakeDatabase implements RemoteDatabase {
  /** Everything that queries and listeners have returned. */
  readonly readRecords: DocumentRecord[] = [];
  /** Awaited before a request reaches the server, and before its reply returns. False loses it. */
  transmit: (direction: 'request' | 'reply') => boolean | Promise<boolean> = () => true;
  private readonly listeners = new Set<FakeListener>();
  private isReachable = true;
  private areSnapshotsPaused = false;

  constructor(readonly server: FakeServer) {
    server.changeListeners.add(() => this.deliverSnapshots());
  }

  /** Makes a server-side change. Listeners receive it synchronously, so wrap the call in `act`. */
  pushDocuments(documents: DocumentLists): void {
    this.server.commit(listRecords(documents));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (isReachable) return this.deliverSnapshots();
    for (const listener of this.listeners) {
      listener.isCurrent = false;
      listener.observer.onStale?.();
    }
  }

  /** Makes the listeners lag behind the server without reporting it. */
  setSnapshotsPaused(arePaused: boolean): void {
    this.areSnapshotsPaused = arePaused;
    this.deliverSnapshots();
  }

  delayReplies(delayMs: number): void {
    this.transmit = (direction) =>
      direction === 'request' || new Promise((resolve) => setTimeout(() => resolve(true), delayMs));
  }

  failListeners(): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach(({ observer }) => observer.onError());
  }

  watchDocument(key: DocumentKey, observer: RemoteObserver) {
    return this.addListener((record) => record === this.server.getRecord(key), observer);
  }

  watchQuery(query: SyncQuery, minSyncedAt: number, observer: RemoteObserver) {
    return this.addListener(
      (record) => matchesQuery(record, query) && getPosition(record).syncedAt >= minSyncedAt,
      observer,
    );
  }

  readDocument(key: DocumentKey) {
    return this.sendRequest(() => ({ status: 'ok', data: this.server.getRecord(key) }));
  }

  readPage(query: SyncQuery, after: PagePosition | null, pageSize: number) {
    return this.sendRequest(() => {
      const page = this.server.runQuery(query, after).slice(0, pageSize);
      this.readRecords.push(...page);
      return { status: 'ok', data: page };
    });
  }

  countDocuments(query: SyncQuery, after: PagePosition | null) {
    return this.sendRequest(() => ({
      status: 'ok',
      data: this.server.runQuery(query, after).length,
    }));
  }

  writeDocuments(...[records, merge]: Parameters<RemoteDatabase['writeDocuments']>) {
    const getStored = ({ collection, document }: WritableRecord) =>
      this.server.getRecord({ collection, id: document.id }) as WritableRecord;

    return this.sendRequest<WritableRecord[]>(() => {
      const writes = records
        .map((record) => (getStored(record) ? merge(getStored(record), record) : record))
        .filter((record) => record !== getStored(record));
      if (writes.some(this.server.shouldRefuseWrite)) return { status: 'refused' };
      this.server.commit(writes);
      return { status: 'ok', data: records.map(getStored) };
    });
  }

  async reconnect() {
    const { isReachable } = this;
    this.setReachable(false);
    this.setReachable(isReachable);
  }

  private async sendRequest<Data>(handle: () => RemoteResult<Data>): Promise<RemoteResult<Data>> {
    if (!(await this.transmit('request')) || !this.isReachable) return { status: 'unavailable' };
    const result = handle();
    return (await this.transmit('reply')) ? result : { status: 'unavailable' };
  }

  private addListener(isMatch: FakeListener['isMatch'], observer: RemoteObserver): () => void {
    const listener = { isMatch, observer, deliveredRecords: new WeakSet(), isCurrent: false };
    this.listeners.add(listener);
    void Promise.resolve().then(() => this.deliverSnapshot(listener));
    return () => this.listeners.delete(listener);
  }

  private deliverSnapshots(): void {
    [...this.listeners].forEach((listener) => this.deliverSnapshot(listener));
  }

  private deliverSnapshot(listener: FakeListener): void {
    if (!this.isReachable || this.areSnapshotsPaused || !this.listeners.has(listener)) return;
    const records = [...this.server.records.values()].filter(
      (record) => listener.isMatch(record) && !listener.deliveredRecords.has(record),
    );
    if (listener.isCurrent && records.length === 0) return;
    listener.isCurrent = true;
    records.forEach((record) => listener.deliveredRecords.add(record));
    this.readRecords.push(...records);
    listener.observer.onSnapshot(records);
  }
}

export function createFakeDatabase(server = new FakeServer()) {
  return new FakeDatabase(server);
}
