import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { AUTHORIZATION_RETURN_URL } from '../../../src/domain/calendars/authorization';
import type { OAuthTokens, TokenGrant } from '../../../src/domain/callables/calendars';
import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { createFailure } from '../platform/failures';
import type { CalendarSettings } from './calendarSettings';
import { ProviderError } from './ProviderError';
import { fetchJson } from './readPages';

// Google refuses custom-scheme redirects on Android, which therefore uses a Web OAuth client.
// That kind of client needs an HTTPS redirect, and a secret that an app cannot keep.

const TOKEN_TIMEOUT_MS = 10 * MS_PER_SECOND;
const FORWARDED_PARAMETERS = ['code', 'state', 'error'];

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string().optional() });
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

/** Returns the app's fixed URL with the authorisation result in `query`. */
export function buildReturnUrl(query: Record<string, unknown>): string {
  const parameters = new URLSearchParams();
  for (const name of FORWARDED_PARAMETERS) {
    const value = query[name];
    if (typeof value === 'string') parameters.set(name, value);
  }
  return `${AUTHORIZATION_RETURN_URL}?${parameters}`;
}

/** The code that this forwards is useless without the PKCE verifier, which stays in the app. */
export const forwardGoogleAuthorization = onRequest((request, response) => {
  response.set('Cache-Control', 'no-store').redirect(buildReturnUrl(request.query));
});

function getGrantParameters(grant: TokenGrant): Record<string, string> {
  if ('refreshToken' in grant)
    return { grant_type: 'refresh_token', refresh_token: grant.refreshToken };
  return {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  };
}

/** Exchanges `grant` for tokens, and keeps neither. */
export async function requestGoogleTokens(
  { addresses, googleWebClient: { id, secret } }: CalendarSettings,
  grant: TokenGrant,
): Promise<OAuthTokens> {
  if (!id || !secret) {
    throw createFailure(
      'notConfigured',
      'GOOGLE_WEB_CLIENT_ID and GOOGLE_WEB_CLIENT_SECRET must be set',
    );
  }
  const { status, body } = await fetchJson(addresses.googleTokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      ...getGrantParameters(grant),
      client_id: id,
      client_secret: secret,
    }),
    signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
  });
  const tokens = tokensSchema.safeParse(body).data;
  if (!tokens) {
    const reason = invalidGrantSchema.safeParse(body).success ? 'unauthorized' : 'providerError';
    throw new ProviderError(reason, `The token response has HTTP status ${status} and no token`);
  }
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null };
}
