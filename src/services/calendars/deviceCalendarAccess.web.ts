import type { CalendarAccess } from './calendarAccess';

/** A browser has no keychain, so it only shows the events that a phone has imported. */
export function createDeviceCalendarAccess(
  authorizers: CalendarAccess['authorizers'],
): CalendarAccess {
  return { credentials: null, authorizers, phoneCalendars: null };
}
