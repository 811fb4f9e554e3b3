import type { CalendarProvider } from '../../src/domain/documents/externalCalendar';
import { WORK_CALENDAR, buildConnection } from './calendarDocuments';
import { TEST_USER } from './documents';
import { createFakeServices, type FakeServices } from './fakeServices';

const CALENDARS = [WORK_CALENDAR, { id: 'clients', name: 'Client calls', isDefault: false }];

function buildSuccessReply(data: unknown) {
  return { status: 'ok', data: { status: 'ok', data } } as const;
}

export function buildFailureReply(reason: string) {
  return { status: 'ok', data: { status: 'failed', reason } } as const;
}

export function getTestCredential(services: FakeServices, provider: CalendarProvider = 'google') {
  return services.calendars.credentials.getCredential(
    TEST_USER.id,
    buildConnection({ provider }).id,
  );
}

/** Returns fake services whose calendar functions succeed, and the mock of `syncCalendar`. */
export function createCalendarServices() {
  const services = createFakeServices();
  const syncCalendar = jest.fn(() =>
    buildSuccessReply({ writtenCount: 0, missingCalendarCount: 0 }),
  );
  Object.assign(services.functions.handlers, {
    syncCalendar,
    listCalendars: () => buildSuccessReply(CALENDARS),
    disconnectCalendar: () => buildSuccessReply(null),
  });
  return { services, syncCalendar };
}
