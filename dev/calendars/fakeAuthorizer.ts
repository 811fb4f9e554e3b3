import type { CalendarAuthorizer } from '../../src/services/calendars/calendarAccess';
import { ACCESS_TOKEN_PREFIX } from './calendarServerSettings';

/** Grants access at once. Like Microsoft, it returns a new refresh token for every grant. */
export function createFakeAuthorizer(): CalendarAuthorizer {
  let grantCount = 0;

  async function issueTokens() {
    grantCount += 1;
    const data = {
      accessToken: `${ACCESS_TOKEN_PREFIX}-${grantCount}`,
      refreshToken: `demo-refresh-token-${grantCount}`,
    };
    return { status: 'ok', data } as const;
  }

  return { requestConsent: issueTokens, refreshTokens: issueTokens };
}
