import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { PaywallSheet } from '../screens/PaywallSheet';

export const planScreens = (
  <RootStack.Screen name="Paywall" component={PaywallSheet} options={SHEET_OPTIONS} />
);
