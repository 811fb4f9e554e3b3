import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/Account/CodeForm';
import { SubmitButton } from '../../components/Account/SubmitButton';
import { useSendCode } from '../../components/Account/useSendCode';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../types/routes';

export function VerifyEmailSheet({ route }: RootScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const showToast = useToast();
  const email = useAppStore((state) => state.user.email);
  const form = useSendCode(email);

  function handleVerified() {
    showToast({ message: t('account.emailVerified') });
    sendReply(true);
  }

  return (
    <Sheet title={t('account.verifyEmail')} onClose={() => sendReply()}>
      {form.recipient ? (
        <CodeForm email={email} submitLabel={t('account.verify')} onSignedIn={handleVerified} />
      ) : (
        <>
          <Typography color="textSecondary">{t('account.verifyMessage', { email })}</Typography>
          <SubmitButton label={t('signInCode.send')} form={form} />
        </>
      )}
    </Sheet>
  );
}
