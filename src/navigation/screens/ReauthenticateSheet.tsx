import { useTranslation } from 'react-i18next';

import { getAuthFailureMessage } from '../../components/Account/authFailureMessage';
import { CodeForm } from '../../components/Account/CodeForm';
import { PasswordField } from '../../components/Account/PasswordField';
import { SubmitButton } from '../../components/Account/SubmitButton';
import { useSendCode } from '../../components/Account/useSendCode';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { passwordFormSchema } from '../../domain/accounts/credentials';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/routes';

/** Renews the sign-in with the password or, since an account may have none, with a code. */
export function ReauthenticateSheet({ route }: RootScreenProps<'Reauthenticate'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const sendReply = usePromptReply(route);
  const email = useAppStore((state) => state.user.email);
  const codeRequestForm = useSendCode(email);
  const form = useRequestForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    async sendRequest({ password }) {
      const result = await auth.signIn(email, password);
      if (result.status === 'ok') sendReply(true);
      return getAuthFailureMessage(result);
    },
  });

  return (
    <Sheet title={t('reauthenticate.title')} onClose={() => sendReply()}>
      {codeRequestForm.recipient ? (
        <CodeForm
          email={email}
          submitLabel={t('reauthenticate.submit')}
          onSignedIn={() => sendReply(true)}
        />
      ) : (
        <>
          <Typography color="textSecondary">{t('reauthenticate.message', { email })}</Typography>
          <PasswordField
            {...form.getInputProps('password')}
            autoFocus
            onSubmitEditing={form.submitForm}
          />
          <SubmitButton label={t('reauthenticate.submit')} form={form} />
          <SubmitButton variant="text" label={t('signIn.useCode')} form={codeRequestForm} />
        </>
      )}
    </Sheet>
  );
}
