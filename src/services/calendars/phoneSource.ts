import type { CalendarResult } from '../../domain/calendars/calendarResult';
import { MAX_EVENT_COUNT, getSyncWindow } from '../../domain/calendars/syncLimits';
import type { ProviderCalendar } from '../../domain/callables/calendars';
import type { PhoneCalendars } from './calendarAccess';
import { callSyncCalendar, type CalendarSource, type SourceContext } from './calendarSource';

/** The permission belongs to the app, so this credential records which account connected. */
const CONNECTED_MARKER = 'connected';

export function createPhoneSource(phone: PhoneCalendars, context: SourceContext): CalendarSource {
  const { credential } = context;

  async function listCalendars(): Promise<CalendarResult<ProviderCalendar[]>> {
    if ((await credential.read()) === null) return { status: 'failed', reason: 'notOnDevice' };
    if (!(await phone.hasPermission())) return { status: 'failed', reason: 'permissionDenied' };
    return { status: 'ok', data: await phone.listCalendars() };
  }

  return {
    credential,
    listCalendars,
    async requestAccess() {
      if (!(await phone.requestPermission()))
        return { status: 'failed', reason: 'permissionDenied' };
      await credential.write(CONNECTED_MARKER);
      return { status: 'ok', data: null };
    },
    async syncEvents(selectedIds) {
      const calendars = await listCalendars();
      if (calendars.status === 'failed') return calendars;
      const calendarIds = calendars.data
        .map(({ id }) => id)
        .filter((id) => selectedIds.includes(id));
      if (calendarIds.length === 0) {
        // Calendar ids are local to a device, so another iPhone has taken over the connection.
        await credential.remove();
        return { status: 'failed', reason: 'notOnDevice' };
      }

      const readAt = Date.now();
      const events = await phone.listEvents(calendarIds, getSyncWindow(readAt));
      if (events.length > MAX_EVENT_COUNT) return { status: 'failed', reason: 'tooManyEvents' };
      const result = await callSyncCalendar(context, calendarIds, {
        provider: 'apple',
        readAt,
        events,
      });
      if (result.status === 'failed') return result;
      const missingCalendarCount = selectedIds.length - calendarIds.length;
      return { status: 'ok', data: { ...result.data, missingCalendarCount } };
    },
  };
}
