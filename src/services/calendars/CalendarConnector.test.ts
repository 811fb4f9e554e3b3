import { buildConnection } from '../../../test/support/calendarDocuments';
import {
  buildFailureReply,
  createCalendarServices,
  getTestCredential,
} from '../../../test/support/calendarServices';
import { createTestStore } from '../../../test/support/testStore';
import { CalendarConnector } from './CalendarConnector';

async function createFixture(provider = 'google', documents = {}) {
  const { services, syncCalendar } = createCalendarServices();
  const { store, tables } = await createTestStore({ services, plan: 'solo_plus', ...documents });
  return {
    ...services.calendars,
    services,
    store,
    syncCalendar,
    refreshTokens: jest.spyOn(services.calendars.authorizers.google, 'refreshTokens'),
    connector: new CalendarConnector(provider, services, store),
    getConnection: () => tables.externalCalendars.list()[0],
  };
}

async function connectProvider(provider = 'google') {
  const fixture = await createFixture(provider);
  await fixture.connector.connect();
  await fixture.connector.syncEvents();
  fixture.syncCalendar.mockClear();
  return fixture;
}

function receiveDisconnection(store) {
  const document = buildConnection({ deleted_at: 1 });
  return store.getState().putDocuments([{ collection: 'externalCalendars', document }]);
}

describe('tokens', () => {
  test('a 401 that one refresh cures leaves the status ok', async () => {
    const { connector, syncCalendar, getConnection } = await connectProvider();
    syncCalendar.mockReturnValueOnce(buildFailureReply('unauthorized'));

    await connector.syncEvents();

    expect(syncCalendar.mock.lastCall[0].source.accessToken).toBe('demo-access-token-2');
    expect(getConnection().status).toBe('ok');
  });

  test('a 401 that one refresh does not cure sets reauth', async () => {
    const { connector, syncCalendar, refreshTokens, getConnection } = await connectProvider();
    syncCalendar.mockReturnValue(buildFailureReply('unauthorized'));

    await connector.syncEvents();

    expect(refreshTokens).toHaveBeenCalledTimes(1);
    expect(getConnection().status).toBe('reauth');
  });

  test.each([
    ['unauthorized', 'reauth'],
    ['unavailable', 'error'],
  ])('a refresh that fails as %s sets %s', async (reason, expectedStatus) => {
    const { connector, syncCalendar, refreshTokens, getConnection } = await connectProvider();
    syncCalendar.mockReturnValueOnce(buildFailureReply('unauthorized'));
    refreshTokens.mockResolvedValue({ status: 'failed', reason });

    await connector.syncEvents();

    expect(getConnection().status).toBe(expectedStatus);
  });

  test.each([
    ['a rotated refresh token replaces the stored one', 'rotated', 'rotated'],
    ['a refresh without a refresh token keeps the stored one', null, 'demo-refresh-token-1'],
  ])('%s', async (_title, refreshToken, expectedToken) => {
    const { connector, services, syncCalendar, refreshTokens } = await connectProvider();
    syncCalendar.mockReturnValueOnce(buildFailureReply('unauthorized'));
    refreshTokens.mockResolvedValue({
      status: 'ok',
      data: { accessToken: 'access', refreshToken },
    });

    await connector.syncEvents();

    expect(await getTestCredential(services).read()).toBe(expectedToken);
  });

  test("no token reaches the app's storage", async () => {
    const { services, store } = await connectProvider();

    await store.getState().flushStorage();

    const storedText = [...services.storage.values.values()].join();
    expect(storedText).toContain('calendar_ids');
    expect(storedText).not.toMatch(/demo-(access|refresh)-token/);
  });

  test('a second device without the token leaves the connection unchanged', async () => {
    const connection = buildConnection();
    const { connector, getConnection } = await createFixture('google', {
      externalCalendars: [connection],
    });

    await connector.syncEvents();

    expect(getConnection()).toBe(connection);
  });

  test('connect keeps no token when the calendars cannot be listed', async () => {
    const { connector, services, keychain } = await createFixture();
    services.functions.handlers.listCalendars = () => buildFailureReply('accessDenied');

    await connector.connect();

    expect(keychain.values.size).toBe(0);
  });

  test('connect fails as deviceError when the keychain refuses the token', async () => {
    const { connector, keychain } = await createFixture();
    keychain.shouldFailWrite = () => true;

    expect(await connector.connect()).toEqual({ status: 'failed', reason: 'deviceError' });
  });

  test('checkCredential removes the token after another device has disconnected', async () => {
    const { connector, store, keychain } = await connectProvider();
    await receiveDisconnection(store);

    await connector.checkCredential();

    expect(keychain.values.size).toBe(0);
  });
});

describe('syncEvents', () => {
  test('a network failure sets error and not reauth', async () => {
    const { connector, syncCalendar, getConnection } = await connectProvider();
    syncCalendar.mockReturnValue({ status: 'failed', reason: 'unavailable' });

    await connector.syncEvents();

    expect(getConnection()).toMatchObject({ status: 'error', error: 'unavailable' });
  });

  test('a call during a sync starts no second one', async () => {
    const { connector, syncCalendar } = await connectProvider();

    await Promise.all([connector.syncEvents(), connector.syncEvents()]);

    expect(syncCalendar).toHaveBeenCalledTimes(1);
  });

  test('a sync during which another device disconnects removes its events again', async () => {
    const { connector, services, store, syncCalendar } = await connectProvider();
    syncCalendar.mockImplementationOnce(() => receiveDisconnection(store).then(syncCalendar));

    await connector.syncEvents();

    expect(services.functions.calls.at(-1).name).toBe('disconnectCalendar');
  });
});

describe('iPhone calendars', () => {
  test("syncEvents sends the phone's events", async () => {
    const { connector, phoneCalendars, syncCalendar } = await connectProvider('apple');
    const event = {
      calendar_id: 'home',
      provider_event_id: 'A',
      title: 'Dentist',
      start: 1,
      end: 2,
    };
    phoneCalendars.events = [event];

    await connector.syncEvents();

    expect(syncCalendar.mock.lastCall[0].source).toMatchObject({
      provider: 'apple',
      events: [event],
    });
  });

  test('connect selects the read-only calendars of an iPhone that has no others', async () => {
    const { connector, phoneCalendars, getConnection } = await createFixture('apple');
    phoneCalendars.calendars = [{ id: 'rota', name: 'Rota', isDefault: false }];

    await connector.connect();

    expect(getConnection().calendar_ids).toEqual(['rota']);
  });

  test('a withdrawn permission is recorded without sending an empty list', async () => {
    const { connector, phoneCalendars, syncCalendar, getConnection } =
      await connectProvider('apple');
    phoneCalendars.isPermissionGranted = false;

    await connector.syncEvents();

    expect(syncCalendar).not.toHaveBeenCalled();
    expect(getConnection().error).toBe('permissionDenied');
  });

  test('an iPhone that has none of the selected calendars sends nothing', async () => {
    const { connector, phoneCalendars, syncCalendar } = await connectProvider('apple');
    phoneCalendars.calendars = [{ id: 'other', name: 'Other', isDefault: true }];

    await connector.syncEvents();

    expect(syncCalendar).not.toHaveBeenCalled();
  });
});
