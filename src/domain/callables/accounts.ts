import { z } from 'zod';

import { signInCodeSchema } from '../accounts/credentials';
import { emailSchema } from '../documents/fields';

const CODE_REFUSALS = ['wrongCode', 'expiredCode', 'usedCode', 'attemptLimit'] as const;
export type CodeRefusal = (typeof CODE_REFUSALS)[number];

/** E-mails a one-time code. The response is the same whether or not `email` has an account. */
export const ISSUE_MAGIC_CODE = {
  name: 'issueMagicCode',
  request: z.strictObject({ email: emailSchema }),
  response: z.object({ status: z.enum(['sent', 'hourlyLimit', 'dailyLimit']) }),
};

/** Exchanges a code for a custom token, and marks `email` as verified. Creates a missing account. */
export const VERIFY_MAGIC_CODE = {
  name: 'verifyMagicCode',
  request: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), token: z.string(), isPasswordReset: z.boolean() }),
    z.object({ status: z.enum([...CODE_REFUSALS, 'accountDisabled']) }),
  ]),
};

/** Deletes the caller's account and cloud data. A call that failed part-way can be repeated. */
export const DELETE_ACCOUNT = {
  name: 'deleteAccount',
  request: z.strictObject({}),
  response: z.discriminatedUnion('status', [
    z.object({ status: z.literal('deleted') }),
    z.object({ status: z.literal('recentSignInRequired') }),
    z.object({ status: z.literal('workspaceHasMembers'), workspaceNames: z.array(z.string()) }),
  ]),
};

export type AccountDeletion = z.infer<typeof DELETE_ACCOUNT.response>;
