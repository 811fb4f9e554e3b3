import type { TransferProgress } from '../../services/sync/syncState';

/** Stays below 100, since a finished transfer has no progress to show. */
export function getProgressPercent({ doneCount, totalCount }: TransferProgress): number {
  return Math.min(Math.floor((100 * doneCount) / totalCount), 99);
}
