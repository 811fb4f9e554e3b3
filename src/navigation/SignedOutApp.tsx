import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import type { SignedOutRoutes } from '../types/accountRoutes';
import { SIGNED_OUT_LINKING } from './linking/linkingOptions';
import { usePageTitle } from './linking/usePageTitle';
import { SCREEN_OPTIONS } from './rootStack';
import { CodeSignInScreen } from './screens/CodeSignInScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { useNavigationTheme } from './useNavigationTheme';

/** A screen that is opened by its URL has no previous screen to take an address from. */
const LINK_PARAMS = { email: '' };

const SignedOutStack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutApp() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const pageTitle = usePageTitle();
  return (
    <NavigationContainer theme={theme} linking={SIGNED_OUT_LINKING} documentTitle={pageTitle}>
      <SignedOutStack.Navigator screenOptions={{ ...SCREEN_OPTIONS, headerTitle: '' }}>
        <SignedOutStack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t('browser.signInTitle'), headerShown: false }}
        />
        <SignedOutStack.Screen
          name="SignUp"
          component={SignUpScreen}
          initialParams={LINK_PARAMS}
          options={{ title: t('signUp.title') }}
        />
        <SignedOutStack.Screen
          name="PasswordReset"
          component={PasswordResetScreen}
          initialParams={LINK_PARAMS}
          options={{ title: t('passwordReset.title') }}
        />
        <SignedOutStack.Screen
          name="CodeSignIn"
          component={CodeSignInScreen}
          initialParams={LINK_PARAMS}
          options={{ title: t('signInCode.title') }}
        />
      </SignedOutStack.Navigator>
    </NavigationContainer>
  );
}
