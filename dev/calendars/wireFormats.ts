import { hashDocumentId } from '../../functions/src/platform/hashDocumentId';
import type { OAuthProvider, ProviderCalendar } from '../../src/domain/callables/calendars';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import type { ServedEvent } from './demoAccounts';

/** The paths, query parameter names and JSON bodies of one provider's API. */
export interface WireFormat {
  calendarsPath: string;
  eventsPath: string;
  parameterNames: { start: string; end: string; page: string };
  formatCalendar(calendar: ProviderCalendar): object;
  formatEvent(event: ServedEvent): object;
  formatPage(items: object[], nextPage: { token: string; url: string } | undefined): object;
  formatError(status: number, reason: string): object;
}

function getEtag(event: ServedEvent): string {
  return `"${hashDocumentId(JSON.stringify(event)).slice(0, 16)}"`;
}

/** Returns the UTC clock time of `timestamp`, without a fraction or an offset. */
function formatDateTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 19);
}

/** Google writes times in the calendar's zone, which is +01:00 here. */
function formatGoogleTime(timestamp: number, { kind }: ServedEvent) {
  const dateTime = formatDateTime(timestamp + MS_PER_HOUR);
  return kind === 'allDay' ? { date: dateTime.slice(0, 10) } : { dateTime: `${dateTime}+01:00` };
}

const GOOGLE_FORMAT: WireFormat = {
  calendarsPath: '/users/me/calendarList',
  eventsPath: '/calendars/:calendarId/events',
  parameterNames: { start: 'timeMin', end: 'timeMax', page: 'pageToken' },
  formatCalendar: ({ id, name, isDefault }) => ({
    id,
    summary: name,
    primary: isDefault || undefined,
  }),
  formatEvent: (event) =>
    event.kind === 'cancelled'
      ? { id: event.id, status: 'cancelled' }
      : {
          id: event.id,
          etag: getEtag(event),
          status: 'confirmed',
          eventType: 'default',
          summary: event.title,
          start: formatGoogleTime(event.start, event),
          end: formatGoogleTime(event.end, event),
          attendees: [
            { self: true, responseStatus: event.kind === 'declined' ? 'declined' : 'accepted' },
          ],
        },
  formatPage: (items, nextPage) => ({ etag: '"list"', items, nextPageToken: nextPage?.token }),
  formatError: (code, reason) => ({ error: { code, message: reason, errors: [{ reason }] } }),
};

const MICROSOFT_FORMAT: WireFormat = {
  calendarsPath: '/me/calendars',
  eventsPath: '/me/calendars/:calendarId/calendarView',
  parameterNames: { start: 'startDateTime', end: 'endDateTime', page: '$skiptoken' },
  formatCalendar: ({ id, name, isDefault }) => ({ id, name, isDefaultCalendar: isDefault }),
  formatEvent: (event) => ({
    '@odata.etag': `W/${getEtag(event)}`,
    id: event.id,
    subject: event.title ?? null,
    start: { dateTime: `${formatDateTime(event.start)}.0000000`, timeZone: 'UTC' },
    end: { dateTime: `${formatDateTime(event.end)}.0000000`, timeZone: 'UTC' },
    isAllDay: event.kind === 'allDay',
    isCancelled: event.kind === 'cancelled',
    responseStatus: { response: event.kind === 'declined' ? 'declined' : 'accepted' },
  }),
  formatPage: (value, nextPage) => ({ value, '@odata.nextLink': nextPage?.url }),
  formatError: (_status, code) => ({ error: { code, message: code } }),
};

export const WIRE_FORMATS: Record<OAuthProvider, WireFormat> = {
  google: GOOGLE_FORMAT,
  microsoft: MICROSOFT_FORMAT,
};
