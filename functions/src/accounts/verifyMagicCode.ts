import { getAuth } from 'firebase-admin/auth';

import { VERIFY_MAGIC_CODE } from '../../../src/domain/callables/accounts';
import { createPublicCallable } from '../platform/callables';
import { findCaller, findUser } from '../platform/callers';
import { revokeCredentials } from './revocations';
import { consumeCode } from './signInCodes';

export const verifyMagicCode = createPublicCallable(
  VERIFY_MAGIC_CODE,
  async ({ email, code }, { idToken }) => {
    const refusal = await consumeCode(email, code);
    if (refusal) return { status: refusal };

    const auth = getAuth();
    const user =
      (await findUser({ email })) ?? (await auth.createUser({ email, emailVerified: true }));
    if (user.disabled) return { status: 'accountDisabled' as const };

    // Someone else may have registered an unverified address, unless the caller is that account.
    const isPasswordReset = !user.emailVerified && (await findCaller(idToken))?.id !== user.uid;
    // Created first, so that a failure to sign it leaves the password working.
    const token = await auth.createCustomToken(user.uid);
    if (isPasswordReset) await revokeCredentials(user.uid);
    if (!user.emailVerified) await auth.updateUser(user.uid, { emailVerified: true });
    return { status: 'verified' as const, token, isPasswordReset };
  },
);
