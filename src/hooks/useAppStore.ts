import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppState, AppStore } from '../store/appState';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

/** Returns the store itself, for reading the latest state in a handler or effect. */
export function useAppStoreApi(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
}

/** `selector` must return a stable value; wrap one that builds an array in `useShallow`. */
export function useAppStore<T>(selector: (state: AppState) => T): T {
  return useStore(useAppStoreApi(), selector);
}
