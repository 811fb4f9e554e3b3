import {
  countPendingDocuments,
  listRefusedRecords,
  setSyncFields,
} from '../../domain/sync/pendingRecords';
import { findUploadRestriction } from '../../domain/sync/refusals';
import { getAccessLevel, listForbiddenKeys, listSyncQueries } from '../../domain/sync/syncQueries';
import { retainCheckpoints } from './checkpoints';
import { persistSyncState } from './persistSyncState';
import { RetryTimer } from './RetryTimer';
import { stopExtraTimers } from './storeServerRecords';
import type { Replica, ReplicaState, SyncContext, SyncServices } from './syncContext';
import { createSyncStore } from './syncState';
import { WorkspaceMirror } from './WorkspaceMirror';
import { WriteQueue } from './WriteQueue';

/** Keeps one workspace on the device and in the cloud equal. */
export class SyncEngine {
  readonly syncStore = createSyncStore();
  private readonly context: SyncContext;
  private readonly writeQueue: WriteQueue;
  private readonly mirrorRetryTimer = new RetryTimer(() => this.restartMirror());
  /** Null unless the engine is running. */
  private mirror: WorkspaceMirror | null = null;
  private unsubscribeFunctions: (() => void)[] = [];
  private isStopped = false;

  constructor(
    private readonly services: SyncServices,
    private readonly replica: Replica,
  ) {
    this.context = { services, replica, syncStore: this.syncStore };
    this.writeQueue = new WriteQueue(this.context, () => this.canUpload());
  }

  /** Starts once the device's history is loaded: an unread pending edit could be overwritten. */
  async start(): Promise<void> {
    const { loadHistory, setHistoryDownloading } = this.replica.getState();
    this.isStopped = false;
    setHistoryDownloading(true);
    await loadHistory();
    if (this.isStopped || this.mirror) return;

    this.unsubscribeFunctions = [
      persistSyncState(this.context),
      this.replica.subscribe((state, previousState) =>
        this.handleReplicaChange(state, previousState),
      ),
      this.services.connectivity.subscribe(() => this.handleConnectivityChange()),
    ];
    this.resetCheckpointsAfterDataLoss();
    this.applyAccessLevel();
    stopExtraTimers(this.context);
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.mirrorRetryTimer.reset();
    this.mirror?.stop();
    this.mirror = null;
    this.writeQueue.cancel();
  }

  /** Retries the listeners and the queue without waiting for any backoff or timeout. */
  async retryNow(): Promise<void> {
    if (!this.mirror || !this.services.connectivity.isOnline()) return;
    this.syncStore.setState(({ isOffline }) => ({ isConnecting: !isOffline }));
    // Reconnecting fails a page that is being downloaded, which must not show as offline.
    if (this.mirror.isStarting()) this.mirror.stop();
    await this.services.database.reconnect();
    if (this.mirror?.isStarting() || this.mirror?.hasFailure()) {
      this.mirrorRetryTimer.reset();
      this.restartMirror();
    }
    this.writeQueue.cancel();
    this.writeQueue.requestFlush();
  }

  /** Returns the documents that have a `sync_error` to the queue, and flushes it. */
  retryRefusedWrites(): void {
    const { tables, putDocuments } = this.replica.getState();
    const records = listRefusedRecords(tables).map((record) =>
      setSyncFields(record, { sync_error: null }),
    );
    if (records.length > 0) void putDocuments(records);
    this.writeQueue.requestFlush();
  }

  dismissRevertedWrites(): void {
    this.syncStore.setState({ revertedRecords: [] });
  }

  dismissCappedEntry(entryId: string): void {
    this.syncStore.setState(({ cappedEntryIds }) => ({
      cappedEntryIds: cappedEntryIds.filter((id) => id !== entryId),
    }));
  }

  /** A write that races the registration of a listener may never be delivered to that listener. */
  private canUpload(): boolean {
    return (
      this.mirror?.isStarting() === false &&
      this.services.connectivity.isOnline() &&
      findUploadRestriction(this.replica.getState()) === null
    );
  }

  /** An unreadable partition is kept, so only a rise in their number calls for a new download. */
  private resetCheckpointsAfterDataLoss(): void {
    const { unreadablePartitionCount } = this.replica.getState();
    if (unreadablePartitionCount > this.syncStore.getState().unreadablePartitionCount)
      retainCheckpoints(this.syncStore, []);
    this.syncStore.setState({ unreadablePartitionCount });
  }

  /** Erases what the member may no longer read, and listens to what they may. */
  private applyAccessLevel(): void {
    const { member, tables, removeDocuments } = this.replica.getState();
    // An outstanding reply could bring back a document that is erased here.
    this.writeQueue.cancel();
    retainCheckpoints(this.syncStore, listSyncQueries(member));
    const forbiddenKeys = listForbiddenKeys(member, tables);
    if (forbiddenKeys.length > 0) void removeDocuments(forbiddenKeys);
    if (getAccessLevel(member) !== 'admin') {
      this.syncStore.setState(({ revertedRecords }) => ({
        revertedRecords: revertedRecords.filter(({ collection }) => collection !== 'rates'),
      }));
    }
    this.mirrorRetryTimer.reset();
    this.restartMirror();
  }

  private restartMirror(): void {
    this.mirror?.stop();
    this.mirror = new WorkspaceMirror(this.context, () => this.handleMirrorChange());
    this.mirror.start();
    // A retry counts as offline until the server answers.
    this.publishStatus(this.mirror, this.syncStore.getState().isOffline);
  }

  private handleReplicaChange(state: ReplicaState, previousState: ReplicaState): void {
    if (getAccessLevel(state.member) !== getAccessLevel(previousState.member))
      this.applyAccessLevel();
    if (state.workspace.plan !== previousState.workspace.plan) this.retryRefusedWrites();
    if (state.lastEdits !== previousState.lastEdits) this.writeQueue.requestFlush();
  }

  private handleConnectivityChange(): void {
    if (this.mirror) this.publishStatus(this.mirror, this.mirror.isDisconnected());
    void this.retryNow();
  }

  private handleMirrorChange(): void {
    const { mirror } = this;
    if (!mirror) return;
    this.publishStatus(mirror, mirror.isDisconnected());
    if (mirror.hasFailure()) this.mirrorRetryTimer.schedule();
    if (mirror.isStarting()) return;

    this.writeQueue.requestFlush();
    if (mirror.isDisconnected()) return;
    this.mirrorRetryTimer.reset();
    if (countPendingDocuments(this.replica.getState().tables) === 0)
      this.syncStore.setState({ lastSyncAt: Date.now() });
  }

  private publishStatus(mirror: WorkspaceMirror, isDisconnected: boolean): void {
    const isOffline = isDisconnected || !this.services.connectivity.isOnline();
    const isDownloadComplete = mirror.isDownloadComplete();
    this.syncStore.setState({
      isOffline,
      isConnecting: mirror.isStarting() && !isOffline,
      isDownloadComplete,
      download: mirror.getDownloadProgress(),
    });
    // Offline, screens show what the device has, under a warning, instead of waiting indefinitely.
    this.replica.getState().setHistoryDownloading(!isDownloadComplete && !isOffline);
  }
}
