import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LIMITS, emailFormSchema } from '../../domain/accounts/credentials';
import { ISSUE_MAGIC_CODE } from '../../domain/callables/accounts';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';

/** Returns a form that e-mails a one-time code. `recipient` is set once its last request succeeded. */
export function useSendCode(initialEmail: string) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);

  const form = useRequestForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    async sendRequest({ email }) {
      setRecipient(null);
      const result = await callFunction(ISSUE_MAGIC_CODE, { email });
      if (result.status === 'failed') {
        return t(`signInCode.${result.reason === 'notConfigured' ? result.reason : 'sendFailed'}`);
      }
      if (result.data.status !== 'sent') {
        return t(`signInCode.${result.data.status}`, SIGN_IN_CODE_LIMITS);
      }
      setRecipient(email);
      return null;
    },
  });
  return { ...form, recipient };
}
