import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LIMITS, codeFormSchema } from '../../domain/accounts/credentials';
import { VERIFY_MAGIC_CODE } from '../../domain/callables/accounts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { getAuthFailureMessage } from './authFailureMessage';

interface Verification {
  code: string;
  token: string;
  isPasswordReset: boolean;
}

/**
 * Returns a form that exchanges the code sent to `email` for a sign-in. When that resets the
 * password, it stops with `isPasswordReset` so that the user is told, and signs in on the next submit.
 */
export function useCodeSignIn(email: string, onSignedIn?: () => void) {
  const { t } = useTranslation();
  const { auth, callFunction } = useServices();
  const [verification, setVerification] = useState<Verification | null>(null);

  async function redeemToken(token: string): Promise<string | null> {
    const result = await auth.signInWithToken(token);
    if (result.status === 'ok') onSignedIn?.();
    return getAuthFailureMessage(result);
  }

  const form = useRequestForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async sendRequest({ code }) {
      // A code works once, so another submit of it reuses its token.
      if (verification?.code === code) return redeemToken(verification.token);

      const result = await callFunction(VERIFY_MAGIC_CODE, { email, code });
      if (result.status === 'failed') return t('authFailure.unavailable');
      const { data } = result;
      if (data.status !== 'verified') return t(`signInCode.${data.status}`, SIGN_IN_CODE_LIMITS);
      setVerification({ ...data, code });
      return data.isPasswordReset ? null : redeemToken(data.token);
    },
  });
  return { ...form, isPasswordReset: verification?.isPasswordReset ?? false };
}
