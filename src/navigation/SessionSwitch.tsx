import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ThemeScope } from '../components/App/ThemeScope';
import { AppStoreContext } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { FONT_ASSETS } from '../theme/fonts';
import { OpeningScreen } from './screens/OpeningScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

/** A stored workspace opens under the splash screen. A slower one shows its progress after this. */
const SPLASH_TIMEOUT_MS = 2000;

/** Starts the session and renders the part of the app that its status calls for. */
export function SessionSwitch() {
  const { notifications } = useServices();
  const { session, start } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLaunched = (areFontsLoaded || fontError !== null) && session.status !== 'launching';

  useEffect(start, [start]);

  useEffect(() => {
    if (!isLaunched) return undefined;
    const timer = setTimeout(hideAsync, session.status === 'opening' ? SPLASH_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [isLaunched, session.status]);

  useEffect(() => {
    if (session.status === 'signedOut') void notifications.replaceAll([]);
  }, [session.status, notifications]);

  if (!isLaunched) return null;
  if (session.status === 'ready') {
    return (
      <AppStoreContext key={session.appStore.getState().member.id} value={session.appStore}>
        <SignedInApp />
      </AppStoreContext>
    );
  }
  return (
    <ThemeScope setting="system">
      {session.status === 'signedOut' ? <SignedOutApp /> : <OpeningScreen />}
    </ThemeScope>
  );
}
