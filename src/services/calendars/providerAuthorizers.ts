import { Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

import { AUTHORIZATION_RETURN_URL } from '../../domain/calendars/authorization';
import { EXCHANGE_GOOGLE_GRANT } from '../../domain/callables/calendars';
import type { CallFunction } from '../callFunction';
import type { CalendarAccess, CalendarAuthorizer } from './calendarAccess';
import { flattenCallResult } from './flattenCallResult';
import { createOAuthAuthorizer, createPublicExchange } from './oauthAuthorizer';

const GOOGLE_TOKEN_ENDPOINT = 'https://oauth2.googleapis.com/token';
const MICROSOFT_OAUTH_URL = 'https://login.microsoftonline.com/common/oauth2/v2.0';

const GOOGLE_CONSENT = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  scopes: [
    'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
    'https://www.googleapis.com/auth/calendar.events.readonly',
  ],
  // Google returns a refresh token only for offline access, and only after its consent page.
  prompt: [Prompt.SelectAccount, Prompt.Consent],
  extraParams: { access_type: 'offline' },
};

function createGoogleIosAuthorizer(): CalendarAuthorizer | null {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!clientId) return null;
  const scheme = clientId.split('.').reverse().join('.');
  return createOAuthAuthorizer({
    ...GOOGLE_CONSENT,
    clientId,
    redirectUri: `${scheme}:/oauthredirect`,
    exchangeGrant: createPublicExchange(clientId, GOOGLE_TOKEN_ENDPOINT),
  });
}

/** Google refuses custom-scheme redirects on Android, so the functions act as a Web client. */
function createGoogleAndroidAuthorizer(callFunction: CallFunction): CalendarAuthorizer | null {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const redirectUri = process.env.EXPO_PUBLIC_GOOGLE_REDIRECT_URL;
  if (!clientId || !redirectUri) return null;
  return createOAuthAuthorizer({
    ...GOOGLE_CONSENT,
    clientId,
    redirectUri,
    returnUrl: AUTHORIZATION_RETURN_URL,
    exchangeGrant: async (grant) =>
      flattenCallResult(await callFunction(EXCHANGE_GOOGLE_GRANT, grant)),
  });
}

function createMicrosoftAuthorizer(): CalendarAuthorizer | null {
  const clientId = process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID;
  if (!clientId) return null;
  return createOAuthAuthorizer({
    authorizationEndpoint: `${MICROSOFT_OAUTH_URL}/authorize`,
    scopes: ['Calendars.Read', 'offline_access'],
    prompt: Prompt.SelectAccount,
    clientId,
    redirectUri: AUTHORIZATION_RETURN_URL,
    exchangeGrant: createPublicExchange(clientId, `${MICROSOFT_OAUTH_URL}/token`),
  });
}

/** Returns the authorisers of the live providers for which this build has an OAuth client. */
export function createProviderAuthorizers(
  callFunction: CallFunction,
): CalendarAccess['authorizers'] {
  return {
    google:
      Platform.OS === 'ios'
        ? createGoogleIosAuthorizer()
        : createGoogleAndroidAuthorizer(callFunction),
    microsoft: createMicrosoftAuthorizer(),
  };
}
