import type { Change, ChangeResult } from '../../domain/changes/change';
import type { ChangeContext } from '../../domain/changes/changeContext';
import type { DocumentKey, DocumentRecord } from '../../domain/documents/collections';
import type { Services } from '../services';
import type { SyncStore } from './syncState';

export interface ReplicaState extends Omit<ChangeContext, 'now'> {
  lastEdits: readonly unknown[];
  unreadablePartitionCount: number;
  preferences: Readonly<Record<string, unknown>>;
  applyChanges(changes: readonly Change[]): ChangeResult;
  putDocuments(records: readonly DocumentRecord[]): Promise<boolean>;
  removeDocuments(keys: readonly DocumentKey[]): Promise<boolean>;
  flushStorage(): Promise<boolean>;
  setPreference<T>(preference: { key: string; defaultValue: T }, value: T): Promise<boolean>;
  loadHistory(): Promise<void>;
  setHistoryDownloading(isDownloading: boolean): void;
}

/** The device's copy of a workspace: the part of the app's store that sync uses. */
export interface Replica {
  getState(): ReplicaState;
  subscribe(listener: (state: ReplicaState, previousState: ReplicaState) => void): () => void;
}

export type SyncServices = Pick<Services, 'connectivity' | 'database' | 'callFunction'>;

/** What the parts of one sync engine share. */
export interface SyncContext {
  services: SyncServices;
  replica: Replica;
  syncStore: SyncStore;
}
