import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailForm } from '../../components/Account/EmailForm';
import { SignedOutLayout } from '../../components/Account/SignedOutLayout';
import { Button } from '../../components/UI/Button';
import { emailFormSchema } from '../../domain/accounts/credentials';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import type { SignedOutScreenProps } from '../../types/accountRoutes';

export function PasswordResetScreen({ route, navigation }: SignedOutScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useRequestForm({
    schema: emailFormSchema,
    initialValues: { email: route.params.email },
    async sendRequest({ email }) {
      const { status } = await auth.sendPasswordReset(email);
      if (status === 'failed') return t('passwordReset.failed');
      setRecipient(email);
      return null;
    },
  });

  if (recipient) {
    return (
      <SignedOutLayout
        title={t('passwordReset.sentTitle')}
        message={t('passwordReset.sentMessage', { email: recipient })}
      >
        <Button label={t('passwordReset.back')} onPress={() => navigation.popTo('SignIn')} />
      </SignedOutLayout>
    );
  }
  return (
    <SignedOutLayout title={t('passwordReset.title')} message={t('passwordReset.message')}>
      <EmailForm form={form} submitLabel={t('passwordReset.submit')} />
    </SignedOutLayout>
  );
}
