import {
  getDocumentPath,
  type DocumentKey,
  type DocumentRecord,
} from '../../domain/documents/collections';
import type { SyncFields } from '../../domain/documents/fields';
import { MAX_ENTRY_DURATION_MS } from '../../domain/documents/limits';
import { getOrCreate } from '../../domain/maps/getOrCreate';
import { resolveConflict } from '../../domain/sync/resolveConflict';
import type { TimeRange } from '../../domain/time/ranges';
import { getUtcWeekIndex } from '../../domain/time/utcWeeks';
import { createSerialQueue } from '../serialQueue';
import type { KeyValueStorage } from './keyValueStorage';
import {
  getOverflowName,
  getPartitionCollection,
  getPartitionName,
  getPartitionWeekIndex,
} from './partitionNames';
import { readVersionedValue, writeVersionedValue } from './versionedValue';

/** How many partitions a history load reads before it yields to writes and renders. */
const HISTORY_BATCH_SIZE = 25;

export interface RepositoryListener {
  onLoad(records: DocumentRecord[]): void;
  onUnreadablePartition(): void;
  onWriteResult(isSaved: boolean): void;
}

type Partition = Map<string, SyncFields>;

function isDocumentList(data: unknown): data is SyncFields[] {
  return (
    Array.isArray(data) &&
    data.every((item) => typeof item?.id === 'string' && typeof item.updated_at === 'number')
  );
}

function isLaterCopy(copy: SyncFields, other: SyncFields): boolean {
  return copy.updated_at === other.updated_at
    ? resolveConflict(other, copy) === copy
    : copy.updated_at > other.updated_at;
}

/**
 * One workspace's documents in device storage. A partition is never written before it is read, an
 * unreadable one is never overwritten, and a document that changes partition is written to the new
 * one before it leaves the old one.
 */
export class DocumentRepository {
  private readonly enqueue = createSerialQueue();
  /** Stored partitions that are not read yet, with their week index. */
  private readonly unreadPartitions = new Map<string, number | null>();
  private readonly unreadableNames = new Set<string>();
  private readonly partitions = new Map<string, Partition>();
  private readonly dirtyNames = new Set<string>();
  /** The partition that holds the current copy of each document, by document path. */
  private readonly locations = new Map<string, string>();
  /** Documents that are not assigned to a partition yet, by document path. */
  private readonly unassignedRecords = new Map<string, DocumentRecord>();
  private staleCopies: { partitionName: string; id: string }[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly listener: RepositoryListener,
  ) {}

  /** Loads the weeks of `initialRange` and every partition that is not tied to a week. */
  async open(initialRange: TimeRange): Promise<void> {
    for (const key of await this.storage.getAllKeys()) {
      if (!key.startsWith(this.keyPrefix)) continue;
      const name = key.slice(this.keyPrefix.length);
      this.unreadPartitions.set(name, getPartitionWeekIndex(name));
    }
    await this.loadRange(initialRange);
  }

  isRangeLoaded(range: TimeRange): boolean {
    return this.listUnreadNames(range).length === 0;
  }

  loadRange(range: TimeRange): Promise<void> {
    return this.enqueue(() => this.readPartitions(this.listUnreadNames(range)));
  }

  /** Loads all remaining partitions, newest first. */
  async loadHistory(): Promise<void> {
    const names = [...this.unreadPartitions]
      .sort(([, firstWeek], [, secondWeek]) => (secondWeek ?? 0) - (firstWeek ?? 0))
      .map(([name]) => name);
    for (let index = 0; index < names.length; index += HISTORY_BATCH_SIZE) {
      await this.enqueue(() => this.readPartitions(names.slice(index, index + HISTORY_BATCH_SIZE)));
    }
  }

  save(records: readonly DocumentRecord[]): Promise<boolean> {
    for (const record of records) {
      this.unassignedRecords.set(getDocumentPath(record.collection, record.document.id), record);
    }
    return this.flush();
  }

  /** Erases loaded documents without leaving a tombstone. */
  remove(keys: readonly DocumentKey[]): Promise<boolean> {
    for (const { collection, id } of keys) {
      const path = getDocumentPath(collection, id);
      const partitionName = this.locations.get(path);
      if (partitionName) this.staleCopies.push({ partitionName, id });
      this.locations.delete(path);
      this.unassignedRecords.delete(path);
    }
    return this.flush();
  }

