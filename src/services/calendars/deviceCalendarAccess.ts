import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import type { CalendarAccess } from './calendarAccess';
import { createCredentialStore } from './credentialStore';
import { eventKitCalendars } from './eventKitCalendars';

/** A rotated token can still be saved after the screen locks, and no backup carries it. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceCalendarAccess(
  authorizers: CalendarAccess['authorizers'],
): CalendarAccess {
  return {
    credentials: createCredentialStore({
      getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
    }),
    authorizers,
    phoneCalendars: Platform.OS === 'ios' ? eventKitCalendars : null,
  };
}
