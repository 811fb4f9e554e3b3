import { z } from 'zod';

import type { ProviderCalendar, SyncSummary } from '../callables/calendars';
import type { ChangeContext } from '../changes/changeContext';
import {
  MAX_CALENDAR_COUNT,
  getExternalCalendarId,
  type CalendarProvider,
  type ExternalCalendar,
  type ExternalCalendarFields,
} from '../documents/externalCalendar';
import { hasFeature } from '../plans/entitlements';
import { findUploadRestriction } from '../sync/refusals';
import { CALENDAR_FAILURES, type CalendarFailure, type CalendarResult } from './calendarResult';

// A connection is the `ExternalCalendar` of one user, workspace and provider.

type Membership = Pick<ChangeContext, 'workspace' | 'member'>;

export const calendarSelectionSchema = z.object({
  calendarIds: z.array(z.string()).min(1).max(MAX_CALENDAR_COUNT),
});

export function getConnectionId({ member }: Membership, provider: CalendarProvider): string {
  return getExternalCalendarId(member.user_id, member.workspace_id, provider);
}

export function findConnection(
  context: Membership & Pick<ChangeContext, 'tables'>,
  provider: CalendarProvider,
): ExternalCalendar | undefined {
  return context.tables.externalCalendars.get(getConnectionId(context, provider));
}

export function canSyncCalendars(membership: Membership): boolean {
  return hasFeature(membership.workspace.plan, 'calendars') && !findUploadRestriction(membership);
}

/** Returns the ids of `previousIds` that are still among `calendars`, or else the default ones, or else all. */
export function selectCalendarIds(
  calendars: readonly ProviderCalendar[],
  previousIds: readonly string[],
): string[] {
  const previous = calendars.filter(({ id }) => previousIds.includes(id));
  const defaults = calendars.filter(({ isDefault }) => isDefault);
  const selected = [previous, defaults].find((group) => group.length > 0) ?? calendars;
  return selected.slice(0, MAX_CALENDAR_COUNT).map(({ id }) => id);
}

/** Returns the fields of `connection` that record a sync which ended at `now` with `result`. */
export function getSyncResultFields(
  connection: ExternalCalendar,
  result: CalendarResult<SyncSummary>,
  now: number,
): Partial<ExternalCalendarFields> {
  if (result.status === 'ok') {
    return result.data.missingCalendarCount > 0
      ? { last_sync_at: now, status: 'error', error: 'calendarMissing' }
      : { last_sync_at: now, status: 'ok', error: null };
  }
  if (result.reason === 'unauthorized') return { status: 'reauth', error: result.reason };
  // Another device may hold the credential, and only a success ends `reauth`.
  if (result.reason === 'notOnDevice' || connection.status === 'reauth') return {};
  return { status: 'error', error: result.reason };
}

/** Returns why the last sync of `connection` failed, or null when it succeeded. */
export function findConnectionFailure({ status, error }: ExternalCalendar): CalendarFailure | null {
  if (status === 'ok') return null;
  if (status === 'reauth') return 'unauthorized';
  return CALENDAR_FAILURES.find((failure) => failure === error) ?? 'providerError';
}
