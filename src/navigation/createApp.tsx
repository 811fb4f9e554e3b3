import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { BrowserScope } from '../components/Browser/BrowserScope';
import { ServicesContext } from '../hooks/useServices';
import { SessionStoreContext } from '../hooks/useSession';
import { translator } from '../locales/translator';
import { getRegionalDefaults } from '../services/deviceLocale';
import type { Services } from '../services/services';
import { createErasableStorage } from '../services/storage/erasableStorage';
import { createSessionStore, type SessionStore } from '../store/createSessionStore';
import { SessionSwitch } from './SessionSwitch';

export function createApp(baseServices: Services): {
  App: ComponentType;
  sessionStore: SessionStore;
} {
  // All writers share this storage, so that none can restore a deleted account's data.
  const services = { ...baseServices, storage: createErasableStorage(baseServices.storage) };
  const sessionStore = createSessionStore(services, () => ({
    name: translator.t('session.personalWorkspaceName'),
    ...getRegionalDefaults(),
  }));
  void preventAutoHideAsync();

  function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <SessionStoreContext value={sessionStore}>
                <BrowserScope>
                  <SessionSwitch />
                </BrowserScope>
              </SessionStoreContext>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, sessionStore };
}
