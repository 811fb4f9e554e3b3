import type { CalendarResult } from '../../domain/calendars/calendarResult';
import type { CallResult } from '../../domain/callables/callable';

/** Merges the failure of a calendar callable itself with the provider failure in its response. */
export function flattenCallResult<Data>(
  result: CallResult<CalendarResult<Data>>,
): CalendarResult<Data> {
  if (result.status === 'ok') return result.data;
  switch (result.reason) {
    case 'planRequired':
    case 'rateLimited':
    case 'notConfigured':
      return { status: 'failed', reason: result.reason };
    default:
      return { status: 'failed', reason: 'unavailable' };
  }
}
