import { z } from 'zod';

import { timestampSchema, type SyncFields } from './fields';

export const CALENDAR_PROVIDERS = ['google', 'microsoft', 'apple'] as const;
export type CalendarProvider = (typeof CALENDAR_PROVIDERS)[number];

export const MAX_CALENDAR_COUNT = 50;

export const externalCalendarFieldsSchema = z.strictObject({
  provider: z.enum(CALENDAR_PROVIDERS),
  calendar_ids: z.array(z.string().min(1).max(1024)).max(MAX_CALENDAR_COUNT),
  last_sync_at: timestampSchema.nullable(),
  status: z.enum(['ok', 'error', 'reauth']),
  error: z.string().max(200).nullable(),
});

export type ExternalCalendarFields = z.infer<typeof externalCalendarFieldsSchema>;

export interface ExternalCalendar extends ExternalCalendarFields, SyncFields {
  user_id: string;
}

export function getExternalCalendarId(
  userId: string,
  workspaceId: string,
  provider: CalendarProvider,
): string {
  return `${userId}_${workspaceId}_${provider}`;
}
