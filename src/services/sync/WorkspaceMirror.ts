import type { DocumentKey } from '../../domain/documents/collections';
import { listSyncQueries } from '../../domain/sync/syncQueries';
import { QueryMirror } from './QueryMirror';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './syncContext';
import type { TransferProgress } from './syncState';

/** Every reconnect makes the listeners stale for a moment, which must not show as offline. */
const STALE_TIMEOUT_MS = 4000;

/**
 * All listeners for one access level. Another instance replaces it after a failure or a change of
 * that level. `onChange` is called whenever the result of a getter may have changed.
 */
export class WorkspaceMirror {
  private readonly queryMirrors: QueryMirror[];
  private unsubscribeFunctions: (() => void)[] = [];
  private staleTimer: ReturnType<typeof setTimeout> | undefined;
  private isStale = false;
  private hasDocumentFailure = false;

  constructor(
    private readonly context: SyncContext,
    private readonly onChange: () => void,
  ) {
    this.queryMirrors = listSyncQueries(context.replica.getState().member).map(
      (query) => new QueryMirror(context, query, onChange),
    );
  }

  start(): void {
    const { member } = this.context.replica.getState();
    const keys: DocumentKey[] = [{ collection: 'members', id: member.id }];
    if (member.status === 'active')
      keys.push({ collection: 'workspaces', id: member.workspace_id });
    this.unsubscribeFunctions = keys.map((key) => this.watchDocument(key));
    this.queryMirrors.forEach((mirror) => void mirror.start());
  }

  stop(): void {
    clearTimeout(this.staleTimer);
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.queryMirrors.forEach((mirror) => mirror.stop());
  }

  /** Returns whether a query has had neither its first snapshot nor a failure yet. */
  isStarting(): boolean {
    return this.queryMirrors.some((mirror) => mirror.status === 'starting');
  }

  hasFailure(): boolean {
    return this.hasDocumentFailure || this.queryMirrors.some(({ status }) => status === 'failed');
  }

  isDisconnected(): boolean {
    return this.isStale || this.hasFailure();
  }

  isDownloadComplete(): boolean {
    return this.queryMirrors.every((mirror) => mirror.isDownloadComplete());
  }

  getDownloadProgress(): TransferProgress | null {
    const parts = this.queryMirrors.flatMap((mirror) => mirror.progress ?? []);
    if (parts.length === 0 || this.isDownloadComplete()) return null;
    return {
      doneCount: parts.reduce((count, part) => count + part.doneCount, 0),
      totalCount: parts.reduce((count, part) => count + part.totalCount, 0),
    };
  }

  private watchDocument(key: DocumentKey): () => void {
    return this.context.services.database.watchDocument(key, {
      onSnapshot: (records) => {
        clearTimeout(this.staleTimer);
        this.staleTimer = undefined;
        this.isStale = false;
        void storeServerRecords(this.context, records);
        this.onChange();
      },
      onStale: () => {
        this.staleTimer ??= setTimeout(() => {
          this.isStale = true;
          this.onChange();
        }, STALE_TIMEOUT_MS);
      },
      onError: () => {
        this.hasDocumentFailure = true;
        this.onChange();
      },
    });
  }
}
