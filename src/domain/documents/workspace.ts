import { z } from 'zod';

import type { Plan } from '../plans/entitlements';
import { nameSchema, type SyncFields } from './fields';

export const workspaceFieldsSchema = z.strictObject({
  name: nameSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  time_zone: z.string().min(1).max(64),
  /** 0 for Sunday to 6 for Saturday. */
  week_start: z.int().min(0).max(6),
  break_rule_min_break_min: z.int().min(0).max(1440),
  break_rule_after_hours: z.number().min(0).max(24),
  /** 0 turns inactivity detection off. */
  idle_threshold_min: z.int().min(0).max(1440),
});

export type WorkspaceFields = z.infer<typeof workspaceFieldsSchema>;

/** Its `workspace_id` equals its `id`. */
export interface Workspace extends WorkspaceFields, SyncFields {
  owner_id: string;
  plan: Plan;
}

export const DEFAULT_WORKSPACE_SETTINGS = {
  break_rule_min_break_min: 30,
  break_rule_after_hours: 6,
  idle_threshold_min: 10,
};
