import { z } from 'zod';

import { normalizeEventTitle } from '../../../src/domain/calendars/eventWrites';
import type { CalendarAdapter } from './calendarAdapter';
import { readPages, type ApiAccess } from './readPages';

/** By default an event's id changes when it moves to another folder. */
const HEADERS = { Prefer: 'IdType="ImmutableId"' };

const calendarSchema = z.object({
  id: z.string(),
  name: z.string(),
  isDefaultCalendar: z.boolean().nullish(),
});

/** `dateTime` is in UTC but has no offset, so `Date.parse` alone would read it as local time. */
const timeSchema = z
  .object({ dateTime: z.string() })
  .transform(({ dateTime }) => Date.parse(`${dateTime}Z`))
  .pipe(z.int());

const eventSchema = z.object({
  id: z.string(),
  '@odata.etag': z.string().default(''),
  subject: z.string().nullish(),
  start: timeSchema,
  end: timeSchema,
  isAllDay: z.boolean().nullish(),
  isCancelled: z.boolean().nullish(),
  responseStatus: z.object({ response: z.string() }).nullish(),
});

function isImported(event: z.infer<typeof eventSchema>): boolean {
  return !event.isAllDay && !event.isCancelled && event.responseStatus?.response !== 'declined';
}

export function createMicrosoftAdapter(access: ApiAccess): CalendarAdapter {
  function readList<Item>(
    path: string,
    query: Record<string, string>,
    itemSchema: z.ZodType<Item>,
  ) {
    const pageSchema = z
      .object({ value: z.array(itemSchema), '@odata.nextLink': z.url().optional() })
      .transform((page) => ({ items: page.value, nextUrl: page['@odata.nextLink'] }));
    const url = `${access.baseUrl}${path}?${new URLSearchParams(query)}`;
    return readPages({ ...access, headers: HEADERS }, url, pageSchema);
  }

  return {
    async listCalendars() {
      const query = { $top: '100', $select: 'id,name,isDefaultCalendar' };
      const calendars = await readList('/me/calendars', query, calendarSchema);
      return calendars.map(({ id, name, isDefaultCalendar }) => ({
        id,
        name,
        isDefault: isDefaultCalendar ?? false,
      }));
    },
    async listEvents(calendarId, { start, end }) {
      const query = {
        startDateTime: new Date(start).toISOString(),
        endDateTime: new Date(end).toISOString(),
        $top: '500',
        $select: 'id,subject,start,end,isAllDay,isCancelled,responseStatus',
      };
      const path = `/me/calendars/${encodeURIComponent(calendarId)}/calendarView`;
      const events = await readList(path, query, eventSchema);
      return events.filter(isImported).map((event) => ({
        calendar_id: calendarId,
        provider_event_id: event.id,
        etag: event['@odata.etag'],
        title: normalizeEventTitle(event.subject),
        start: event.start,
        end: event.end,
      }));
    },
  };
}
