import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useRootNavigation } from './useRootNavigation';
import { useUnsavedWork } from './useUnsavedWork';

/**
 * Asks before the screen closes while `isDirty`. Returns `allowClose`: call it after saving, just
 * before closing the screen.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useRootNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isCloseAllowedRef = useRef(false);
  useUnsavedWork(isDirty);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isCloseAllowedRef.current = true;
  }, []);
}
