import type { DocumentRecord } from '../../domain/documents/collections';
import type { SyncQuery } from '../../domain/sync/syncQueries';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { advanceCursor, getCheckpoint, saveCheckpoint } from './checkpoints';
import type { PagePosition } from './remoteDatabase';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './syncContext';
import type { Checkpoint, TransferProgress } from './syncState';

const PAGE_SIZE = 1000;

/** `synced_at` is the time of a request, not of its commit, so a strict cursor could skip a write. */
const CURSOR_OVERLAP_MS = 5 * MS_PER_MINUTE;

function getNextPage(page: readonly DocumentRecord[]): PagePosition | null {
  const lastDocument = page[PAGE_SIZE - 1]?.document;
  return lastDocument ? { syncedAt: lastDocument.synced_at ?? 0, id: lastDocument.id } : null;
}

/** Copies one query's results to the device: a first download in pages, newest first, then a listener. */
export class QueryMirror {
  status: 'starting' | 'listening' | 'failed' = 'starting';
  /** Null unless the first download has more than one page. */
  progress: TransferProgress | null = null;
  private checkpoint: Checkpoint | undefined;
  private isStopped = false;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly query: SyncQuery,
    private readonly onChange: () => void,
  ) {
    this.checkpoint = getCheckpoint(context.syncStore, query);
  }

  isDownloadComplete(): boolean {
    return this.checkpoint?.nextPage === null;
  }

  async start(): Promise<void> {
    while (!this.isDownloadComplete()) {
      const isDownloaded = await this.downloadPage();
      if (this.isStopped) return;
      if (!isDownloaded) return this.setStatus('failed');
      this.onChange();
    }
    this.listen();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
  }

  private async downloadPage(): Promise<boolean> {
    const { database } = this.context.services;
    const after = this.checkpoint?.nextPage ?? null;
    if (after && !this.progress) {
      const [total, remaining] = await Promise.all([
        database.countDocuments(this.query, null),
        database.countDocuments(this.query, after),
      ]);
      if (total.status !== 'ok' || remaining.status !== 'ok') return false;
      this.progress = { doneCount: total.data - remaining.data, totalCount: total.data };
    }

    const page = await database.readPage(this.query, after, PAGE_SIZE);
    if (page.status !== 'ok' || this.isStopped) return false;
    if (this.progress) this.progress.doneCount += page.data.length;
    await this.storeRecords(page.data, getNextPage(page.data));
    return true;
  }

  private listen(): void {
    const minSyncedAt = Math.max((this.checkpoint?.cursor ?? 0) - CURSOR_OVERLAP_MS, 0);
    this.unsubscribe = this.context.services.database.watchQuery(this.query, minSyncedAt, {
      onSnapshot: (records) => {
        if (records.length > 0) void this.storeRecords(records, null);
        this.setStatus('listening');
      },
      onError: () => this.setStatus('failed'),
    });
  }

  /** The checkpoint is saved after its data, so that a crash between the two skips nothing. */
  private async storeRecords(
    records: readonly DocumentRecord[],
    nextPage: PagePosition | null,
  ): Promise<void> {
    const checkpoint = { cursor: advanceCursor(this.checkpoint?.cursor ?? 0, records), nextPage };
    this.checkpoint = checkpoint;
    const isSaved = await storeServerRecords(this.context, records);
    if (isSaved && !this.isStopped) saveCheckpoint(this.context.syncStore, this.query, checkpoint);
  }

  private setStatus(status: QueryMirror['status']): void {
    this.status = status;
    this.onChange();
  }
}
