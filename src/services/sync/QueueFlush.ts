import type { DocumentKey, DocumentRecord } from '../../domain/documents/collections';
import {
  findPendingVersion,
  listPendingRecords,
  type WritableRecord,
} from '../../domain/sync/pendingRecords';
import { findUploadRestriction } from '../../domain/sync/refusals';
import { splitIntoBatches } from '../../domain/sync/splitIntoBatches';
import { dequeueRefusedRecord } from './dequeueRefusedRecord';
import { needsCallable, sendRecords } from './sendRecords';
import { storeServerRecords } from './storeServerRecords';
import type { SyncContext } from './syncContext';

/**
 * One attempt to upload the documents that are pending when it starts. A method resolves to false
 * when its documents must stay pending for a later attempt.
 */
export class QueueFlush {
  private isCancelled = false;

  constructor(private readonly context: SyncContext) {}

  async run(): Promise<boolean> {
    const { tables, member } = this.context.replica.getState();
    const records = listPendingRecords(tables);
    const isShared = (record: WritableRecord) => needsCallable(record, member.user_id);
    // A colleague's document already exists, so nothing waits for it. Sending those last keeps
    // an outage of the functions from blocking tracked time.
    const batches = [
      ...splitIntoBatches(
        records.filter((record) => !isShared(record)),
        member.role,
      ),
      ...records.filter(isShared).map((record) => [record]),
    ];

    let doneCount = 0;
    for (const batch of batches) {
      this.context.syncStore.setState({ upload: { doneCount, totalCount: records.length } });
      if (!(await this.uploadBatch(batch)) || this.isCancelled) return false;
      doneCount += batch.length;
    }
    return true;
  }

  /** Ignores all outstanding replies. Their documents stay pending. */
  cancel(): void {
    this.isCancelled = true;
  }

  private async uploadBatch(records: readonly WritableRecord[]): Promise<boolean> {
    const { tables, member } = this.context.replica.getState();
    const batch = records.flatMap((record) => findPendingVersion(tables, record) ?? []);
    if (batch.length === 0) return true;

    const reply = await sendRecords(this.context.services, batch, member.user_id);
    if (reply.status === 'unavailable' || this.isCancelled) return false;
    if (reply.status === 'refused') return this.handleRefusal(batch);
    void storeServerRecords(
      this.context,
      reply.data.map((record) => this.keepLocalPlan(record)),
    );
    return true;
  }

  /** The listener may have delivered a newer plan while the reply was in transit. */
  private keepLocalPlan(record: WritableRecord): DocumentRecord {
    if (record.collection !== 'workspaces') return record;
    const { plan } = this.context.replica.getState().workspace;
    return { ...record, document: { ...record.document, plan } };
  }

  private async handleRefusal(batch: readonly WritableRecord[]): Promise<boolean> {
    const [firstRecord] = batch;
    if (firstRecord && batch.length === 1) return this.handleRefusedRecord(firstRecord);

    // Halving finds one refused document among hundreds in a few requests.
    const middleIndex = Math.ceil(batch.length / 2);
    return (
      (await this.uploadBatch(batch.slice(0, middleIndex))) &&
      this.uploadBatch(batch.slice(middleIndex))
    );
  }

  private async handleRefusedRecord(record: WritableRecord): Promise<boolean> {
    const { services, replica } = this.context;
    const { collection, document } = record;
    const stored = await services.database.readDocument({ collection, id: document.id });
    // Access is confirmed last, because a sign-out or a removal makes the server refuse that read too.
    if (stored.status === 'unavailable' || !(await this.confirmUploadAccess())) return false;

    // A version that was edited meanwhile gets its own attempt.
    if (findPendingVersion(replica.getState().tables, record)?.document === document)
      dequeueRefusedRecord(this.context, record, stored.status === 'ok' ? stored.data : undefined);
    return true;
  }

  /** Reads the membership and the plan, whose listeners may be behind the refusal. */
  private async confirmUploadAccess(): Promise<boolean> {
    const { replica } = this.context;
    const { member } = replica.getState();
    return (
      (await this.refreshDocument({ collection: 'members', id: member.id })) &&
      (await this.refreshDocument({ collection: 'workspaces', id: member.workspace_id })) &&
      findUploadRestriction(replica.getState()) === null
    );
  }

  private async refreshDocument(key: DocumentKey): Promise<boolean> {
    const table = this.context.replica.getState().tables[key.collection];
    const previousVersion = table.get(key.id);
    const result = await this.context.services.database.readDocument(key);
    if (result.status !== 'ok' || !result.data || this.isCancelled) return false;

    // A version that the listener delivered during the read may be newer than the reply.
    if (table.get(key.id) === previousVersion) void storeServerRecords(this.context, [result.data]);
    // Storing a new role cancels this flush.
    return !this.isCancelled;
  }
}
