import { createContext } from 'react';

import type { CalendarProvider } from '../../domain/documents/externalCalendar';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { CalendarConnector } from '../../services/calendars/CalendarConnector';

type CalendarConnectors = Record<CalendarProvider, CalendarConnector>;

export const CalendarConnectorsContext = createContext<CalendarConnectors | null>(null);

export function useCalendarConnectors(): CalendarConnectors {
  return useRequiredContext(CalendarConnectorsContext, 'CalendarConnectorsContext');
}
