import { getAttendeesForEventAsync, getEventsAsync } from 'expo-calendar/legacy';
import { openAuthSessionAsync } from 'expo-web-browser';

import { eventKitCalendars } from './eventKitCalendars';
import { createOAuthAuthorizer, createPublicExchange } from './oauthAuthorizer';
import { createProviderAuthorizers } from './providerAuthorizers';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/Crypto.types'),
  getRandomValues: (bytes) => bytes,
  digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-calendar/legacy', () => ({
  AttendeeStatus: { DECLINED: 'declined' },
  EventStatus: { CANCELED: 'canceled' },
  getEventsAsync: jest.fn(),
  getAttendeesForEventAsync: jest.fn(),
}));

const fetchMock = jest.fn();

beforeAll(() => {
  globalThis.fetch = fetchMock;
});

function getConsentParameters() {
  const [consentUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return Object.fromEntries(new URL(consentUrl).searchParams);
}

describe('createOAuthAuthorizer', () => {
  const authorizer = createOAuthAuthorizer({
    clientId: 'client',
    redirectUri: 'daystint://calendar-authorization',
    authorizationEndpoint: 'https://provider.test/authorize',
    exchangeGrant: createPublicExchange('client', 'https://provider.test/token'),
  });

  function mockConsentResponse(query) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (_consentUrl, returnUrl) => ({
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state: getConsentParameters().state, ...query })}`,
    }));
  }

  function mockTokenResponse(body) {
    fetchMock.mockResolvedValue({ headers: new Map(), json: async () => body });
  }

  test('requestConsent exchanges the code with its PKCE verifier', async () => {
    mockConsentResponse({ code: 'code1' });
    mockTokenResponse({ access_token: 'access', refresh_token: 'refresh' });

    expect(await authorizer.requestConsent()).toEqual({
      status: 'ok',
      data: { accessToken: 'access', refreshToken: 'refresh' },
    });
    expect(fetchMock.mock.lastCall[1].body).toMatch(/code_verifier=\w{128}/);
  });

  test.each([
    ['cancelled', { error: 'access_denied' }],
    ['adminConsentRequired', { error: 'access_denied', error_description: 'AADSTS90094: ...' }],
    ['authorizationFailed', { code: 'code1', state: 'other' }],
  ])('requestConsent fails as %s for the response %j', async (reason, query) => {
    mockConsentResponse(query);

    expect(await authorizer.requestConsent()).toEqual({ status: 'failed', reason });
  });

  test.each([
    ['unauthorized', 'invalid_grant'],
    ['providerError', 'temporarily_unavailable'],
  ])('refreshTokens fails as %s for the error %s', async (reason, error) => {
    mockTokenResponse({ error });

    expect(await authorizer.refreshTokens('refresh')).toEqual({ status: 'failed', reason });
  });

  test('refreshTokens fails as unavailable on a network failure', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    expect(await authorizer.refreshTokens('refresh')).toMatchObject({ reason: 'unavailable' });
  });
});

describe('createProviderAuthorizers', () => {
  const CLIENT_SETTINGS = {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'client',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'client',
    EXPO_PUBLIC_GOOGLE_REDIRECT_URL: 'https://functions.test/forwardGoogleAuthorization',
    EXPO_PUBLIC_MICROSOFT_CLIENT_ID: 'client',
  };

  afterEach(() => Object.keys(CLIENT_SETTINGS).forEach((name) => delete process.env[name]));

  test.each([
    [
      'google',
      'https://www.googleapis.com/auth/calendar.calendarlist.readonly https://www.googleapis.com/auth/calendar.events.readonly',
    ],
    ['microsoft', 'Calendars.Read offline_access'],
  ])('the %s consent URL has PKCE and read-only scopes', async (provider, scope) => {
    Object.assign(process.env, CLIENT_SETTINGS);
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

    await createProviderAuthorizers(jest.fn())[provider].requestConsent();

    expect(getConsentParameters()).toMatchObject({ scope, code_challenge_method: 'S256' });
  });

  test('a provider without a client id has no authoriser', () => {
    expect(createProviderAuthorizers(jest.fn())).toEqual({ google: null, microsoft: null });
  });
});

describe('eventKitCalendars', () => {
  function listEvents(fields) {
    const times = { startDate: '1970-01-01T02:00:00Z', endDate: '1970-01-01T03:00:00Z' };
    jest
      .mocked(getEventsAsync)
      .mockResolvedValue([{ id: 'A', calendarId: 'home', ...times, ...fields }]);
    return eventKitCalendars.listEvents(['home'], { start: 0, end: 1 });
  }

  test('listEvents converts an untitled single event', async () => {
    expect(await listEvents({})).toEqual([
      { calendar_id: 'home', provider_event_id: 'A', title: '', start: 7_200_000, end: 10_800_000 },
    ]);
  });

  test('listEvents identifies a moved occurrence by its original start', async () => {
    const events = await listEvents({
      isDetached: true,
      originalStartDate: '1970-01-01T01:00:00Z',
    });

    expect(events).toMatchObject([{ provider_event_id: 'A/3600000' }]);
  });

  test.each([{ allDay: true }, { status: 'canceled' }])('listEvents skips %j', async (fields) => {
    expect(await listEvents(fields)).toEqual([]);
  });

  test('listEvents skips an invitation that the user declined', async () => {
    jest
      .mocked(getAttendeesForEventAsync)
      .mockResolvedValue([{ isCurrentUser: true, status: 'declined' }]);

    expect(await listEvents({ organizer: { name: 'Sam' } })).toEqual([]);
  });
});
