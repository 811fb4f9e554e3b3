import { z } from 'zod';

import { descriptionSchema, nameSchema } from '../documents/fields';
import { MAX_ENTRY_DURATION_MS, MIN_ENTRY_DURATION_MS } from '../documents/limits';
import { projectFieldsSchema } from '../documents/project';
import { todoFieldsSchema } from '../documents/todo';
import { RANGE_PRESETS } from '../reports/dateRanges';
import { isReportDate } from '../reports/reportFilter';
import { MS_PER_MINUTE } from '../time/units';

const optionalNameSchema = nameSchema.nullable().default(null);
const dateSchema = z.string().refine(isReportDate);
const clockTimeSchema = z.iso.time({ precision: -1 }).nullable().default(null);
const NAME_FIELDS = { projectName: optionalNameSchema, clientName: optionalNameSchema };

/** One step of a voice command. It names documents as they were spoken, and holds no ids. */
export const voiceActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createClient'), clientName: nameSchema }),
  z.object({ type: z.literal('createProject'), ...NAME_FIELDS, projectName: nameSchema }),
  z.object({
    type: z.literal('logTime'),
    ...NAME_FIELDS,
    description: descriptionSchema,
    date: dateSchema,
    /** HH:mm in the device's zone. Null places the entry in a free gap of `date`. */
    startTime: clockTimeSchema,
    /** With `startTime` it overrides `durationMinutes`, in which the model ignores a clock change. */
    endTime: clockTimeSchema,
    durationMinutes: z
      .int()
      .min(MIN_ENTRY_DURATION_MS / MS_PER_MINUTE, 'entryTooShort')
      .max(MAX_ENTRY_DURATION_MS / MS_PER_MINUTE, 'entryTooLong'),
  }),
  z.object({ type: z.literal('startTimer'), ...NAME_FIELDS, description: descriptionSchema }),
  z.object({ type: z.literal('stopTimer') }),
  z.object({
    type: z.literal('addTodo'),
    ...NAME_FIELDS,
    title: todoFieldsSchema.shape.title,
    estimateMinutes: todoFieldsSchema.shape.estimate_min.default(null),
  }),
  z.object({
    type: z.literal('completeTodo'),
    ...NAME_FIELDS,
    title: todoFieldsSchema.shape.title,
  }),
  z.object({
    type: z.literal('setProjectStatus'),
    ...NAME_FIELDS,
    projectName: nameSchema,
    status: projectFieldsSchema.shape.status,
  }),
  z.object({
    type: z.literal('showReport'),
    ...NAME_FIELDS,
    period: z.union([z.enum(RANGE_PRESETS), z.object({ from: dateSchema, to: dateSchema })]),
  }),
]);

export type VoiceAction = z.infer<typeof voiceActionSchema>;
export type ActionOfType<Type extends VoiceAction['type']> = Extract<VoiceAction, { type: Type }>;
export type SpokenNames = Record<keyof typeof NAME_FIELDS, string | null>;
