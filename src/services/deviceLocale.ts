import { getCalendars, getLocales } from 'expo-localization';

import type { WorkspaceFields } from '../domain/documents/workspace';

export type RegionalDefaults = Pick<WorkspaceFields, 'currency' | 'time_zone' | 'week_start'>;

/** Returns the settings that a new workspace takes from the device. */
export function getRegionalDefaults(): RegionalDefaults {
  const [calendar] = getCalendars();
  const [locale] = getLocales();
  return {
    currency: locale.currencyCode ?? 'USD',
    time_zone: calendar.timeZone ?? 'UTC',
    // expo-localization numbers weekdays from 1 for Sunday.
    week_start: calendar.firstWeekday ? calendar.firstWeekday - 1 : 1,
  };
}
