import type { AppStore } from './appState';

/** Resolves once `isHistoryLoaded` is true. `loadHistory` alone does not wait for a first download. */
export async function waitForHistory(store: AppStore): Promise<void> {
  await store.getState().loadHistory();
  if (store.getState().isHistoryLoaded) return;
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ isHistoryLoaded }) => {
      if (!isHistoryLoaded) return;
      unsubscribe();
      resolve();
    });
  });
}
