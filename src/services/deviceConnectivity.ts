import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(): Connectivity {
  const onlineStore = createStore<boolean>(() => true);
  // NetInfo's reachability check would poll a third-party host.
  configure({ reachabilityShouldRun: () => false });
  addEventListener((state) => onlineStore.setState(state.isConnected !== false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
