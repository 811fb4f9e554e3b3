import { z } from 'zod';

import { idSchema, timestampSchema, type SyncFields } from './fields';
import { MAX_TODO_TITLE_LENGTH } from './limits';

export const todoFieldsSchema = z.strictObject({
  project_id: idSchema,
  title: z.string().trim().min(1, 'titleRequired').max(MAX_TODO_TITLE_LENGTH, 'titleTooLong'),
  status: z.enum(['open', 'done']),
  estimate_min: z.int().positive().max(1_000_000).nullable(),
  source: z.enum(['manual', 'ai']),
  /** Orders the list, so that an edit does not move a todo. */
  created_at: timestampSchema,
});

export type TodoFields = z.infer<typeof todoFieldsSchema>;

export interface Todo extends TodoFields, SyncFields {
  owner_id: string;
}
