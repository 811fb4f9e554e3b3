import { DISCONNECT_CALENDAR } from '../../../src/domain/callables/calendars';
import { getExternalCalendarId } from '../../../src/domain/documents/externalCalendar';
import { createWorkspaceCallable } from '../platform/callables';
import { getCollection, reviseDocument } from '../platform/documents';
import { commitEventWrites, listEventRemovals } from './storedEvents';

export const disconnectCalendar = createWorkspaceCallable(
  DISCONNECT_CALENDAR,
  {},
  async ({ workspaceId, provider }, { caller }) => {
    const scope = { userId: caller.id, workspaceId, provider };
    await commitEventWrites(scope, await listEventRemovals(scope));

    // The connection goes last, so that the user can repeat an unfinished call.
    const connectionId = getExternalCalendarId(caller.id, workspaceId, provider);
    const reference = getCollection('externalCalendars').doc(connectionId);
    const connection = (await reference.get()).data();
    if (connection) await reference.set(reviseDocument(connection, { deleted_at: Date.now() }));
    return { status: 'ok', data: null } as const;
  },
);
