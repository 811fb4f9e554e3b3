import { warn } from 'firebase-functions/logger';

import { startCalendarServer } from '../../../dev/calendars/calendarServer';
import { getLocalCalendarSettings } from '../../../dev/calendars/calendarServerSettings';
import { buildReturnUrl, requestGoogleTokens } from './googleWebClient';
import { settleProviderCall } from './ProviderError';

jest.mock('firebase-functions/logger');

let server;
let settings;

beforeAll(async () => {
  server = await startCalendarServer(0);
  settings = getLocalCalendarSettings(server.url);
});
afterAll(() => server.close());

test('buildReturnUrl forwards only the authorisation result', () => {
  expect(buildReturnUrl({ code: '4/a&b', state: 's1', scope: 'calendar' })).toBe(
    'daystint://calendar-authorization?code=4%2Fa%26b&state=s1',
  );
});

test('requestGoogleTokens adds the client secret to a code and its verifier', async () => {
  await requestGoogleTokens(settings, {
    code: 'code1',
    codeVerifier: 'verifier',
    redirectUri: 'uri',
  });

  expect(server.tokenRequests.at(-1)).toEqual({
    grant_type: 'authorization_code',
    code: 'code1',
    code_verifier: 'verifier',
    redirect_uri: 'uri',
    client_id: 'demo-client',
    client_secret: 'demo-secret',
  });
});

test('a revoked refresh token fails as unauthorized', async () => {
  const result = await settleProviderCall(
    requestGoogleTokens(settings, { refreshToken: 'revoked' }),
  );

  expect(result).toEqual({ status: 'failed', reason: 'unauthorized' });
});

test('a revoked refresh token is not logged', async () => {
  await settleProviderCall(requestGoogleTokens(settings, { refreshToken: 'revoked' }));

  expect(JSON.stringify(jest.mocked(warn).mock.calls)).not.toContain('revoked');
});

test('requestGoogleTokens names the missing settings', async () => {
  const result = requestGoogleTokens(
    { ...settings, googleWebClient: {} },
    { refreshToken: 'token' },
  );

  await expect(result).rejects.toThrow('GOOGLE_WEB_CLIENT_ID and GOOGLE_WEB_CLIENT_SECRET');
});
