import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { canSyncCalendars } from '../../domain/calendars/connections';
import { CALENDAR_SYNC_INTERVAL_MS } from '../../domain/calendars/syncLimits';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncState } from '../../hooks/useSyncEngine';
import { useCalendarConnectors } from './useCalendarConnectors';

/** Syncs the calendars when the app opens or reconnects, and at intervals in the foreground. */
export function CalendarMonitor() {
  const connectors = useCalendarConnectors();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isAllowed = useAppStore(canSyncCalendars);
  const connectionCount = useAppStore((state) => state.tables.externalCalendars.list().length);
  // A sync rewrites its connection, so another device's change to that must arrive first.
  const isAwaitingChanges = useSyncState((state) => state.isConnecting);
  const shouldSync = isAllowed && isOnline && isInForeground && !isAwaitingChanges;

  useEffect(() => {
    for (const connector of Object.values(connectors)) void connector.checkCredential();
  }, [connectors, connectionCount]);

  useEffect(() => {
    if (!shouldSync) return;
    function syncCalendars() {
      for (const connector of Object.values(connectors)) void connector.syncEvents();
    }
    syncCalendars();
    const timer = setInterval(syncCalendars, CALENDAR_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [connectors, shouldSync]);

  return null;
}

function useIsInForeground(): boolean {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsInForeground(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}
