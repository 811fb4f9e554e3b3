import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SyncEngine } from '../services/sync/SyncEngine';
import type { SyncState } from '../services/sync/syncState';
import { useRequiredContext } from './useRequiredContext';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

export function useSyncState<T>(selector: (state: SyncState) => T): T {
  return useStore(useSyncEngine().syncStore, selector);
}
