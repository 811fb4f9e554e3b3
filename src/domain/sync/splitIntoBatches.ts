import { isAdminRole, type Role } from '../documents/member';
import type { WritableRecord } from './pendingRecords';

const MAX_BATCH_SIZE = 300;

/**
 * The rules may read 20 documents for one batch. They read the workspace and the membership, and
 * for the member role also each project.
 */
const MAX_PROJECT_COUNT = 18;

/** Splits `records`, in order, into batches that one transaction by `role` can write. */
export function splitIntoBatches(
  records: readonly WritableRecord[],
  role: Role,
): WritableRecord[][] {
  const batches: WritableRecord[][] = [];
  const projectIds = new Set<string | null>();
  let batch: WritableRecord[] = [];

  for (const record of records) {
    const isFull = batch.length === MAX_BATCH_SIZE || projectIds.size === MAX_PROJECT_COUNT;
    // The rules see a parent only after its batch has been committed.
    if (isFull || batch[0]?.collection !== record.collection) {
      batch = [];
      batches.push(batch);
      projectIds.clear();
    }
    batch.push(record);
    if (!isAdminRole(role) && 'project_id' in record.document)
      projectIds.add(record.document.project_id);
  }
  return batches;
}
