import { z } from 'zod';

import { amountSchema, timestampSchema, type SyncFields } from './fields';

const ratePeriodSchema = z.strictObject({
  /** Null means since the beginning. */
  effective_from: timestampSchema.nullable(),
  /** In major currency units. Null inherits; zero is a rate. */
  amount: amountSchema.nullable(),
});

export type RatePeriod = z.infer<typeof ratePeriodSchema>;
export type RateHistory = RatePeriod[];

function isAscending(history: RateHistory): boolean {
  const starts = history.map((period) => period.effective_from ?? -Infinity);
  return starts.slice(1).every((start, index) => start > (starts[index] ?? -Infinity));
}

export const rateFieldsSchema = z.strictObject({
  hourly_rate: z.array(ratePeriodSchema).max(200).refine(isAscending),
  fixed_price: amountSchema.nullable(),
});

export type RateFields = z.infer<typeof rateFieldsSchema>;

/** A client's default rate, a project's rate and fixed price, or a user's hourly cost. */
export interface Rate extends RateFields, SyncFields {
  owner_id: string;
}

/** `subjectId` is a client, project or user id. */
export function getRateId(workspaceId: string, subjectId: string): string {
  return `${workspaceId}_${subjectId}`;
}

/** Whether `rate` was deleted because its client or project `subject` was, and not before that. */
export function isDeletedWithSubject(rate: Rate, subject: SyncFields | undefined): boolean {
  if (!subject || subject.deleted_at === null || rate.deleted_at === null) return false;
  return rate.deleted_at >= subject.deleted_at;
}
