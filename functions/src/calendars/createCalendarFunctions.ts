import { getSyncWindow } from '../../../src/domain/calendars/syncLimits';
import {
  EXCHANGE_GOOGLE_GRANT,
  LIST_CALENDARS,
  SYNC_CALENDAR,
  type OAuthAccess,
  type PhoneUpload,
  type SyncSummary,
} from '../../../src/domain/callables/calendars';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/domain/time/units';
import { createUserCallable, createWorkspaceCallable } from '../platform/callables';
import { createFailure } from '../platform/failures';
import { consumeQuota } from '../platform/rateLimits';
import { convertPhoneUpload } from './appleAdapter';
import { readSnapshot, type CalendarAdapter } from './calendarAdapter';
import type { CalendarSettings } from './calendarSettings';
import { disconnectCalendar } from './disconnectCalendar';
import { createGoogleAdapter } from './googleAdapter';
import { forwardGoogleAuthorization, requestGoogleTokens } from './googleWebClient';
import { createMicrosoftAdapter } from './microsoftAdapter';
import { settleProviderCall } from './ProviderError';
import { commitEventWrites, listEventWrites, type EventScope } from './storedEvents';

/** Leaves time for the writes within a function's 60 seconds. */
const PROVIDER_TIMEOUT_MS = 35 * MS_PER_SECOND;
/** All users share the app's quota at each provider. */
const CALL_LIMIT = { requestCount: 60, windowMs: MS_PER_MINUTE };

async function requireQuota(userId: string): Promise<void> {
  if (await consumeQuota(`calendars_${userId}`, [CALL_LIMIT])) {
    throw createFailure(
      'rateLimited',
      `Reached the limit of ${CALL_LIMIT.requestCount} calendar calls in a minute`,
    );
  }
}

export function createCalendarFunctions(settings: CalendarSettings) {
  function createAdapter({ provider, accessToken }: OAuthAccess): CalendarAdapter {
    const access = { accessToken, signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS) };
    return provider === 'google'
      ? createGoogleAdapter({ ...access, baseUrl: settings.addresses.googleApiUrl })
      : createMicrosoftAdapter({ ...access, baseUrl: settings.addresses.microsoftApiUrl });
  }

  async function syncEvents(
    scope: EventScope,
    source: OAuthAccess | PhoneUpload,
    calendarIds: readonly string[],
  ): Promise<SyncSummary> {
    const snapshot =
      source.provider === 'apple'
        ? convertPhoneUpload(source)
        : await readSnapshot(createAdapter(source), calendarIds, getSyncWindow(Date.now()));
    const writtenCount = await commitEventWrites(scope, await listEventWrites(scope, snapshot));
    return { writtenCount, missingCalendarCount: snapshot.missingCalendarCount };
  }

  return {
    listCalendars: createWorkspaceCallable(
      LIST_CALENDARS,
      { feature: 'calendars' },
      async ({ source }, { caller }) => {
        await requireQuota(caller.id);
        return settleProviderCall(createAdapter(source).listCalendars());
      },
    ),
    syncCalendar: createWorkspaceCallable(
      SYNC_CALENDAR,
      { feature: 'calendars' },
      async ({ workspaceId, source, calendarIds }, { caller }) => {
        await requireQuota(caller.id);
        const scope = { userId: caller.id, workspaceId, provider: source.provider };
        return settleProviderCall(syncEvents(scope, source, calendarIds));
      },
    ),
    disconnectCalendar,
    exchangeGoogleGrant: createUserCallable(EXCHANGE_GOOGLE_GRANT, async (grant, { caller }) => {
      await requireQuota(caller.id);
      return settleProviderCall(requestGoogleTokens(settings, grant));
    }),
    forwardGoogleAuthorization,
  };
}
