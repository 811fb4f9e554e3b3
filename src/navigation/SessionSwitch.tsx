import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ThemeScope } from '../components/App/ThemeScope';
import { AppStoreContext } from '../hooks/useAppStore';
import { useSession } from '../hooks/useSession';
import { FONT_ASSETS } from '../theme/fonts';
import { OpeningScreen } from './screens/OpeningScreen';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

/** Starts the session and renders the part of the app that its status calls for. */
export function SessionSwitch() {
  const { session, start } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLaunched = (areFontsLoaded || fontError !== null) && session.status !== 'launching';

  useEffect(start, [start]);

  useEffect(() => {
    if (isLaunched) void hideAsync();
  }, [isLaunched]);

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
