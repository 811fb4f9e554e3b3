import { createFakeAuthorizer } from '../../dev/calendars/fakeAuthorizer';
import type { PhoneEvent, ProviderCalendar } from '../../src/domain/callables/calendars';
import type { CalendarAccess, PhoneCalendars } from '../../src/services/calendars/calendarAccess';
import { createCredentialStore } from '../../src/services/calendars/credentialStore';
import { FakeStorage } from './fakeStorage';

/** Enforces the key format and the size limit of expo-secure-store. */
export class FakeKeychain extends FakeStorage {
  override async setItem(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid keychain key ${key}`);
    if (value.length > 2048) throw new Error(`Value of ${value.length} characters is too long`);
    await super.setItem(key, value);
  }
}

class FakePhoneCalendars implements PhoneCalendars {
  isPermissionGranted = true;
  calendars: ProviderCalendar[] = [{ id: 'home', name: 'Home', isDefault: true }];
  events: PhoneEvent[] = [];

  hasPermission = async () => this.isPermissionGranted;
  requestPermission = async () => this.isPermissionGranted;
  listCalendars = async () => this.calendars;
  listEvents = async () => this.events;
}

export function createFakeCalendarAccess() {
  const keychain = new FakeKeychain();
  const access = {
    credentials: createCredentialStore(keychain),
    authorizers: { google: createFakeAuthorizer(), microsoft: createFakeAuthorizer() },
    phoneCalendars: new FakePhoneCalendars(),
  } satisfies CalendarAccess;
  return { ...access, keychain };
}
