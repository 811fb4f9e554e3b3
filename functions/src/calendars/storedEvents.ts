import { getFirestore } from 'firebase-admin/firestore';

import {
  isWriteNeeded,
  planEventWrites,
  type EventWrite,
  type ProviderEvent,
} from '../../../src/domain/calendars/eventWrites';
import type { CalendarProvider } from '../../../src/domain/documents/externalCalendar';
import type { ExternalEvent } from '../../../src/domain/documents/externalEvent';
import { buildSyncFields, getCollection, reviseDocument } from '../platform/documents';
import { hashDocumentId } from '../platform/hashDocumentId';
import { matchPhoneEvents } from './appleAdapter';
import type { ProviderSnapshot } from './calendarAdapter';

const TRANSACTION_SIZE = 250;

/** Selects the events of one connection. */
export interface EventScope {
  userId: string;
  workspaceId: string;
  provider: CalendarProvider;
}

function queryEvents({ userId, workspaceId, provider }: EventScope) {
  return getCollection('externalEvents')
    .where('workspace_id', '==', workspaceId)
    .where('user_id', '==', userId)
    .where('provider', '==', provider);
}

/** A provider's event id is unique only within its calendar. */
function getEventId({ userId, workspaceId, provider }: EventScope, event: ProviderEvent): string {
  return hashDocumentId(
    JSON.stringify([userId, workspaceId, provider, event.calendar_id, event.provider_event_id]),
  );
}

function applyWrite(
  { userId, workspaceId, provider }: EventScope,
  write: EventWrite,
  stored: ExternalEvent | undefined,
): ExternalEvent | null {
  const { id, event } = write;
  if (!isWriteNeeded(write, stored)) return null;
  if (stored) return reviseDocument(stored, { ...event, deleted_at: event ? null : Date.now() });
  const initialFields = { user_id: userId, provider, project_id: null, locked: false };
  return event && { ...buildSyncFields(id, workspaceId), ...initialFields, ...event };
}

/** Returns the writes that bring the stored events of `scope` up to date with `snapshot`. */
export async function listEventWrites(
  scope: EventScope,
  { events, syncWindow }: ProviderSnapshot,
): Promise<EventWrite[]> {
  const { docs } = await queryEvents(scope).where('end', '>', syncWindow.start).get();
  const storedEvents = docs.map((snapshot) => snapshot.data());
  const matchedIds = scope.provider === 'apple' ? matchPhoneEvents(events, storedEvents) : null;
  const eventsById = new Map(
    events
      // An event without a duration is a reminder, and has no time to track.
      .filter(({ start, end }) => end > start)
      .map((event) => [matchedIds?.get(event) ?? getEventId(scope, event), event]),
  );
  return planEventWrites(storedEvents, eventsById, syncWindow);
}

/** Returns the writes that remove every unlocked event of `scope`, at any date. */
export async function listEventRemovals(scope: EventScope): Promise<EventWrite[]> {
  const query = queryEvents(scope).where('locked', '==', false).where('deleted_at', '==', null);
  const { docs } = await query.select().get();
  return docs.map(({ id }) => ({ id, event: null }));
}

/** Reads each document again, because the user may have locked it since `writes` were listed. */
function commitTransaction(scope: EventScope, writes: readonly EventWrite[]): Promise<number> {
  const collection = getCollection('externalEvents');
  return getFirestore().runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...writes.map(({ id }) => collection.doc(id)));
    const documents = writes.flatMap(
      (write, index) => applyWrite(scope, write, snapshots[index]?.data()) ?? [],
    );
    documents.forEach((document) => transaction.set(collection.doc(document.id), document));
    return documents.length;
  });
}

/** Resolves to the number of documents that `writes` changed. */
export async function commitEventWrites(
  scope: EventScope,
  writes: readonly EventWrite[],
): Promise<number> {
  let writtenCount = 0;
  for (let offset = 0; offset < writes.length; offset += TRANSACTION_SIZE) {
    writtenCount += await commitTransaction(scope, writes.slice(offset, offset + TRANSACTION_SIZE));
  }
  return writtenCount;
}
