import { z } from 'zod';

import { todoFieldsSchema, type TodoFields } from '../documents/todo';
import { parseDurationMs } from '../entries/parseDurationMs';
import { formatHoursMinutes } from '../time/formatHoursMinutes';
import { MS_PER_MINUTE } from '../time/units';

/** Returns the whole minutes of a typed duration, or null when `text` is no valid estimate. */
export function parseEstimateMinutes(text: string): number | null {
  const minutes = Math.round((parseDurationMs(text) ?? 0) / MS_PER_MINUTE);
  return todoFieldsSchema.shape.estimate_min.safeParse(minutes).data ?? null;
}

export function formatEstimate(estimateMinutes: number): string {
  return formatHoursMinutes(estimateMinutes * MS_PER_MINUTE);
}

export const todoFormSchema = z.object({
  title: todoFieldsSchema.shape.title,
  estimate_min: z
    .string()
    .trim()
    .refine((text) => text === '' || parseEstimateMinutes(text) !== null, 'estimateInvalid')
    .transform(parseEstimateMinutes),
});

export function getTodoFormValues({
  title,
  estimate_min,
}: TodoFields): z.input<typeof todoFormSchema> {
  return { title, estimate_min: estimate_min === null ? '' : formatEstimate(estimate_min) };
}
