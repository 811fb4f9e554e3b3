import { setTimeout as delay } from 'node:timers/promises';

import { startCalendarServer } from '../../../dev/calendars/calendarServer';
import { ACCESS_TOKEN_PREFIX } from '../../../dev/calendars/calendarServerSettings';
import {
  WORK_CALENDAR,
  buildServedEvent,
  resetProviderState,
} from '../../../test/support/calendarDocuments';
import { setTimeZone } from '../../../test/support/timeZone';
import { readSnapshot } from './calendarAdapter';
import { createGoogleAdapter } from './googleAdapter';
import { createMicrosoftAdapter } from './microsoftAdapter';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

const START = Date.parse('2027-01-13T13:00+01:00');
const JANUARY = { start: Date.parse('2027-01-01'), end: Date.parse('2027-02-01') };
const ADAPTER_FACTORIES = { google: createGoogleAdapter, microsoft: createMicrosoftAdapter };

let server;

beforeAll(async () => {
  server = await startCalendarServer(0);
});
beforeEach(() => jest.mocked(delay).mockClear());
afterAll(() => server.close());

function createFixture(provider, state = {}, accessToken = ACCESS_TOKEN_PREFIX) {
  const defaults = { events: [buildServedEvent(START)] };
  const { requests } = Object.assign(
    resetProviderState(server.providers[provider]),
    defaults,
    state,
  );
  const adapter = ADAPTER_FACTORIES[provider]({
    baseUrl: `${server.url}/${provider}`,
    accessToken,
    signal: new AbortController().signal,
  });
  return { adapter, requests, listEvents: () => adapter.listEvents('work', JANUARY) };
}

