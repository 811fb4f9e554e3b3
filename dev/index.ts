import { registerRootComponent } from 'expo';

import { createApp } from '../src/navigation/createApp';
import { createDeviceServices } from '../src/services/deviceServices';
import { createFirebaseServices } from '../src/services/firebase/firebaseServices';
import { initializeFirebase } from '../src/services/firebase/initializeFirebase';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { createDevCalendarAccess } from './calendars/devCalendarAccess';
import { getEmulatorHost } from './emulatorHost';
import { EMULATOR_OPTIONS, connectEmulators, getEmulatorDashboardUrl } from './emulators';
import { createFakeBilling } from './fakeBilling';

const firebaseClients = initializeFirebase(EMULATOR_OPTIONS);
connectEmulators(firebaseClients, getEmulatorHost());

// A global, so that a developer can choose the next purchase's outcome in the JavaScript console.
const fakeBilling = createFakeBilling(deviceStorage);
Object.assign(globalThis, { fakeBilling });

const { App } = createApp({
  ...createDeviceServices(),
  ...createFirebaseServices(firebaseClients),
  dashboardUrl: getEmulatorDashboardUrl(getEmulatorHost()),
  billing: fakeBilling,
  calendars: createDevCalendarAccess(),
});

registerRootComponent(App);
