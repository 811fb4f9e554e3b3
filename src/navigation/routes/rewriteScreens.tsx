import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { AiConsentSheet } from '../screens/AiConsentSheet';

export const rewriteScreens = (
  <>
    <RootStack.Screen name="AiConsent" component={AiConsentSheet} options={SHEET_OPTIONS} />
  </>
);
