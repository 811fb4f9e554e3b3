import { useCallback, useEffect } from 'react';

import { REFRESH_PLAN } from '../../domain/callables/billing';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';

/**
 * Reports the device's purchase at launch, on foreground and on reconnect, so that the server can
 * end an expired one and apply one that was pending or unconfirmed. After a failure the last known
 * plan applies until the next check.
 */
export function EntitlementMonitor() {
  const { billing, callFunction } = useServices();
  const isOnline = useIsOnline();
  const store = useAppStoreApi();

  const checkEntitlement = useCallback(async () => {
    if (!isOnline) return;
    const [result] = await Promise.allSettled([billing.currentEntitlement()]);
    if (result.status === 'rejected') return;
    const receipt = result.value?.receipt ?? null;
    if (receipt === null && store.getState().workspace.plan === 'free') return;
    await callFunction(REFRESH_PLAN, { receipt });
  }, [billing, callFunction, isOnline, store]);

  useEffect(() => {
    void checkEntitlement();
  }, [checkEntitlement]);
  useOnForeground(checkEntitlement);

  return null;
}
