import { z } from 'zod';

import { emailSchema, idSchema, timestampSchema } from '../documents/fields';

export const INVITATION_LIFETIME_DAYS = 14;

/** How many invitations one user can send in 24 hours: to one address, and in all. */
export const INVITATION_LIMITS = { recipientDailyCount: 3, senderDailyCount: 50 };

/** A workspace has one owner, who created it. */
export const ASSIGNABLE_ROLES = ['member', 'admin'] as const;
export type AssignableRole = (typeof ASSIGNABLE_ROLES)[number];

export const invitationFormSchema = z.strictObject({
  email: emailSchema,
  role: z.enum(ASSIGNABLE_ROLES),
});

export type InvitationFields = z.infer<typeof invitationFormSchema>;

/** An invitation as the workspace's admins see it. */
export const sentInvitationSchema = invitationFormSchema.extend({ expiresAt: timestampSchema });

export type SentInvitation = z.infer<typeof sentInvitationSchema>;

/** An invitation as its recipient sees it. */
export const receivedInvitationSchema = z.object({
  workspaceId: idSchema,
  workspaceName: z.string(),
  inviterEmail: z.string(),
  role: z.enum(ASSIGNABLE_ROLES),
  expiresAt: timestampSchema,
});

export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
