import { createStore } from 'zustand/vanilla';

import { invertEdits } from '../domain/changes/invertEdits';
import { prepareChanges } from '../domain/changes/prepareChanges';
import type { DocumentRecord } from '../domain/documents/collections';
import { getMemberId, type Member } from '../domain/documents/member';
import type { Workspace } from '../domain/documents/workspace';
import { createDocumentTables, putRecord } from '../domain/tables/documentTables';
import { MS_PER_DAY } from '../domain/time/units';
import type { SessionUser } from '../services/authentication';
import type { Services } from '../services/services';
import { DocumentRepository } from '../services/storage/DocumentRepository';
import { getWorkspaceKeyPrefix } from '../services/storage/keyValueStorage';
import { createPreferenceStorage } from '../services/storage/preferenceStorage';
import type { AppState, AppStore } from './appState';

/** Launch loads this much on both sides of now: the current week under any week start. */
const LAUNCH_MARGIN_MS = 8 * MS_PER_DAY;

export interface AppStoreOptions {
  user: SessionUser;
  workspaceId: string;
  /** Supplies the workspace when this device has not stored it yet. */
  fetchMembership(): Promise<{ workspace: Workspace; member: Member }>;
}

/** Opens a workspace with its current weeks loaded; `loadHistory` loads the rest. */
export async function createAppStore(
  { storage }: Pick<Services, 'storage'>,
  { user, workspaceId, fetchMembership }: AppStoreOptions,
): Promise<AppStore> {
  const memberId = getMemberId(workspaceId, user.id);
  const tables = createDocumentTables();
  const preferenceStorage = createPreferenceStorage(storage, user.id);
  let unreadablePartitionCount = 0;
  let isHistoryRead = false;
  let isHistoryDownloading = false;
  // Null until the launch partitions are loaded.
  let store: AppStore | null = null;

  function publishTables(otherState: Partial<AppState> = {}): void {
    store?.setState((state) => ({
      revision: state.revision + 1,
      workspace: tables.workspaces.get(workspaceId) ?? state.workspace,
      member: tables.members.get(memberId) ?? state.member,
      unreadablePartitionCount,
      ...otherState,
    }));
  }

  function publishHistoryStatus(): void {
    const isHistoryLoaded = isHistoryRead && !isHistoryDownloading;
    if (store?.getState().isHistoryLoaded !== isHistoryLoaded) store?.setState({ isHistoryLoaded });
  }

  const repository = new DocumentRepository(storage, getWorkspaceKeyPrefix(user.id, workspaceId), {
    onLoad(records) {
      records.forEach((record) => putRecord(tables, record));
      publishTables();
    },
    onUnreadablePartition() {
      unreadablePartitionCount += 1;
    },
    onWriteResult(isSaved) {
      if (store?.getState().hasSaveFailure === isSaved)
        store.setState({ hasSaveFailure: !isSaved });
    },
  });

  function saveRecords(
    records: readonly DocumentRecord[],
    otherState?: Partial<AppState>,
  ): Promise<boolean> {
    records.forEach((record) => putRecord(tables, record));
    // Queued before subscribers run, since a subscriber may save a later version.
    const saveResult = repository.save(records);
    publishTables(otherState);
    return saveResult;
  }

  async function loadMembership(): Promise<{ workspace: Workspace; member: Member }> {
    const workspace = tables.workspaces.get(workspaceId);
    const member = tables.members.get(memberId);
    if (workspace && member) return { workspace, member };

    const membership = await fetchMembership();
    void saveRecords([
      { collection: 'workspaces', document: membership.workspace },
      { collection: 'members', document: membership.member },
    ]);
    return membership;
  }

  const launchRange = { start: Date.now() - LAUNCH_MARGIN_MS, end: Date.now() + LAUNCH_MARGIN_MS };
  const [preferences] = await Promise.all([preferenceStorage.read(), repository.open(launchRange)]);
  const { workspace, member } = await loadMembership();

  store = createStore<AppState>()((set, get) => ({
    user,
    workspace,
    member,
    tables,
    revision: 0,
    lastEdits: [],
    isHistoryLoaded: false,
    hasSaveFailure: false,
    unreadablePartitionCount,
    preferences,

    applyChanges(changes) {
      const result = prepareChanges(changes, { ...get(), now: Date.now() });
      if (result.status !== 'ok') return result;
      const records = result.edits.map(
        ({ collection, after }) => ({ collection, document: after }) as DocumentRecord,
      );
      if (records.length > 0) void saveRecords(records, { lastEdits: result.edits });
      return { status: 'applied', inverse: invertEdits(result.edits) };
    },
    checkChanges(changes) {
      const result = prepareChanges(changes, { ...get(), now: Date.now() });
      return result.status === 'ok' ? null : result;
    },
    putDocuments: (records) => saveRecords(records),
    removeDocuments(keys) {
      keys.forEach(({ collection, id }) => tables[collection].remove(id));
      const removeResult = repository.remove(keys);
      publishTables();
      return removeResult;
    },
    flushStorage: () => repository.flush(),
    isRangeLoaded: (range) => repository.isRangeLoaded(range),
    loadRange: (range) => repository.loadRange(range),
    async loadHistory() {
      await repository.loadHistory();
      isHistoryRead = true;
      publishHistoryStatus();
    },
    setHistoryDownloading(isDownloading) {
      isHistoryDownloading = isDownloading;
      publishHistoryStatus();
    },
    setPreference(preference, value) {
      set({ preferences: { ...get().preferences, [preference.key]: value } });
      return preferenceStorage.write(get().preferences);
    },
  }));
  return store;
}
