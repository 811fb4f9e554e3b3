import type { ProviderEvent } from '../../../src/domain/calendars/eventWrites';
import { MAX_EVENT_COUNT } from '../../../src/domain/calendars/syncLimits';
import type { ProviderCalendar } from '../../../src/domain/callables/calendars';
import type { TimeRange } from '../../../src/domain/time/ranges';
import { ProviderError } from './ProviderError';

/** Reads one provider's HTTP API. Each method rejects with a `ProviderError`. */
export interface CalendarAdapter {
  listCalendars(): Promise<ProviderCalendar[]>;
  /** Returns each occurrence that overlaps `range`, except cancelled, declined and all-day ones. */
  listEvents(calendarId: string, range: TimeRange): Promise<ProviderEvent[]>;
}

/** Everything that a provider's selected calendars hold inside `syncWindow`. */
export interface ProviderSnapshot {
  syncWindow: TimeRange;
  events: ProviderEvent[];
  missingCalendarCount: number;
}

/** Reads `calendarIds` in sequence, because providers limit the concurrent requests of a user. */
export async function readSnapshot(
  adapter: CalendarAdapter,
  calendarIds: readonly string[],
  syncWindow: TimeRange,
): Promise<ProviderSnapshot> {
  let events: ProviderEvent[] = [];
  let missingCalendarCount = 0;
  for (const calendarId of calendarIds) {
    try {
      events = events.concat(await adapter.listEvents(calendarId, syncWindow));
    } catch (error) {
      if (!(error instanceof ProviderError && error.reason === 'calendarMissing')) throw error;
      missingCalendarCount += 1;
    }
    if (events.length > MAX_EVENT_COUNT) {
      throw new ProviderError(
        'tooManyEvents',
        `Expected at most ${MAX_EVENT_COUNT} events, received ${events.length}`,
      );
    }
  }
  return { syncWindow, events, missingCalendarCount };
}
