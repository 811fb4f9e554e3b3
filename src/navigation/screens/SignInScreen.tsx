import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAuthFailureMessage } from '../../components/Account/authFailureMessage';
import { CredentialFields } from '../../components/Account/CredentialFields';
import { SignedOutLayout } from '../../components/Account/SignedOutLayout';
import { SubmitButton } from '../../components/Account/SubmitButton';
import { BrandMark } from '../../components/UI/BrandMark';
import { Button } from '../../components/UI/Button';
import { Notice } from '../../components/UI/Notice';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { Typography } from '../../components/UI/Typography';
import { signInFormSchema } from '../../domain/accounts/credentials';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { SPACING } from '../../theme/tokens';
import type { SignedOutScreenProps } from '../../types/accountRoutes';

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { session } = useSession();
  const form = useRequestForm({
    schema: signInFormSchema,
    initialValues: { email: '', password: '' },
    sendRequest: ({ email, password }) => auth.signIn(email, password).then(getAuthFailureMessage),
  });
  const params = { email: form.values.email };

  return (
    <ScreenLayout>
      <SignedOutLayout
        logo={<BrandMark />}
        title={t('common.appName')}
        message={t('signIn.tagline')}
      >
        {session.status === 'signedOut' && session.isAccountDeleted && (
          <Notice message={t('deleteAccount.done')} />
        )}
        <CredentialFields
          emailProps={form.getInputProps('email')}
          passwordProps={form.getInputProps('password')}
          onSubmit={form.submitForm}
        />
        <Button
          variant="text"
          isCompact
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', params)}
          style={styles.forgotPassword}
        />
        <SubmitButton label={t('signIn.submit')} form={form} />
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('signIn.useCode')}
          onPress={() => navigation.navigate('CodeSignIn', params)}
        />
        <View style={styles.signUpRow}>
          <Typography color="textSecondary">{t('signIn.noAccount')}</Typography>
          <Button
            variant="text"
            isCompact
            label={t('signIn.createAccount')}
            onPress={() => navigation.navigate('SignUp', params)}
            style={styles.signUp}
          />
        </View>
      </SignedOutLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
  signUpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  signUp: { paddingHorizontal: 0 },
});
