import { Platform } from 'react-native';

import type { CalendarAccess } from '../../src/services/calendars/calendarAccess';
import type { Keychain } from '../../src/services/calendars/chunkedKeychain';
import { createCredentialStore } from '../../src/services/calendars/credentialStore';
import { createDeviceCalendarAccess } from '../../src/services/calendars/deviceCalendarAccess';
import { createFakeAuthorizer } from './fakeAuthorizer';

/** Outlives a reload of the tab, and shares nothing with the app's storage. */
const fakeBrowserKeychain: Keychain = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** A phone keeps its real keychain and calendars. Only the providers' consent is fake there. */
export function createDevCalendarAccess(): CalendarAccess {
  const access = createDeviceCalendarAccess({
    google: createFakeAuthorizer(),
    microsoft: createFakeAuthorizer(),
  });
  return Platform.OS === 'web'
    ? { ...access, credentials: createCredentialStore(fakeBrowserKeychain) }
    : access;
}
