import { z } from 'zod';

import { normalizeEventTitle, type ProviderEvent } from '../../../src/domain/calendars/eventWrites';
import type { CalendarAdapter } from './calendarAdapter';
import { readPages, type ApiAccess } from './readPages';

const RATE_LIMIT_REASONS = [
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'quotaExceeded',
  'dailyLimitExceeded',
];
const SKIPPED_EVENT_TYPES = ['workingLocation', 'birthday'];

const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const calendarSchema = z.object({
  id: z.string(),
  summary: z.string().optional(),
  summaryOverride: z.string().optional(),
  primary: z.boolean().default(false),
});

/** An all-day event has `date` instead of `dateTime`. */
const timeSchema = z.object({ dateTime: z.iso.datetime({ offset: true }).optional() });

/** A cancelled event can lack everything but `id`. */
const eventSchema = z.object({
  id: z.string(),
  etag: z.string().default(''),
  status: z.string().optional(),
  eventType: z.string().default('default'),
  summary: z.string().optional(),
  start: timeSchema.optional(),
  end: timeSchema.optional(),
  attendees: z
    .array(z.object({ self: z.boolean().optional(), responseStatus: z.string().optional() }))
    .default([]),
});

function isRateLimitBody(body: unknown): boolean {
  const errors = errorSchema.safeParse(body).data?.error.errors ?? [];
  return errors.some(({ reason }) => RATE_LIMIT_REASONS.includes(reason));
}

function convertEvent(event: z.infer<typeof eventSchema>, calendarId: string): ProviderEvent[] {
  const isSkipped =
    event.status === 'cancelled' ||
    SKIPPED_EVENT_TYPES.includes(event.eventType) ||
    event.attendees.some(({ self, responseStatus }) => self && responseStatus === 'declined');
  if (isSkipped || !event.start?.dateTime || !event.end?.dateTime) return [];
  return [
    {
      calendar_id: calendarId,
      provider_event_id: event.id,
      etag: event.etag,
      title: normalizeEventTitle(event.summary),
      start: Date.parse(event.start.dateTime),
      end: Date.parse(event.end.dateTime),
    },
  ];
}

export function createGoogleAdapter(access: ApiAccess): CalendarAdapter {
  function readList<Item>(
    path: string,
    query: Record<string, string>,
    itemSchema: z.ZodType<Item>,
  ) {
    const url = `${access.baseUrl}${path}?${new URLSearchParams(query)}`;
    const pageSchema = z
      .object({
        etag: z.string(),
        items: z.array(itemSchema).default([]),
        nextPageToken: z.string().min(1).optional(),
      })
      .transform(({ items, nextPageToken }) => ({
        items,
        nextUrl: nextPageToken && `${url}&pageToken=${encodeURIComponent(nextPageToken)}`,
      }));
    return readPages({ ...access, isRateLimitBody }, url, pageSchema);
  }

  return {
    async listCalendars() {
      const query = { maxResults: '250', minAccessRole: 'reader' };
      const calendars = await readList('/users/me/calendarList', query, calendarSchema);
      return calendars.map(({ id, summary, summaryOverride, primary }) => ({
        id,
        name: summaryOverride ?? summary ?? id,
        isDefault: primary,
      }));
    },
    async listEvents(calendarId, { start, end }) {
      const query = {
        singleEvents: 'true',
        timeMin: new Date(start).toISOString(),
        timeMax: new Date(end).toISOString(),
        maxResults: '2500',
        // With more attendees than this, Google returns only the user.
        maxAttendees: '1',
      };
      const path = `/calendars/${encodeURIComponent(calendarId)}/events`;
      const events = await readList(path, query, eventSchema);
      return events.flatMap((event) => convertEvent(event, calendarId));
    },
  };
}
