import { z } from 'zod';

import { idSchema, timestampSchema } from '../documents/fields';
import { MEMBER_STATUSES, ROLES } from '../documents/member';
import { workspaceFieldsSchema } from '../documents/workspace';
import { PLANS } from '../plans/entitlements';

export const syncFieldsShape = {
  id: idSchema,
  workspace_id: idSchema,
  updated_at: timestampSchema,
  deleted_at: timestampSchema.nullable(),
  synced_at: timestampSchema,
  sync_error: z.null().default(null),
};

/** A workspace and the caller's member document: what a device needs to open the workspace. */
export const membershipSchema = z.object({
  workspace: z.object({
    ...workspaceFieldsSchema.shape,
    ...syncFieldsShape,
    owner_id: idSchema,
    plan: z.enum(PLANS),
  }),
  member: z.object({
    ...syncFieldsShape,
    user_id: idSchema,
    role: z.enum(ROLES),
    status: z.enum(MEMBER_STATUSES),
    invite_email: z.string(),
    removed_by: idSchema.nullable().default(null),
  }),
});

export type Membership = z.infer<typeof membershipSchema>;

/** Returns the caller's personal workspace, whose id is the user id, and creates it if missing. */
export const ENSURE_WORKSPACE = {
  name: 'ensureWorkspace',
  request: workspaceFieldsSchema.pick({
    name: true,
    currency: true,
    time_zone: true,
    week_start: true,
  }),
  response: membershipSchema.extend({
    /** The workspace that a new device opens first, in place of the personal one. */
    teamMembership: membershipSchema.nullable().default(null),
  }),
};
