import { isAdminRole, type Role } from '../documents/member';
import type { WritableRecord } from './pendingRecords';

/**
 * On a phone the SDK aborts a request after 15 seconds, so a slow connection never completes a full
 * batch. Each flush starts with a small one, which lets every attempt make progress.
 */
const INITIAL_BATCH_SIZE = 10;
const MAX_BATCH_SIZE = 300;

/**
 * The rules may read 20 documents for one batch. They read the workspace, the membership and the
 * revocation of an unverified account, and for the member role also each project.
 */
const MAX_PROJECT_COUNT = 17;

/** Splits `records`, in order, into batches that one transaction by `role` can write. */
export function splitIntoBatches(
  records: readonly WritableRecord[],
  role: Role,
): WritableRecord[][] {
  const batches: WritableRecord[][] = [];
  const projectIds = new Set<string | null>();
  let batch: WritableRecord[] = [];
  let sizeLimit = INITIAL_BATCH_SIZE;

  for (const record of records) {
    const isFull = batch.length === sizeLimit || projectIds.size === MAX_PROJECT_COUNT;
    // The rules see a parent only after its batch has been committed.
    if (isFull || batch[0]?.collection !== record.collection) {
      if (batch.length === sizeLimit) sizeLimit = Math.min(sizeLimit * 2, MAX_BATCH_SIZE);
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
