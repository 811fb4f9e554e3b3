import { z } from 'zod';

import { findRangeError } from '../entries/findRangeError';
import { descriptionSchema, idSchema, timestampSchema, type SyncFields } from './fields';

export const timeEntryFieldsSchema = z
  .strictObject({
    project_id: idSchema.nullable(),
    task_id: idSchema.nullable(),
    start: timestampSchema,
    /** Null while the timer runs. */
    end: timestampSchema.nullable(),
    description: descriptionSchema,
    billable: z.boolean(),
    is_break: z.boolean(),
    source: z.enum(['manual', 'timer', 'voice', 'calendar']),
    external_event_id: idSchema.nullable(),
    /** The worker's offset from UTC at `start`. */
    utc_offset_min: z.int().min(-840).max(840),
  })
  .superRefine(({ start, end }, context) => {
    const rangeError = end === null ? null : findRangeError({ start, end });
    if (rangeError) context.addIssue({ code: 'custom', path: ['end'], message: rangeError });
  });

export type TimeEntryFields = z.infer<typeof timeEntryFieldsSchema>;

export interface TimeEntry extends TimeEntryFields, SyncFields {
  user_id: string;
}

export type FinishedEntry = TimeEntry & { end: number };

export function isFinishedEntry(entry: TimeEntry): entry is FinishedEntry {
  return entry.end !== null;
}

/** The security rules require the `userId` prefix. `suffix` is unique among that user's entries. */
export function getEntryId(userId: string, suffix: string): string {
  // Unlike concatenation, join gives one flat string, and an import holds an id for each row.
  return [userId, suffix].join('_');
}
