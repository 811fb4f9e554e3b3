import type { CalendarResult } from '../../domain/calendars/calendarResult';
import {
  LIST_CALENDARS,
  type OAuthAccess,
  type OAuthProvider,
} from '../../domain/callables/calendars';
import type { CalendarAuthorizer } from './calendarAccess';
import {
  CALENDAR_CALL_OPTIONS,
  callSyncCalendar,
  type CalendarSource,
  type SourceContext,
} from './calendarSource';
import { flattenCallResult } from './flattenCallResult';

/** The refresh token is the stored credential. The access token stays in memory. */
export function createOAuthSource(
  provider: OAuthProvider,
  authorizer: CalendarAuthorizer,
  context: SourceContext,
): CalendarSource {
  const { workspaceId, credential, callFunction } = context;
  let accessToken: string | null = null;

  /** Runs `sendRequest`, and refreshes the access token once if it is missing or refused. */
  async function callWithToken<Data>(
    sendRequest: (source: OAuthAccess) => Promise<CalendarResult<Data>>,
  ): Promise<CalendarResult<Data>> {
    const refreshToken = await credential.read();
    if (refreshToken === null) return { status: 'failed', reason: 'notOnDevice' };
    if (accessToken !== null) {
      const result = await sendRequest({ provider, accessToken });
      if (result.status === 'ok' || result.reason !== 'unauthorized') return result;
      accessToken = null;
    }

    const refresh = await authorizer.refreshTokens(refreshToken);
    if (refresh.status === 'failed') return refresh;
    await credential.replace(refreshToken, refresh.data.refreshToken ?? refreshToken);
    accessToken = refresh.data.accessToken;
    return sendRequest({ provider, accessToken });
  }

  return {
    credential,
    async requestAccess() {
      const consent = await authorizer.requestConsent();
      if (consent.status === 'failed') return consent;
      if (consent.data.refreshToken === null)
        return { status: 'failed', reason: 'authorizationFailed' };
      await credential.write(consent.data.refreshToken);
      accessToken = consent.data.accessToken;
      return { status: 'ok', data: null };
    },
    listCalendars: () =>
      callWithToken(async (source) =>
        flattenCallResult(
          await callFunction(LIST_CALENDARS, { workspaceId, source }, CALENDAR_CALL_OPTIONS),
        ),
      ),
    syncEvents: (calendarIds) =>
      callWithToken((source) => callSyncCalendar(context, calendarIds, source)),
  };
}
