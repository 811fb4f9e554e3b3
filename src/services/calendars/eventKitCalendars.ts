// The functions of the same names in the package's root type-check, but throw.
import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  getAttendeesForEventAsync,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
  type Event,
} from 'expo-calendar/legacy';

import { normalizeEventTitle } from '../../domain/calendars/eventWrites';
import type { PhoneEvent } from '../../domain/callables/calendars';
import type { PhoneCalendars } from './calendarAccess';

async function isSkipped(event: Event): Promise<boolean> {
  if (event.allDay || event.status === EventStatus.CANCELED) return true;
  // Only an invitation has an organiser, and attendees cost one native call for each event.
  if (!event.organizer) return false;
  const attendees = await getAttendeesForEventAsync(event.id, {
    instanceStartDate: event.startDate,
  });
  return attendees.some(
    ({ isCurrentUser, status }) => isCurrentUser && status === AttendeeStatus.DECLINED,
  );
}

/** The occurrences of a series share an id. Their original start stays the same when they move. */
function getOccurrenceId(event: Event): string {
  if (!event.recurrenceRule && !event.isDetached) return event.id;
  return `${event.id}/${new Date(event.originalStartDate ?? event.startDate).getTime()}`;
}

function convertEvent(event: Event): PhoneEvent {
  return {
    calendar_id: event.calendarId,
    provider_event_id: getOccurrenceId(event),
    title: normalizeEventTitle(event.title),
    start: new Date(event.startDate).getTime(),
    end: new Date(event.endDate).getTime(),
  };
}

export const eventKitCalendars: PhoneCalendars = {
  hasPermission: async () => (await getCalendarPermissionsAsync()).granted,
  requestPermission: async () => (await requestCalendarPermissionsAsync()).granted,
  async listCalendars() {
    // Without the entity type, the call also needs the Reminders permission.
    const calendars = await getCalendarsAsync(EntityTypes.EVENT);
    return calendars.map(({ id, title, allowsModifications }) => ({
      id,
      name: title,
      // The read-only calendars are birthdays, holidays and subscriptions.
      isDefault: allowsModifications,
    }));
  },
  async listEvents(calendarIds, { start, end }) {
    const events = await getEventsAsync(calendarIds, new Date(start), new Date(end));
    const skipFlags = await Promise.all(events.map(isSkipped));
    return events.filter((_event, index) => !skipFlags[index]).map(convertEvent);
  },
};
