import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { AppStoreContext, useAppStoreApi } from '../../hooks/useAppStore';

interface FocusedStoreScopeProps {
  children: ReactNode;
}

function skipSubscription(): () => void {
  return () => {};
}

/**
 * Stops store changes from rendering `children` while their screen is not focused; they catch up
 * on focus. `freezeOnBlur` covers neither the browser nor a tab under a pushed screen.
 */
export function FocusedStoreScope({ children }: FocusedStoreScopeProps) {
  const isFocused = useIsFocused();
  const store = useAppStoreApi();
  const pausedStore = useMemo(() => ({ ...store, subscribe: skipSubscription }), [store]);
  return <AppStoreContext value={isFocused ? store : pausedStore}>{children}</AppStoreContext>;
}
