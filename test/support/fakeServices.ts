import { createStore } from 'zustand/vanilla';

import { createFakeBilling } from '../../dev/fakeBilling';
import type { SessionUser } from '../../src/services/authentication';
import type { Services } from '../../src/services/services';
import { TEST_USER } from './documents';
import { createFakeAuthentication } from './fakeAuthentication';
import { createFakeCalendarAccess } from './fakeCalendarAccess';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFunctions } from './fakeFunctions';
import { FakeNotifications } from './fakeNotifications';
import { FakeStorage } from './fakeStorage';

export function createFakeConnectivity() {
  const store = createStore<boolean>(() => true);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: (isOnline: boolean) => store.setState(isOnline),
  };
}

let idCount = 0;

function createSequentialId(): string {
  idCount += 1;
  return `id${idCount}`;
}

export function createFakeServices(user: SessionUser | null = TEST_USER) {
  const functions = createFakeFunctions();
  const services = {
    storage: new FakeStorage(),
    connectivity: createFakeConnectivity(),
    notifications: new FakeNotifications(),
    createId: createSequentialId,
    auth: createFakeAuthentication(user),
    callFunction: functions.callFunction,
    database: createFakeDatabase(),
    dashboardUrl: 'https://functions.example.com/getDashboard',
    billing: createFakeBilling(),
    calendars: createFakeCalendarAccess(),
  } satisfies Services;
  return { ...services, functions };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
