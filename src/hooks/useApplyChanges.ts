import { useCallback } from 'react';

import type { Change } from '../domain/changes/change';
import { translator } from '../locales/translator';
import { getValidationMessage } from '../locales/validationMessages';
import { useAppStoreApi } from './useAppStore';
import { useRequireFeature } from './useFeature';
import { useToast } from './useToast';

interface ApplyOptions {
  /** Shows this text in a toast with Undo. */
  undoMessage?: string;
}

/**
 * Returns a function that applies changes at once and resolves to whether they were accepted.
 * A refusal is shown to the user. A plan refusal opens the Paywall, and retries after a purchase.
 */
export function useApplyChanges(): (
  changes: readonly Change[],
  options?: ApplyOptions,
) => Promise<boolean> {
  const store = useAppStoreApi();
  const showToast = useToast();
  const requireFeature = useRequireFeature();

  return useCallback(
    async function applyChanges(
      changes: readonly Change[],
      options?: ApplyOptions,
    ): Promise<boolean> {
      const result = store.getState().applyChanges(changes);
      switch (result.status) {
        case 'applied':
          if (options?.undoMessage && result.inverse.length > 0) {
            const action = {
              label: translator.t('common.undo'),
              onPress: () => void applyChanges(result.inverse),
            };
            showToast({ message: options.undoMessage, action });
          }
          return true;
        case 'planRequired':
          return (await requireFeature(result.feature)) && applyChanges(changes, options);
        case 'forbidden':
          showToast({ message: translator.t('common.forbidden'), isWarning: true });
          return false;
        case 'invalid':
          showToast({ message: getValidationMessage(result.reason), isWarning: true });
          return false;
      }
    },
    [store, showToast, requireFeature],
  );
}
