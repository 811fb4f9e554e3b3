import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { VerifyEmailSheet } from '../screens/VerifyEmailSheet';

export const accountScreens = (
  <>
    <RootStack.Screen name="VerifyEmail" component={VerifyEmailSheet} options={SHEET_OPTIONS} />
  </>
);
