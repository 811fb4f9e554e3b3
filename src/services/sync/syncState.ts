import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { WritableRecord } from '../../domain/sync/pendingRecords';
import { createSerialQueue } from '../serialQueue';
import { getUserKeyPrefix, type KeyValueStorage } from '../storage/keyValueStorage';
import { readVersionedValue, writeVersionedValue } from '../storage/versionedValue';
import type { PagePosition } from './remoteDatabase';

/** How much of one query's results the device has stored. */
export interface Checkpoint {
  /** The highest `synced_at` received. */
  cursor: number;
  /** Where the first download continues, or null when it is complete. */
  nextPage: PagePosition | null;
}

export interface TransferProgress {
  doneCount: number;
  totalCount: number;
}

/** The part of the state that outlives a restart. */
interface StoredSyncState {
  /** By query key. */
  checkpoints: Readonly<Record<string, Checkpoint>>;
  /** The store's `unreadablePartitionCount` at the last launch. */
  unreadablePartitionCount: number;
  lastSyncAt: number | null;
  /** Refused edits that the server's version has replaced, each with its `sync_error`. */
  revertedRecords: readonly WritableRecord[];
  /** Timers that sync stopped at the maximum duration, until the user has been told. */
  cappedEntryIds: readonly string[];
}

export interface SyncState extends StoredSyncState {
  /** The device has no network, the server cannot be reached, or a listener has failed. */
  isOffline: boolean;
  isDownloadComplete: boolean;
  /** Null unless a first download of more than one page is under way. */
  download: TransferProgress | null;
  /** Null unless the queue is being flushed. */
  upload: TransferProgress | null;
  hasUploadFailure: boolean;
  lastRefusedRecord: WritableRecord | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    checkpoints: {},
    unreadablePartitionCount: 0,
    lastSyncAt: null,
    revertedRecords: [],
    cappedEntryIds: [],
    isOffline: false,
    isDownloadComplete: false,
    download: null,
    upload: null,
    hasUploadFailure: false,
    lastRefusedRecord: null,
  }));
}

function pickStoredState(state: SyncState): StoredSyncState {
  const { checkpoints, unreadablePartitionCount, lastSyncAt, revertedRecords, cappedEntryIds } =
    state;
  return { checkpoints, unreadablePartitionCount, lastSyncAt, revertedRecords, cappedEntryIds };
}

/** Loads the stored part of `syncStore`, and from then on saves each change to it. */
export async function persistSyncStore(
  syncStore: SyncStore,
  storage: KeyValueStorage,
  member: { user_id: string; workspace_id: string },
): Promise<void> {
  const key = `${getUserKeyPrefix(member.user_id)}sync/${member.workspace_id}`;
  const enqueue = createSerialQueue();

  // A failed read or write leaves older checkpoints or none, which only repeats a download.
  const storedState = await readVersionedValue(storage, key).catch(() => null);
  syncStore.setState({ ...(storedState as StoredSyncState | null) });
  syncStore.subscribe((state, previousState) => {
    const value = pickStoredState(state);
    if (!shallow(value, pickStoredState(previousState)))
      enqueue(() => writeVersionedValue(storage, key, value)).catch(() => undefined);
  });
}
