import { getFirestore } from 'firebase-admin/firestore';

import { startCalendarServer } from '../../dev/calendars/calendarServer';
import { ACCESS_TOKEN_PREFIX } from '../../dev/calendars/calendarServerSettings';
import { commitEventWrites, listEventWrites } from '../../functions/src/calendars/storedEvents';
import { getCollection } from '../../functions/src/platform/documents';
import { buildTrackChanges } from '../../src/domain/calendars/eventChanges';
import { getSyncWindow } from '../../src/domain/calendars/syncLimits';
import { DISCONNECT_CALENDAR, SYNC_CALENDAR } from '../../src/domain/callables/calendars';
import { formatIsoDate } from '../../src/domain/time/days';
import { MS_PER_WEEK } from '../../src/domain/time/units';
import { buildServedEvent, resetProviderState } from '../support/calendarDocuments';
import { parseTime } from '../support/documents';
import { createAccount, seedDocuments } from '../support/emulatorClient';
import { signInDevice, waitUntil } from '../support/emulatorDevice';

const TODAY = formatIsoDate(Date.now());
const START = parseTime('14:00', TODAY);
const LATER_START = parseTime('15:00', TODAY);

let server;

beforeAll(async () => {
  server = await startCalendarServer();
});
afterAll(() => server.close());

function buildWeeklySeries() {
  return [0, 1, 2].map((index) =>
    buildServedEvent(START + index * MS_PER_WEEK, { id: `week${index}` }),
  );
}

function callSync({ callFunction, workspace }, source) {
  return callFunction(
    SYNC_CALENDAR,
    { workspaceId: workspace.id, calendarIds: ['work'], source },
    { timeoutMs: 60_000 },
  );
}

async function listDocuments({ user }, collection = 'externalEvents') {
  const { docs } = await getCollection(collection)
    .where('user_id', '==', user.id)
    .where('deleted_at', '==', null)
    .orderBy('start')
    .get();
  return docs.map((snapshot) => snapshot.data());
}

async function lockFirstEvent(account) {
  const [event] = await listDocuments(account);
  await seedDocuments({ externalEvents: [{ ...event, locked: true }] });
}

/** Creates a Plus account that has synced `events` from `provider` once. */
async function importEvents(provider, events = [buildServedEvent(START)]) {
  const account = await createAccount('solo_plus');
  const providerState = Object.assign(resetProviderState(server.providers[provider]), { events });
  const syncAgain = () => callSync(account, { provider, accessToken: ACCESS_TOKEN_PREFIX });
  await syncAgain();
  return { account, providerState, syncAgain };
}

describe.each(['google', 'microsoft'])('%s', (provider) => {
  test('deleting one occurrence of a weekly event removes only that one', async () => {
    const { account, providerState, syncAgain } = await importEvents(provider, buildWeeklySeries());
    providerState.events.shift();

    await syncAgain();

    expect(await listDocuments(account)).toMatchObject([
      { provider_event_id: 'week1' },
      { provider_event_id: 'week2' },
    ]);
  });

  test('a deleted occurrence stays when it is locked', async () => {
    const { account, providerState, syncAgain } = await importEvents(provider, buildWeeklySeries());
    await lockFirstEvent(account);
    providerState.events.shift();

    await syncAgain();

    expect(await listDocuments(account)).toHaveLength(3);
  });

  test('an occurrence that moves from 14:00 to 15:00 is one event, at 15:00', async () => {
    const { account, providerState, syncAgain } = await importEvents(provider);
    providerState.events = [buildServedEvent(LATER_START)];

    await syncAgain();

    expect(await listDocuments(account)).toMatchObject([{ start: LATER_START }]);
  });

  test('a failure of page 2 of 3 returns an error and removes no event', async () => {
    const { account, providerState, syncAgain } = await importEvents(provider, buildWeeklySeries());
    Object.assign(providerState, { pageSize: 1, scriptedResponses: [null, { status: 500 }] });

    expect((await syncAgain()).data).toEqual({ status: 'failed', reason: 'providerError' });
    expect(await listDocuments(account)).toHaveLength(3);
  });

  test('a sync of unchanged events writes none of them', async () => {
    const { account, syncAgain } = await importEvents(provider);
    const [{ synced_at }] = await listDocuments(account);

    await syncAgain();

    expect(await listDocuments(account)).toMatchObject([{ synced_at }]);
  });
});

