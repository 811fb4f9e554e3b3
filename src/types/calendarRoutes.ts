import type { CalendarProvider } from '../domain/documents/externalCalendar';

export type CalendarRoutes = {
  Calendars: undefined;
  CalendarSelection: { provider: CalendarProvider };
  ExternalEvent: { eventId: string };
  ExternalEventEditor: { eventId: string };
};

export type CalendarResults = Record<never, never>;
