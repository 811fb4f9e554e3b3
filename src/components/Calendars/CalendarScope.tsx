import { useMemo, type ReactNode } from 'react';

import { useAppStoreApi } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { CalendarConnector } from '../../services/calendars/CalendarConnector';
import { CalendarConnectorsContext } from './useCalendarConnectors';

interface CalendarScopeProps {
  children: ReactNode;
}

/** Gives every screen of the open workspace the same connectors, so that no sync runs twice. */
export function CalendarScope({ children }: CalendarScopeProps) {
  const services = useServices();
  const store = useAppStoreApi();
  const connectors = useMemo(
    () => ({
      google: new CalendarConnector('google', services, store),
      microsoft: new CalendarConnector('microsoft', services, store),
      apple: new CalendarConnector('apple', services, store),
    }),
    [services, store],
  );
  return <CalendarConnectorsContext value={connectors}>{children}</CalendarConnectorsContext>;
}
