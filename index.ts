import { registerRootComponent } from 'expo';

import { createApp } from './src/navigation/createApp';
import { unavailableBilling } from './src/services/billing';
import { createDeviceCalendarAccess } from './src/services/calendars/deviceCalendarAccess';
import { createDeviceServices } from './src/services/deviceServices';
import { readFirebaseOptions } from './src/services/firebase/firebaseOptions';
import { createFirebaseServices } from './src/services/firebase/firebaseServices';
import { initializeFirebase } from './src/services/firebase/initializeFirebase';

const { App } = createApp({
  ...createDeviceServices(),
  ...createFirebaseServices(initializeFirebase(readFirebaseOptions())),
  billing: unavailableBilling,
  calendars: createDeviceCalendarAccess(),
});

registerRootComponent(App);
