import { z } from 'zod';

import type { CalendarProvider } from './externalCalendar';
import { descriptionSchema, idSchema, timestampSchema, type SyncFields } from './fields';

export const externalEventFieldsSchema = z
  .strictObject({
    title: descriptionSchema,
    start: timestampSchema,
    end: timestampSchema,
    project_id: idSchema.nullable(),
    locked: z.boolean(),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], message: 'endBeforeStart' });

export type ExternalEventFields = z.infer<typeof externalEventFieldsSchema>;

/** Created only by the server. */
export interface ExternalEvent extends ExternalEventFields, SyncFields {
  user_id: string;
  provider: CalendarProvider;
  calendar_id: string;
  provider_event_id: string;
  etag: string;
}
