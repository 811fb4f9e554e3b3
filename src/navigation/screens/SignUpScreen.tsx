import { useTranslation } from 'react-i18next';

import { getAuthFailureMessage } from '../../components/Account/authFailureMessage';
import { CredentialFields } from '../../components/Account/CredentialFields';
import { SignedOutLayout } from '../../components/Account/SignedOutLayout';
import { SubmitButton } from '../../components/Account/SubmitButton';
import { MIN_PASSWORD_LENGTH, signUpFormSchema } from '../../domain/accounts/credentials';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import type { SignedOutScreenProps } from '../../types/accountRoutes';

export function SignUpScreen({ route }: SignedOutScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useRequestForm({
    schema: signUpFormSchema,
    initialValues: { email: route.params.email, password: '' },
    sendRequest: ({ email, password }) => auth.signUp(email, password).then(getAuthFailureMessage),
  });

  return (
    <SignedOutLayout title={t('signUp.title')} message={t('signUp.message')}>
      <CredentialFields
        emailProps={{ ...form.getInputProps('email'), autoFocus: true }}
        passwordProps={{
          ...form.getInputProps('password'),
          autoComplete: 'new-password',
          hint: t('signUp.passwordHint', { length: MIN_PASSWORD_LENGTH }),
        }}
        onSubmit={form.submitForm}
      />
      <SubmitButton label={t('signUp.submit')} form={form} />
    </SignedOutLayout>
  );
}
