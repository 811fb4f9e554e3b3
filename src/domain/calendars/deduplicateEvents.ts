import type { ExternalEvent } from '../documents/externalEvent';

/**
 * Keeps one of the `events` that have the same title and times, as a meeting in two calendars does:
 * the first for which `isPreferred` is true, or else the first.
 */
export function deduplicateEvents<Event extends Pick<ExternalEvent, 'title' | 'start' | 'end'>>(
  events: readonly Event[],
  isPreferred: (event: Event) => boolean,
): Event[] {
  const eventsByKey = new Map<string, Event>();
  for (const event of events) {
    const key = JSON.stringify([event.title, event.start, event.end]);
    const previous = eventsByKey.get(key);
    if (!previous || (isPreferred(event) && !isPreferred(previous))) eventsByKey.set(key, event);
  }
  return [...eventsByKey.values()];
}
