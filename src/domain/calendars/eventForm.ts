import { z } from 'zod';

import type { Change } from '../changes/change';
import type { ParsedForm } from '../changes/parseForm';
import { externalEventFieldsSchema } from '../documents/externalEvent';
import { findDurationError } from '../entries/entryForm';
import { buildEventUpdate } from './eventChanges';

const { shape } = externalEventFieldsSchema;

/** An edited event has the limits of an entry, so that it can be tracked. */
export const eventFormSchema = z
  .object({
    title: shape.title.trim(),
    start: shape.start,
    end: shape.end,
    durationText: z.string(),
  })
  .superRefine(({ durationText }, context) => {
    const error = findDurationError(durationText);
    const message = error === 'durationUnreadable' ? 'estimateInvalid' : error;
    if (message) context.addIssue({ code: 'custom', path: ['durationText'], message });
  });

/** Saves both times if either was edited, because a sync may have moved the event meanwhile. */
export function buildEventFormChange(
  id: string,
  { fields, editedFields }: ParsedForm<z.infer<typeof eventFormSchema>>,
): Change {
  const { title, start, end } = fields;
  return buildEventUpdate(id, {
    ...('title' in editedFields && { title }),
    ...(('start' in editedFields || 'end' in editedFields) && { start, end }),
  });
}
