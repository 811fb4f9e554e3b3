import { shallow } from 'zustand/vanilla/shallow';

import { getSyncPreference } from '../storage/syncPreference';
import type { SyncContext } from './syncContext';
import type { StoredSyncState, SyncState } from './syncState';

function pickStoredState(state: SyncState): StoredSyncState {
  const { checkpoints, unreadablePartitionCount, lastSyncAt, revertedRecords, cappedEntryIds } =
    state;
  return { checkpoints, unreadablePartitionCount, lastSyncAt, revertedRecords, cappedEntryIds };
}

/**
 * Restores the stored part of `syncStore` and saves each later change to it. Losing it only repeats
 * a download, so it is kept with the device's preferences. Returns an unsubscribe function.
 */
export function persistSyncState({ replica, syncStore }: SyncContext): () => void {
  const { workspace, preferences, setPreference } = replica.getState();
  const preference = getSyncPreference(workspace.id);
  syncStore.setState(preferences[preference.key] ?? preference.defaultValue);

  return syncStore.subscribe((state, previousState) => {
    const storedState = pickStoredState(state);
    if (!shallow(storedState, pickStoredState(previousState)))
      void setPreference(preference, storedState);
  });
}
