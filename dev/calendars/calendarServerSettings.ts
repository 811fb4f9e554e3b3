import type { CalendarSettings } from '../../functions/src/calendars/calendarSettings';

export const CALENDAR_SERVER_HOST = '127.0.0.1';
export const CALENDAR_SERVER_PORT = 8790;
export const CALENDAR_SERVER_URL = `http://${CALENDAR_SERVER_HOST}:${CALENDAR_SERVER_PORT}`;

/** The calendar server accepts any access token with this prefix. */
export const ACCESS_TOKEN_PREFIX = 'demo-access-token';

/** Points the functions at the server in calendarServer.ts. */
export function getLocalCalendarSettings(serverUrl = CALENDAR_SERVER_URL): CalendarSettings {
  return {
    addresses: {
      googleApiUrl: `${serverUrl}/google`,
      googleTokenUrl: `${serverUrl}/token`,
      microsoftApiUrl: `${serverUrl}/microsoft`,
    },
    googleWebClient: { id: 'demo-client', secret: 'demo-secret' },
  };
}
