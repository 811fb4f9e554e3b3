import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { AiConsentSheet } from '../screens/AiConsentSheet';
import { RewriteAllSheet } from '../screens/RewriteAllSheet';
import { RewriteEditorSheet } from '../screens/RewriteEditorSheet';
import { RewriteSheet } from '../screens/RewriteSheet';

export const rewriteScreens = (
  <>
    <RootStack.Screen name="AiConsent" component={AiConsentSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="Rewrite" component={RewriteSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="RewriteEditor" component={RewriteEditorSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="RewriteAll" component={RewriteAllSheet} options={SHEET_OPTIONS} />
  </>
);
