import { countPendingDocuments } from '../../domain/sync/pendingRecords';
import { QueueFlush } from './QueueFlush';
import { RetryTimer } from './RetryTimer';
import type { SyncContext } from './syncContext';

/** Decides when the pending documents are uploaded: one flush at a time, retried with backoff. */
export class WriteQueue {
  private readonly retryTimer = new RetryTimer(() => this.requestFlush());
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private activeFlush: QueueFlush | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly canUpload: () => boolean,
  ) {}

  /** Flushes after the current task, so that an edit is drawn before it is sent. */
  requestFlush(): void {
    if (!this.needsFlush()) return;
    this.flushTimer ??= setTimeout(() => {
      this.flushTimer = undefined;
      if (this.needsFlush()) void this.flush();
    });
  }

  /** Abandons the active flush and any scheduled one. */
  cancel(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.retryTimer.reset();
    this.activeFlush?.cancel();
    this.activeFlush = null;
    this.context.syncStore.setState({ upload: null, hasUploadFailure: false });
  }

  private needsFlush(): boolean {
    const { tables } = this.context.replica.getState();
    return !this.activeFlush && this.canUpload() && countPendingDocuments(tables) > 0;
  }

  private async flush(): Promise<void> {
    const flush = new QueueFlush(this.context);
    this.activeFlush = flush;
    const isComplete = await flush.run();
    if (this.activeFlush !== flush) return;

    this.activeFlush = null;
    this.context.syncStore.setState({ upload: null, hasUploadFailure: !isComplete });
    if (!isComplete) return this.retryTimer.schedule();
    this.context.syncStore.setState({ lastSyncAt: Date.now() });
    this.retryTimer.reset();
    // Sends the edits that were made during the flush.
    this.requestFlush();
  }
}
