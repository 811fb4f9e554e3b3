import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { DeleteAccountSheet } from '../screens/DeleteAccountSheet';
import { ReauthenticateSheet } from '../screens/ReauthenticateSheet';
import { VerifyEmailSheet } from '../screens/VerifyEmailSheet';

export const accountScreens = (
  <>
    <RootStack.Screen name="VerifyEmail" component={VerifyEmailSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen
      name="Reauthenticate"
      component={ReauthenticateSheet}
      options={SHEET_OPTIONS}
    />
  </>
);
