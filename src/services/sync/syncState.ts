import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WritableRecord } from '../../domain/sync/pendingRecords';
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
export interface StoredSyncState {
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
  /** True after a launch or reconnect, until other devices' changes arrive or `isOffline` is set. */
  isConnecting: boolean;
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
    isConnecting: true,
    isDownloadComplete: false,
    download: null,
    upload: null,
    hasUploadFailure: false,
    lastRefusedRecord: null,
  }));
}
