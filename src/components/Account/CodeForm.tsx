import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LIMITS } from '../../domain/accounts/credentials';
import { TextField } from '../UI/TextField';
import { Typography } from '../UI/Typography';
import { SubmitButton } from './SubmitButton';
import { useCodeSignIn } from './useCodeSignIn';
import { useSendCode } from './useSendCode';

interface CodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  submitLabel: string;
  onSignedIn?: () => void;
}

/** Signs in with an e-mailed code. For a signed-in user, that verifies the address and renews the sign-in. */
export function CodeForm({ email, submitLabel, onSignedIn }: CodeFormProps) {
  const { t } = useTranslation();
  const form = useCodeSignIn(email, onSignedIn);
  const resendForm = useSendCode(email);

  function handleResend() {
    form.resetForm();
    void resendForm.submitForm();
  }

  if (form.isPasswordReset) {
    return (
      <>
        <Typography role="alert">{t('signInCode.passwordWasReset')}</Typography>
        <SubmitButton label={t('signInCode.continue')} form={form} />
      </>
    );
  }
  return (
    <>
      <Typography color="textSecondary">
        {t('signInCode.sentMessage', { ...SIGN_IN_CODE_LIMITS, email })}
      </Typography>
      <TextField
        {...form.getInputProps('code')}
        label={t('signInCode.label')}
        hint={resendForm.recipient ? t('signInCode.resent') : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={submitLabel} form={form} />
      <SubmitButton
        variant="text"
        label={t('signInCode.resend')}
        form={{ ...resendForm, submitForm: handleResend }}
      />
    </>
  );
}
