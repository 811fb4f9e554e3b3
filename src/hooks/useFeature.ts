import { useCallback } from 'react';

import { hasFeature, type PaidFeature } from '../domain/plans/entitlements';
import { useAppStore, useAppStoreApi } from './useAppStore';
import { usePrompt } from './usePrompt';

export function useHasFeature(feature: PaidFeature): boolean {
  return useAppStore((state) => hasFeature(state.workspace.plan, feature));
}

/** Returns a function that opens the Paywall when `feature` is missing, and resolves to whether it is then available. */
export function useRequireFeature(): (feature: PaidFeature) => Promise<boolean> {
  const store = useAppStoreApi();
  const openPrompt = usePrompt();
  return useCallback(
    async (feature) => {
      const isAvailable = () => hasFeature(store.getState().workspace.plan, feature);
      if (!isAvailable()) await openPrompt('Paywall', { feature });
      return isAvailable();
    },
    [store, openPrompt],
  );
}
