import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/Account/CodeForm';
import { EmailForm } from '../../components/Account/EmailForm';
import { SignedOutLayout } from '../../components/Account/SignedOutLayout';
import { useSendCode } from '../../components/Account/useSendCode';
import type { SignedOutScreenProps } from '../../types/accountRoutes';

export function CodeSignInScreen({ route }: SignedOutScreenProps<'CodeSignIn'>) {
  const { t } = useTranslation();
  const form = useSendCode(route.params.email);

  if (form.recipient) {
    return (
      <SignedOutLayout title={t('signInCode.title')}>
        <CodeForm email={form.recipient} submitLabel={t('signIn.submit')} />
      </SignedOutLayout>
    );
  }
  return (
    <SignedOutLayout title={t('signInCode.title')} message={t('signInCode.message')}>
      <EmailForm form={form} submitLabel={t('signInCode.send')} />
    </SignedOutLayout>
  );
}
