import { getChangedFields } from '../changes/editableFields';
import type { ExternalEvent } from '../documents/externalEvent';
import { MAX_DESCRIPTION_LENGTH } from '../documents/limits';
import { intersectRanges, type TimeRange } from '../time/ranges';
import { deduplicateEvents } from './deduplicateEvents';

/** The fields of an event that come from its provider. */
export type ProviderEvent = Pick<
  ExternalEvent,
  'calendar_id' | 'provider_event_id' | 'etag' | 'title' | 'start' | 'end'
>;

/** Stores `event` as the document `id`; a null `event` removes that document. */
export interface EventWrite {
  id: string;
  event: ProviderEvent | null;
}

/** Returns a provider's `title` as a valid description. An untitled event has an empty one. */
export function normalizeEventTitle(title: string | null | undefined): string {
  return [...(title ?? '').trim()].slice(0, MAX_DESCRIPTION_LENGTH).join('');
}

/** Returns whether `write` would change `stored`. A locked event is never changed. */
export function isWriteNeeded({ event }: EventWrite, stored: ExternalEvent | undefined): boolean {
  if (stored?.locked) return false;
  if (!stored || stored.deleted_at !== null) return event !== null;
  return event === null || Object.keys(getChangedFields<ProviderEvent>(stored, event)).length > 0;
}

/** Returns the writes after which `storedEvents` match `eventsById` inside `syncWindow`, without duplicates. */
export function planEventWrites(
  storedEvents: readonly ExternalEvent[],
  eventsById: ReadonlyMap<string, ProviderEvent>,
  syncWindow: TimeRange,
): EventWrite[] {
  const storedById = new Map(storedEvents.map((stored) => [stored.id, stored]));
  const upserts = deduplicateEvents(
    [...eventsById].map(([id, event]) => ({ ...event, id })),
    ({ id }) => storedById.get(id)?.locked === true,
  ).map(({ id, ...event }) => ({ id, event }));
  const upsertIds = new Set(upserts.map(({ id }) => id));
  const removals = storedEvents
    .filter((stored) => !upsertIds.has(stored.id) && intersectRanges(stored, syncWindow))
    .map(({ id }) => ({ id, event: null }));
  return [...upserts, ...removals].filter((write) =>
    isWriteNeeded(write, storedById.get(write.id)),
  );
}
