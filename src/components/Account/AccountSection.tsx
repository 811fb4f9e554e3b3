import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useChoice';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { useVerifyEmail } from '../../hooks/useVerifyEmail';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

export function AccountSection() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { signOut } = useSession();
  const email = useAppStore((state) => state.user.email);
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  async function handlePasswordChange() {
    const isConfirmed = await confirm({
      title: t('account.changePassword'),
      message: t('account.changePasswordMessage', { email }),
      confirmLabel: t('passwordReset.submit'),
    });
    if (!isConfirmed) return;
    const { status } = await auth.sendPasswordReset(email);
    if (status === 'ok') showToast({ message: t('account.resetLinkSent') });
    else showToast({ message: t('passwordReset.failed'), isWarning: true });
  }

  async function handleSignOut() {
    if (!(await signOut())) showToast({ message: t('account.signOutFailed'), isWarning: true });
  }

  return (
    <View>
      <SectionHeading title={t('account.title')} />
      <AddressRows email={email} />
      <ListRow
        icon="key-outline"
        title={t('account.changePassword')}
        onPress={handlePasswordChange}
      />
      <ListRow
        icon="log-out-outline"
        title={t('session.signOut')}
        trailing={null}
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-outline"
        title={t('deleteAccount.action')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}

function AddressRows({ email }: { email: string }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const verifyEmail = useVerifyEmail();
  const [status, setStatus] = useState<'verified' | 'unverified'>();

  useFocusEffect(
    useCallback(() => {
      void auth
        .isEmailVerified()
        .then((isVerified) => setStatus(isVerified ? 'verified' : 'unverified'));
    }, [auth]),
  );

  return (
    <>
      <ListRow
        icon="person-circle-outline"
        title={email}
        subtitle={status && t(`account.${status}`)}
      />
      {status === 'unverified' && (
        <ListRow icon="mail-outline" title={t('account.verifyEmail')} onPress={verifyEmail} />
      )}
    </>
  );
}