test('an event that is locked during a sync is not overwritten', async () => {
  const { account } = await importEvents('google');
  const scope = { userId: account.user.id, workspaceId: account.workspace.id, provider: 'google' };
  const [{ calendar_id, provider_event_id, start, end }] = await listDocuments(account);
  const events = [{ calendar_id, provider_event_id, start, end, etag: '2', title: 'Renamed' }];
  const writes = await listEventWrites(scope, { events, syncWindow: getSyncWindow(START) });

  await lockFirstEvent(account);
  await commitEventWrites(scope, writes);

  expect(writes).toHaveLength(1);
  expect(await listDocuments(account)).toMatchObject([{ title: 'Design review' }]);
});

test('an event without a duration is not imported', async () => {
  const { account } = await importEvents('google', [buildServedEvent(START, { end: START })]);

  expect(await listDocuments(account)).toEqual([]);
});

test('no token reaches Firestore', async () => {
  await importEvents('google');

  const collections = await getFirestore().listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const storedText = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((doc) => doc.data())));

  expect(storedText).toContain('Design review');
  expect(storedText).not.toContain(ACCESS_TOKEN_PREFIX);
});

test('syncCalendar refuses the Free plan', async () => {
  const result = await callSync(await createAccount(), {
    provider: 'google',
    accessToken: 'token',
  });

  expect(result).toEqual({ status: 'failed', reason: 'planRequired' });
});

test('disconnectCalendar keeps only locked events, also after a downgrade', async () => {
  const { account } = await importEvents('google', buildWeeklySeries());
  await lockFirstEvent(account);
  await seedDocuments({ workspaces: [{ ...account.workspace, plan: 'free' }] });

  const request = { workspaceId: account.workspace.id, provider: 'google' };
  await account.callFunction(DISCONNECT_CALENDAR, request, { timeoutMs: 60_000 });

  expect(await listDocuments(account)).toMatchObject([{ provider_event_id: 'week0' }]);
});

describe('tracking offline', () => {
  async function trackOffline(account) {
    const device = await signInDevice(account);
    const { tables, applyChanges } = device.store.getState();
    await waitUntil(() => tables.externalEvents.list().length > 0);
    device.setOnline(false);
    applyChanges(buildTrackChanges(tables, tables.externalEvents.list()[0], null));
    return device;
  }

  async function uploadChanges(device) {
    const { timeEntries, externalEvents } = device.store.getState().tables;
    device.setOnline(true);
    await waitUntil(() => timeEntries.getPending().size + externalEvents.getPending().size === 0);
    await device.shutDown();
  }

  test('tracking an event on two devices yields one entry', async () => {
    const { account } = await importEvents('google');
    const firstDevice = await trackOffline(account);
    const secondDevice = await trackOffline(account);

    await uploadChanges(firstDevice);
    await uploadChanges(secondDevice);

    expect(await listDocuments(account, 'timeEntries')).toHaveLength(1);
  });

  test('the lock wins over a later removal at the provider', async () => {
    const { account, providerState, syncAgain } = await importEvents('google');
    const device = await trackOffline(account);
    providerState.events = [];
    await syncAgain();

    await uploadChanges(device);

    expect(await listDocuments(account)).toMatchObject([{ locked: true }]);
  });
});

describe('apple', () => {
  function uploadEvent(account, fields = {}) {
    const event = {
      calendar_id: 'work',
      provider_event_id: 'A',
      title: 'Dentist',
      start: START,
      end: LATER_START,
      ...fields,
    };
    return callSync(account, { provider: 'apple', readAt: Date.now(), events: [event] });
  }

  test('a renamed event updates its document', async () => {
    const account = await createAccount('solo_plus');
    await uploadEvent(account);
    const [{ id }] = await listDocuments(account);

    await uploadEvent(account, { title: 'Optician' });

    expect(await listDocuments(account)).toMatchObject([{ id, title: 'Optician' }]);
  });

  test("a second iPhone's ids add no duplicate of a locked event", async () => {
    const account = await createAccount('solo_plus');
    await uploadEvent(account);
    await lockFirstEvent(account);

    await uploadEvent(account, { calendar_id: 'work2', provider_event_id: 'B' });

    expect(await listDocuments(account)).toHaveLength(1);
  });
});
