import {
  AuthRequest,
  TokenError,
  exchangeCodeAsync,
  refreshAsync,
  type AuthRequestConfig,
} from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { getConsentFailure, getGrantFailure } from '../../domain/calendars/authorization';
import type { CalendarResult } from '../../domain/calendars/calendarResult';
import type { OAuthTokens, TokenGrant } from '../../domain/callables/calendars';
import { raceWithTimeout } from '../timeout';
import type { CalendarAuthorizer } from './calendarAccess';

type ExchangeGrant = (grant: TokenGrant) => Promise<CalendarResult<OAuthTokens>>;

interface OAuthClient extends AuthRequestConfig {
  authorizationEndpoint: string;
  /** The URL that reopens the app, when `redirectUri` only forwards to it. */
  returnUrl?: string;
  exchangeGrant: ExchangeGrant;
}

/** Returns the grant exchange of a public client, which has no secret. */
export function createPublicExchange(clientId: string, tokenEndpoint: string): ExchangeGrant {
  function requestTokens(grant: TokenGrant) {
    if ('refreshToken' in grant) return refreshAsync({ clientId, ...grant }, { tokenEndpoint });
    const { code, redirectUri, codeVerifier } = grant;
    const extraParams = { code_verifier: codeVerifier };
    return exchangeCodeAsync({ clientId, code, redirectUri, extraParams }, { tokenEndpoint });
  }

  async function exchangeGrant(grant: TokenGrant): Promise<CalendarResult<OAuthTokens>> {
    try {
      const { accessToken, refreshToken = null } = await requestTokens(grant);
      return { status: 'ok', data: { accessToken, refreshToken } };
    } catch (error) {
      const reason = error instanceof TokenError ? getGrantFailure(error.params) : 'unavailable';
      return { status: 'failed', reason };
    }
  }

  return (grant) =>
    raceWithTimeout(exchangeGrant(grant), { status: 'failed', reason: 'unavailable' });
}

/** Runs the authorisation code flow with PKCE in the system's browser. */
export function createOAuthAuthorizer(client: OAuthClient): CalendarAuthorizer {
  const {
    authorizationEndpoint,
    returnUrl = client.redirectUri,
    exchangeGrant,
    ...config
  } = client;
  return {
    async requestConsent() {
      const request = new AuthRequest({ ...config, usePKCE: true });
      const consentUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
      // `request.promptAsync` would wait for `redirectUri` instead of `returnUrl`.
      const session = await openAuthSessionAsync(consentUrl, returnUrl);
      if (session.type !== 'success') return { status: 'failed', reason: 'cancelled' };

      const response = request.parseReturnUrl(session.url);
      if (response.type === 'error')
        return { status: 'failed', reason: getConsentFailure(response.params) };
      const code = response.type === 'success' && response.params.code;
      const { codeVerifier, redirectUri } = request;
      if (!code || !codeVerifier) return { status: 'failed', reason: 'authorizationFailed' };
      return exchangeGrant({ code, codeVerifier, redirectUri });
    },
    refreshTokens: (refreshToken) => exchangeGrant({ refreshToken }),
  };
}
