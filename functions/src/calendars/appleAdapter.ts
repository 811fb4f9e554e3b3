import type { ProviderEvent } from '../../../src/domain/calendars/eventWrites';
import { getSyncWindow } from '../../../src/domain/calendars/syncLimits';
import type { PhoneUpload } from '../../../src/domain/callables/calendars';
import type { ExternalEvent } from '../../../src/domain/documents/externalEvent';
import { groupByKey } from '../../../src/domain/maps/groupByKey';
import { hashDocumentId } from '../platform/hashDocumentId';
import type { ProviderSnapshot } from './calendarAdapter';

/** EventKit has no etag, so a hash of the title and times serves as one. */
export function convertPhoneUpload({ readAt, events }: PhoneUpload): ProviderSnapshot {
  return {
    syncWindow: getSyncWindow(readAt),
    events: events.map((event) => ({
      ...event,
      etag: hashDocumentId(JSON.stringify([event.title, event.start, event.end])),
    })),
    missingCalendarCount: 0,
  };
}

/**
 * Returns the id of the stored document for each of `events` that has one. EventKit's ids differ
 * between iPhones, so an event with an unknown id matches one imported with its title and times.
 */
export function matchPhoneEvents(
  events: readonly ProviderEvent[],
  storedEvents: readonly ExternalEvent[],
): Map<ProviderEvent, string> {
  const matches = new Map<ProviderEvent, string>();
  const unmatched = new Set(storedEvents.filter((stored) => stored.deleted_at === null));

  function matchByKey(getKey: (event: ProviderEvent) => string) {
    const candidatesByKey = groupByKey(unmatched, getKey);
    for (const event of events.filter((candidate) => !matches.has(candidate))) {
      const stored = candidatesByKey.get(getKey(event))?.shift();
      if (!stored) continue;
      matches.set(event, stored.id);
      unmatched.delete(stored);
    }
  }

  matchByKey((event) => event.provider_event_id);
  matchByKey((event) => event.etag);
  return matches;
}
