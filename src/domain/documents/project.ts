import { z } from 'zod';

import { idSchema, nameSchema, type SyncFields } from './fields';

export const projectFieldsSchema = z.strictObject({
  client_id: idSchema.nullable(),
  name: nameSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  billing: z.enum(['hourly', 'fixed']),
  billable: z.boolean(),
  budget_hours: z.number().positive().max(1_000_000).nullable(),
  budget_period: z.enum(['total', 'monthly']),
  status: z.enum(['active', 'done', 'archived']),
  /** The user ids of the assigned members. */
  member_ids: z.array(idSchema).max(500),
});

export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export interface Project extends ProjectFields, SyncFields {
  owner_id: string;
}

export const DEFAULT_PROJECT_FIELDS: Omit<ProjectFields, 'name' | 'color'> = {
  client_id: null,
  billing: 'hourly',
  billable: true,
  budget_hours: null,
  budget_period: 'total',
  status: 'active',
  member_ids: [],
};
