import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import type { SignedOutRoutes } from '../types/accountRoutes';
import { SCREEN_OPTIONS } from './rootStack';
import { CodeSignInScreen } from './screens/CodeSignInScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { useNavigationTheme } from './useNavigationTheme';

const SignedOutStack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutApp() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <SignedOutStack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, title: t('common.appName'), headerTitle: '' }}
      >
        <SignedOutStack.Screen
          name="SignIn"
          component={SignInScreen}
          options={{ headerShown: false }}
        />
        <SignedOutStack.Screen name="SignUp" component={SignUpScreen} />
        <SignedOutStack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <SignedOutStack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      </SignedOutStack.Navigator>
    </NavigationContainer>
  );
}