describe.each(['google', 'microsoft'])('%s', (provider) => {
  test('an event at 13:00+01:00 starts at 14:00 on a device at +02:00', async () => {
    setTimeZone('Europe/Helsinki');

    const [event] = await createFixture(provider).listEvents();

    expect(new Date(event.start).toTimeString()).toMatch(/^14:00:00/);
  });

  test('listEvents continues after an empty page', async () => {
    const { listEvents } = createFixture(provider, { hasEmptyFirstPage: true });

    expect(await listEvents()).toMatchObject([{ title: 'Design review' }]);
  });

  test('listCalendars returns the calendars of every page', async () => {
    const calendars = [WORK_CALENDAR, { id: 'home', name: 'Home', isDefault: false }];
    const { adapter } = createFixture(provider, { calendars, pageSize: 1 });

    expect(await adapter.listCalendars()).toEqual(calendars);
  });

  test('listEvents gives an untitled event an empty title', async () => {
    const events = [buildServedEvent(START, { title: undefined })];

    expect(await createFixture(provider, { events }).listEvents()).toMatchObject([{ title: '' }]);
  });

  test.each(['allDay', 'cancelled', 'declined'])(
    'listEvents skips an event that is %s',
    async (kind) => {
      const events = [buildServedEvent(START, { kind })];

      expect(await createFixture(provider, { events }).listEvents()).toEqual([]);
    },
  );

  test('listEvents reads a calendar whose id has URL delimiters', async () => {
    const calendarId = 'team/a#b?c@example.com';
    const { adapter } = createFixture(provider, {
      calendars: [{ ...WORK_CALENDAR, id: calendarId }],
      events: [buildServedEvent(START, { calendarId })],
    });

    expect(await adapter.listEvents(calendarId, JANUARY)).toHaveLength(1);
  });

  test('listEvents fails as unauthorized on HTTP 401', async () => {
    const { listEvents } = createFixture(provider, {}, 'expired-token');

    await expect(listEvents()).rejects.toMatchObject({ reason: 'unauthorized' });
  });

  test('listEvents fails as accessDenied on an HTTP 403 that is no rate limit', async () => {
    const scriptedResponses = [{ status: 403, reason: 'insufficientPermissions' }];
    const { listEvents } = createFixture(provider, { scriptedResponses });

    await expect(listEvents()).rejects.toMatchObject({ reason: 'accessDenied' });
  });

  test('listEvents retries HTTP 429 after the time in Retry-After', async () => {
    const scriptedResponses = [{ status: 429, headers: { 'Retry-After': '7' } }];

    expect(await createFixture(provider, { scriptedResponses }).listEvents()).toHaveLength(1);
    expect(jest.mocked(delay).mock.calls).toEqual([[7000]]);
  });

  test('listEvents fails as rateLimited after three retries with doubling delays', async () => {
    const scriptedResponses = new Array(4).fill({ status: 429 });
    const { listEvents } = createFixture(provider, { scriptedResponses });

    await expect(listEvents()).rejects.toMatchObject({ reason: 'rateLimited' });
    expect(jest.mocked(delay).mock.calls).toEqual([[1000], [2000], [4000]]);
  });

  test('listEvents fails as rateLimited when Retry-After is an hour', async () => {
    const scriptedResponses = [{ status: 429, headers: { 'Retry-After': '3600' } }];
    const { listEvents } = createFixture(provider, { scriptedResponses });

    await expect(listEvents()).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('listEvents fails on an HTTP 200 whose body is no page', async () => {
    const { listEvents } = createFixture(provider, {
      scriptedResponses: [{ status: 200, body: {} }],
    });

    await expect(listEvents()).rejects.toMatchObject({ reason: 'providerError' });
  });

  test('readSnapshot reads the other calendars when one no longer exists', async () => {
    const snapshot = await readSnapshot(
      createFixture(provider).adapter,
      ['deleted', 'work'],
      JANUARY,
    );

    expect(snapshot).toMatchObject({ missingCalendarCount: 1, events: [{ calendar_id: 'work' }] });
  });

  test('readSnapshot fails when a later page has HTTP 404', async () => {
    const scriptedResponses = [null, { status: 404 }];
    const { adapter } = createFixture(provider, { hasEmptyFirstPage: true, scriptedResponses });

    await expect(readSnapshot(adapter, ['work'], JANUARY)).rejects.toMatchObject({
      reason: 'providerError',
    });
  });

  test('the calendar API receives only GET requests', async () => {
    const { adapter, listEvents, requests } = createFixture(provider, { hasEmptyFirstPage: true });

    await adapter.listCalendars();
    await listEvents();

    expect(requests.map(({ method }) => method)).toEqual(['GET', 'GET', 'GET', 'GET']);
  });
});

test('the Google adapter retries an HTTP 403 that is a rate limit', async () => {
  const scriptedResponses = [{ status: 403, reason: 'userRateLimitExceeded' }];

  expect(await createFixture('google', { scriptedResponses }).listEvents()).toHaveLength(1);
});

test('the Google adapter asks for single occurrences', async () => {
  const { listEvents, requests } = createFixture('google');

  await listEvents();

  expect(requests[0].url).toContain('singleEvents=true');
});

test.each(['workingLocation', 'birthday'])(
  'the Google adapter skips the type %s',
  async (eventType) => {
    const start = { dateTime: '2027-01-13T09:00:00Z' };
    const end = { dateTime: '2027-01-13T17:00:00Z' };
    const body = { etag: '1', items: [{ id: 'office', eventType, start, end }] };
    const { listEvents } = createFixture('google', { scriptedResponses: [{ status: 200, body }] });

    expect(await listEvents()).toEqual([]);
  },
);

test('the Microsoft adapter asks for immutable ids on every page', async () => {
  const { listEvents, requests } = createFixture('microsoft', { hasEmptyFirstPage: true });

  await listEvents();

  expect(requests.map(({ headers }) => headers.prefer)).toEqual([
    'IdType="ImmutableId"',
    'IdType="ImmutableId"',
  ]);
});

test('the Microsoft adapter sends no request to a next link with another origin', async () => {
  const otherServer = await startCalendarServer(0);
  const body = { value: [], '@odata.nextLink': `${otherServer.url}/microsoft/me/calendars` };
  const { adapter } = createFixture('microsoft', { scriptedResponses: [{ status: 200, body }] });

  const result = adapter.listCalendars().finally(otherServer.close);

  await expect(result).rejects.toMatchObject({ reason: 'providerError' });
  expect(otherServer.providers.microsoft.requests).toEqual([]);
});
