import type { DocumentRecord } from '../../domain/documents/collections';
import type { SyncQuery } from '../../domain/sync/syncQueries';
import type { Checkpoint, SyncStore } from './syncState';

/** The key includes `userId`, so that the wider query after a promotion starts from nothing. */
function getQueryKey(query: SyncQuery): string {
  return `${query.collection}/${query.userId ?? '*'}`;
}

export function getCheckpoint(syncStore: SyncStore, query: SyncQuery): Checkpoint | undefined {
  return syncStore.getState().checkpoints[getQueryKey(query)];
}

export function saveCheckpoint(
  syncStore: SyncStore,
  query: SyncQuery,
  checkpoint: Checkpoint,
): void {
  syncStore.setState(({ checkpoints }) => ({
    checkpoints: { ...checkpoints, [getQueryKey(query)]: checkpoint },
  }));
}

/** Deletes every checkpoint except those of `queries`. */
export function retainCheckpoints(syncStore: SyncStore, queries: readonly SyncQuery[]): void {
  const keys = queries.map(getQueryKey);
  const entries = Object.entries(syncStore.getState().checkpoints);
  syncStore.setState({
    checkpoints: Object.fromEntries(entries.filter(([key]) => keys.includes(key))),
  });
}

export function advanceCursor(cursor: number, records: readonly DocumentRecord[]): number {
  return records.reduce((max, { document }) => Math.max(max, document.synced_at ?? 0), cursor);
}
