import { z } from 'zod';

import { emailSchema, idSchema } from '../documents/fields';
import { ASSIGNABLE_ROLES, invitationFormSchema, sentInvitationSchema } from '../teams/invitations';
import { membershipSchema } from './ensureWorkspace';

const workspaceRequestSchema = z.strictObject({ workspaceId: idSchema });
const memberRequestSchema = workspaceRequestSchema.extend({ userId: idSchema });

/** E-mails an invitation. Repeating it for `email` resends the invitation and restarts its lifetime. */
export const INVITE_MEMBER = {
  name: 'inviteMember',
  request: workspaceRequestSchema.extend(invitationFormSchema.shape),
  response: z.object({
    status: z.enum(['sent', 'alreadyMember', 'recipientLimit', 'senderLimit']),
  }),
};

/** Returns the workspace's unanswered invitations, including recently expired ones. */
export const LIST_INVITATIONS = {
  name: 'listInvitations',
  request: workspaceRequestSchema,
  response: z.object({ invitations: z.array(sentInvitationSchema) }),
};

export const CANCEL_INVITATION = {
  name: 'cancelInvitation',
  request: workspaceRequestSchema.extend({ email: emailSchema }),
  response: z.object({}),
};

/** Accepts the invitation to the caller's verified address. A repeated call returns the membership. */
export const ACCEPT_INVITATION = {
  name: 'acceptInvitation',
  request: workspaceRequestSchema,
  response: membershipSchema,
};

export const DECLINE_INVITATION = {
  name: 'declineInvitation',
  request: workspaceRequestSchema,
  response: z.object({}),
};

export const CHANGE_MEMBER_ROLE = {
  name: 'changeMemberRole',
  request: memberRequestSchema.extend({ role: z.enum(ASSIGNABLE_ROLES) }),
  response: membershipSchema.shape.member,
};

/** Ends the membership of `userId` and stops their timer. Their entries stay. */
export const REMOVE_MEMBER = {
  name: 'removeMember',
  request: memberRequestSchema,
  response: membershipSchema.shape.member,
};

export const LEAVE_WORKSPACE = {
  name: 'leaveWorkspace',
  request: workspaceRequestSchema,
  response: membershipSchema.shape.member,
};
