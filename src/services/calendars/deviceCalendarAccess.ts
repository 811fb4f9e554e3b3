import type { CalendarAccess } from './calendarAccess';

export function createDeviceCalendarAccess(): CalendarAccess {
  return {};
}
