import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useRootNavigation } from './useRootNavigation';
import { useUnloadWarning } from './useUnloadWarning';

let dirtyFormCount = 0;

/** Whether any mounted form has input that unmounting the app would lose. */
export function hasDirtyForm(): boolean {
  return dirtyFormCount > 0;
}

/**
 * Asks before the screen closes while `isDirty`. Returns `allowClose`: call it after saving, just
 * before closing the screen.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useRootNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isCloseAllowedRef = useRef(false);
  useUnloadWarning(isDirty);

  useEffect(() => {
    if (!isDirty) return;
    dirtyFormCount += 1;
    return () => {
      dirtyFormCount -= 1;
    };
  }, [isDirty]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isCloseAllowedRef.current = true;
  }, []);
}
