import type { StoreApi } from 'zustand/vanilla';

import type { Change, ChangeResult, DocumentEdit, Refusal } from '../domain/changes/change';
import type { DocumentKey, DocumentRecord } from '../domain/documents/collections';
import type { Member } from '../domain/documents/member';
import type { Workspace } from '../domain/documents/workspace';
import type { DocumentTables } from '../domain/tables/documentTables';
import type { TimeRange } from '../domain/time/ranges';
import type { SessionUser } from '../services/authentication';
import type { Preference, PreferenceValues } from './preferences';

/** One user's data in one workspace. Switching workspace creates another store. */
export interface AppState {
  user: SessionUser;
  workspace: Workspace;
  member: Member;
  /**
   * Mutable, and changed only by the actions below. Select a table's results
   * (`state.tables.projects.list()`): selecting a table itself never causes a render.
   */
  tables: DocumentTables;
  /** Increases whenever any table changes. */
  revision: number;
  /** The result of the latest `applyChanges`, for subscribers that react to local edits. */
  lastEdits: readonly DocumentEdit[];
  /** False while history is read from the device, and during a first download from the cloud. */
  isHistoryLoaded: boolean;
  hasSaveFailure: boolean;
  unreadablePartitionCount: number;
  preferences: PreferenceValues;

  /** The one path for every edit: applies all of `changes` or none, and returns their inverse. */
  applyChanges(changes: readonly Change[]): ChangeResult;
  /** Returns the refusal that `applyChanges` would give, or null. */
  checkChanges(changes: readonly Change[]): Refusal | null;
  /** Stores documents from the server unchanged. Resolves to whether they were saved. */
  putDocuments(records: readonly DocumentRecord[]): Promise<boolean>;
  /** Erases documents from this device only. Call it after history is loaded. */
  removeDocuments(keys: readonly DocumentKey[]): Promise<boolean>;
  /** Finishes or retries all storage writes. Resolves to whether everything is saved. */
  flushStorage(): Promise<boolean>;
  isRangeLoaded(range: TimeRange): boolean;
  loadRange(range: TimeRange): Promise<void>;
  loadHistory(): Promise<void>;
  setHistoryDownloading(isDownloading: boolean): void;
  setPreference<T>(preference: Preference<T>, value: T): Promise<boolean>;
}

export type AppStore = StoreApi<AppState>;