  /** Writes everything unsaved, earlier failures included. Resolves to whether that succeeded. */
  flush(): Promise<boolean> {
    return this.enqueue(async () => {
      await this.assignPartitions();
      let isSaved = await this.writeDirtyPartitions();
      if (isSaved) {
        this.dropStaleCopies();
        isSaved = await this.writeDirtyPartitions();
      }
      this.listener.onWriteResult(isSaved);
      return isSaved;
    });
  }

  private listUnreadNames(range: TimeRange): string[] {
    const firstWeek = getUtcWeekIndex(range.start - MAX_ENTRY_DURATION_MS);
    const lastWeek = getUtcWeekIndex(range.end);
    return [...this.unreadPartitions]
      .filter(([, week]) => week === null || (week >= firstWeek && week <= lastWeek))
      .map(([name]) => name);
  }

  private async readPartitions(names: readonly string[]): Promise<void> {
    const unreadNames = names.filter((name) => this.unreadPartitions.has(name));
    if (unreadNames.length === 0) return;
    const results = await Promise.allSettled(
      unreadNames.map((name) => readVersionedValue(this.storage, this.keyPrefix + name)),
    );

    const records = unreadNames.flatMap((name, index) => {
      const result = results[index];
      this.unreadPartitions.delete(name);
      if (result?.status === 'fulfilled' && isDocumentList(result.value))
        return this.addPartition(name, result.value);
      this.unreadableNames.add(name);
      this.listener.onUnreadablePartition();
      return [];
    });
    this.listener.onLoad(records);
  }

  /** Registers a partition that was read, and returns its documents that have no later copy. */
  private addPartition(name: string, documents: readonly SyncFields[]): DocumentRecord[] {
    const collection = getPartitionCollection(name);
    const partition = this.getPartition(name);
    const records: DocumentRecord[] = [];
    for (const document of documents) {
      const path = getDocumentPath(collection, document.id);
      const otherName = this.locations.get(path);
      const otherCopy = otherName ? this.getPartition(otherName).get(document.id) : undefined;
      partition.set(document.id, document);
      if (otherCopy && !isLaterCopy(document, otherCopy)) {
        this.staleCopies.push({ partitionName: name, id: document.id });
        continue;
      }
      this.setLocation(path, document.id, name);
      if (!this.unassignedRecords.has(path))
        records.push({ collection, document } as DocumentRecord);
    }
    return records;
  }

  private async assignPartitions(): Promise<void> {
    for (const [path, record] of this.unassignedRecords) {
      let name = getPartitionName(record);
      while (this.unreadPartitions.has(name) || this.unreadableNames.has(name)) {
        await this.readPartitions([name]);
        if (this.unreadableNames.has(name)) name = getOverflowName(name);
      }
      // A save or removal during the read has replaced `record` and queued its own flush.
      if (this.unassignedRecords.get(path) !== record) continue;
      this.unassignedRecords.delete(path);
      this.getPartition(name).set(record.document.id, record.document);
      this.setLocation(path, record.document.id, name);
      this.dirtyNames.add(name);
    }
  }

  private setLocation(path: string, id: string, name: string): void {
    const previousName = this.locations.get(path);
    if (previousName && previousName !== name)
      this.staleCopies.push({ partitionName: previousName, id });
    this.locations.set(path, name);
  }

  private dropStaleCopies(): void {
    for (const { partitionName, id } of this.staleCopies) {
      const path = getDocumentPath(getPartitionCollection(partitionName), id);
      if (this.locations.get(path) === partitionName) continue;
      this.getPartition(partitionName).delete(id);
      this.dirtyNames.add(partitionName);
    }
    this.staleCopies = [];
  }

  private async writeDirtyPartitions(): Promise<boolean> {
    await Promise.allSettled(
      [...this.dirtyNames].map(async (name) => {
        await writeVersionedValue(this.storage, this.keyPrefix + name, [
          ...this.getPartition(name).values(),
        ]);
        this.dirtyNames.delete(name);
      }),
    );
    return this.dirtyNames.size === 0;
  }

  private getPartition(name: string): Partition {
    return getOrCreate(this.partitions, name, () => new Map());
  }
}
