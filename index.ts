import { registerRootComponent } from 'expo';

import { createApp } from './src/navigation/createApp';
import { unavailableBilling } from './src/services/billing';
import { createDeviceCalendarAccess } from './src/services/calendars/deviceCalendarAccess';
import { createProviderAuthorizers } from './src/services/calendars/providerAuthorizers';
import { createDeviceServices } from './src/services/deviceServices';
import { getDeployedDashboardUrl } from './src/services/firebase/dashboardUrl';
import { readFirebaseOptions } from './src/services/firebase/firebaseOptions';
import { createFirebaseServices } from './src/services/firebase/firebaseServices';
import { initializeFirebase } from './src/services/firebase/initializeFirebase';

const firebaseClients = initializeFirebase(readFirebaseOptions());
const firebaseServices = createFirebaseServices(firebaseClients);

const { App } = createApp({
  ...createDeviceServices(),
  ...firebaseServices,
  dashboardUrl: getDeployedDashboardUrl(firebaseClients.functions),
  billing: unavailableBilling,
  calendars: createDeviceCalendarAccess(createProviderAuthorizers(firebaseServices.callFunction)),
});

registerRootComponent(App);
