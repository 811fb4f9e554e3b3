import { CommonActions } from '@react-navigation/native';
import { registerRootComponent } from 'expo';

import { createApp } from '../src/navigation/createApp';
import { navigationRef } from '../src/navigation/navigationRef';
import { createFakeServices } from '../test/support/fakeServices';
import { getNavigationArguments } from './routeSamples';
import { createSampleServices } from './sampleWorkspace';

const pageApi = {
  launchSignedIn: async () => registerRootComponent(createApp(await createSampleServices()).App),
  launchSignedOut: () => registerRootComponent(createApp(createFakeServices(null)).App),
  isNavigatorReady: () => navigationRef.isReady(),
  openRoute(name: string): void {
    navigationRef.dispatch(CommonActions.navigate(...getNavigationArguments(name)));
  },
};

declare global {
  /** Defined in the page only: use it inside `page.evaluate`. */
  var screenshots: typeof pageApi;
}

globalThis.screenshots = pageApi;
