import { z } from 'zod';

import { idSchema, timestampSchema } from '../documents/fields';
import { receivedInvitationSchema } from '../teams/invitations';
import { ENSURE_WORKSPACE, membershipSchema } from './ensureWorkspace';

export const MAX_OWNED_WORKSPACE_COUNT = 20;

/** Creates a workspace on the caller's plan. A repeated `requestId` returns the same workspace. */
export const CREATE_WORKSPACE = {
  name: 'createWorkspace',
  request: ENSURE_WORKSPACE.request.extend({ requestId: idSchema }),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('created'), membership: membershipSchema }),
    z.object({ status: z.literal('workspaceLimit') }),
  ]),
};

/** Returns the caller's active memberships and open invitations. */
export const LIST_WORKSPACES = {
  name: 'listWorkspaces',
  request: z.strictObject({}),
  response: z.object({
    memberships: z.array(membershipSchema),
    /** Empty until the caller's address is verified. */
    invitations: z.array(receivedInvitationSchema),
    /** When the latest open invitation was sent, whether or not the address is verified. */
    lastInvitedAt: timestampSchema.nullable(),
  }),
};

export type WorkspaceListing = z.infer<typeof LIST_WORKSPACES.response>;
