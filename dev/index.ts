import { registerRootComponent } from 'expo';

import { createApp } from '../src/navigation/createApp';
import { createDeviceCalendarAccess } from '../src/services/calendars/deviceCalendarAccess';
import { createDeviceServices } from '../src/services/deviceServices';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';
import { initializeFirebase } from '../src/services/firebase/initializeFirebase';
import { getEmulatorHost } from './emulatorHost';
import { EMULATOR_OPTIONS, connectEmulators } from './emulators';
import { createFakeBilling } from './fakeBilling';

const firebaseClients = initializeFirebase(EMULATOR_OPTIONS);
connectEmulators(firebaseClients, getEmulatorHost());

const { App } = createApp({
  ...createDeviceServices(),
  ...createFirebaseServices(firebaseClients),
  billing: createFakeBilling(),
  calendars: createDeviceCalendarAccess(),
});

registerRootComponent(App);
