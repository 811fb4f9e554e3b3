import { buildEntry, buildMember, buildRate, parseTime } from '../../../test/support/documents';
import { createFakeCloud, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time/units';

const ENTRY = buildEntry({ id: 'user1_own' });
const COLLEAGUE_ENTRY = buildEntry({ id: 'user2_colleague', user_id: 'user2' });

beforeEach(installFakeClock);

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, () => buildEntry());
}

function takeReadEntryIds({ database }) {
  return database.readRecords
    .splice(0)
    .filter(({ collection }) => collection === 'timeEntries')
    .map(({ document }) => document.id);
}

/** Moves every device's entry cursor past the overlap of the entries that exist so far. */
async function pushLaterEntry(cloud) {
  await settleSync(MS_PER_HOUR);
  cloud.pushDocuments({
    timeEntries: [buildEntry({ id: 'user1_later', start: 0, end: MS_PER_HOUR })],
  });
  await settleSync();
}

describe('a first download of 2,500 entries', () => {
  /** Returns once two of the three pages have arrived. */
  async function startDownload() {
    const cloud = createFakeCloud({ timeEntries: buildEntries(2499) });
    await pushLaterEntry(cloud);
    const services = cloud.createServices();
    services.database.delayReplies(MS_PER_SECOND);
    const device = await cloud.addDevice(services);
    await settleSync(MS_PER_SECOND);
    await settleSync(MS_PER_SECOND);
    await settleSync(MS_PER_SECOND);
    services.database.transmit = () => true;
    return { cloud, device };
  }

  test('reports its progress', async () => {
    const { device } = await startDownload();

    expect(device.getSyncState().download).toEqual({ doneCount: 2000, totalCount: 2500 });
  });

  test('starts with the latest entry', async () => {
    const { device } = await startDownload();

    expect(takeReadEntryIds(device.services)[0]).toBe('user1_later');
  });

  test('keeps history unloaded while it is incomplete', async () => {
    const { device } = await startDownload();

    expect(device.store.getState().isHistoryLoaded).toBe(false);
  });

  test('ends with all history loaded', async () => {
    const { device } = await startDownload();

    await settleSync(MS_PER_SECOND);

    expect(device.tables.timeEntries.list()).toHaveLength(2500);
    expect(device.store.getState().isHistoryLoaded).toBe(true);
  });

  test('continues with the last 500 and the overlap after a restart', async () => {
    const { cloud, device } = await startDownload();
    takeReadEntryIds(device.services);

    const { tables } = await cloud.restartDevice(device);

    expect(takeReadEntryIds(device.services)).toHaveLength(501);
    expect(tables.timeEntries.list()).toHaveLength(2500);
  });
});

describe('the cursor', () => {
  async function createCurrentDevice() {
    const cloud = createFakeCloud({ timeEntries: [ENTRY] });
    const device = await cloud.addDevice();
    await pushLaterEntry(cloud);
    takeReadEntryIds(device.services);
    return { cloud, device };
  }

  function corruptPartition({ values }, entryId) {
    const [key] = [...values].find(([, value]) => value.includes(entryId));
    values.set(key, '{');
  }

  test('limits a relaunch to its overlap', async () => {
    const { cloud, device } = await createCurrentDevice();

    await cloud.restartDevice(device);

    expect(takeReadEntryIds(device.services)).toEqual(['user1_later']);
  });

  test('does not skip a write that commits four minutes after its request time', async () => {
    const { cloud, device } = await createCurrentDevice();
    device.engine.stop();
    cloud.server.getTime = () => Date.now() - 4 * MS_PER_MINUTE;
    cloud.pushDocuments({ timeEntries: [COLLEAGUE_ENTRY] });

    const { tables } = await cloud.restartDevice(device);

    expect(tables.timeEntries.get('user2_colleague')).toBeDefined();
  });

  test('does not pass an entry that device storage failed to save', async () => {
    const { cloud, device } = await createCurrentDevice();
    device.services.storage.shouldFailWrite = (key) => key.includes('timeEntries/user2');
    cloud.pushDocuments({ timeEntries: [COLLEAGUE_ENTRY] });
    await pushLaterEntry(cloud);

    const { tables } = await cloud.restartDevice(device);

    expect(tables.timeEntries.get('user2_colleague')).toBeDefined();
  });

  test('is reset when a partition is unreadable, so that the cloud restores it', async () => {
    const { cloud, device } = await createCurrentDevice();
    corruptPartition(device.services.storage, 'user1_own');

    const { tables } = await cloud.restartDevice(device);

    expect(tables.timeEntries.get('user1_own')).toBeDefined();
  });

  test('is not reset again for the same unreadable partition', async () => {
    const { cloud, device } = await createCurrentDevice();
    corruptPartition(device.services.storage, 'user1_own');
    const restoredDevice = await cloud.restartDevice(device);
    takeReadEntryIds(device.services);

    await cloud.restartDevice(restoredDevice);

    expect(takeReadEntryIds(device.services)).toEqual(['user1_later']);
  });
});

describe('a change of role', () => {
  async function createTeamDevice(role) {
    const cloud = createFakeCloud({
      plan: 'team',
      role,
      members: [buildMember({ user_id: 'user2' })],
      rates: [buildRate('user2', 40)],
      timeEntries: [ENTRY, COLLEAGUE_ENTRY],
    });
    const device = await cloud.addDevice();
    async function setMember(fields) {
      cloud.pushDocuments({ members: [buildMember(fields)] });
      await settleSync();
    }
    return { cloud, device, setMember };
  }

  test.each([
    ['demotion', { role: 'member' }],
    ['removal', { role: 'admin', status: 'removed' }],
  ])("erases rates and colleagues' data from storage on %s", async (_name, memberFields) => {
    const { device, setMember } = await createTeamDevice('admin');

    await setMember(memberFields);

    expect([...device.services.storage.values.values()].join()).not.toContain('user2');
    expect(device.tables.timeEntries.list()).toMatchObject([{ id: 'user1_own' }]);
  });

  test('erases a refused rate edit on demotion', async () => {
    const { cloud, device, setMember } = await createTeamDevice('admin');
    cloud.server.shouldRefuseWrite = () => true;
    device.applyChanges({ type: 'delete', collection: 'rates', id: 'user1_user2' });
    await settleSync();

    await setMember({ role: 'member' });

    expect(device.getSyncState().revertedRecords).toEqual([]);
  });

  test('ignores the reply to a rate edit that arrives after a demotion', async () => {
    const { device, setMember } = await createTeamDevice('admin');
    device.services.database.delayReplies(MS_PER_SECOND);
    device.applyChanges({
      type: 'update',
      collection: 'rates',
      id: 'user1_user2',
      fields: { hourly_rate: [] },
    });
    await settleSync();
    await setMember({ role: 'member' });

    await settleSync(MS_PER_SECOND);

    expect(device.tables.rates.list()).toEqual([]);
  });

  test("downloads colleagues' older entries on promotion", async () => {
    const { cloud, device, setMember } = await createTeamDevice('member');
    await pushLaterEntry(cloud);

    await setMember({ role: 'admin' });

    expect(device.tables.timeEntries.get('user2_colleague')).toBeDefined();
  });

  test('downloads the erased entries again when a demoted admin is promoted', async () => {
    const { cloud, device, setMember } = await createTeamDevice('admin');
    await pushLaterEntry(cloud);
    await setMember({ role: 'member' });

    await setMember({ role: 'admin' });

    expect(device.tables.timeEntries.get('user2_colleague')).toBeDefined();
  });
});

describe('the connection', () => {
  test.each([
    [3000, false],
    [4000, true],
  ])('after %i ms without the server has isOffline %s', async (durationMs, isOffline) => {
    const device = await createFakeCloud().addDevice();
    device.services.database.setReachable(false);

    await settleSync(durationMs);

    expect(device.getSyncState().isOffline).toBe(isOffline);
  });

  test('is offline after a listener error', async () => {
    const device = await createFakeCloud().addDevice();

    device.services.database.failListeners();

    expect(device.getSyncState().isOffline).toBe(true);
  });

  test('recovers from a listener error with the changes made meanwhile', async () => {
    const cloud = createFakeCloud();
    const device = await cloud.addDevice();
    device.services.database.failListeners();
    cloud.pushDocuments({ timeEntries: [ENTRY] });

    await settleSync(MS_PER_SECOND);

    expect(device.tables.timeEntries.list()).toHaveLength(1);
    expect(device.getSyncState().isOffline).toBe(false);
  });

  test('is not offline when a return to the foreground interrupts a page', async () => {
    const cloud = createFakeCloud();
    const services = cloud.createServices();
    const requests = [];
    services.database.transmit = () => new Promise((resolve) => requests.push(resolve));
    services.database.reconnect = () => {
      requests.splice(0).forEach((deliver) => deliver(false));
      return settleSync();
    };
    const device = await cloud.addDevice(services);
    const offlineValues = [];
    device.engine.syncStore.subscribe(({ isOffline }) => offlineValues.push(isOffline));

    await device.engine.retryNow();

    expect(offlineValues).not.toContain(true);
  });

  test('delivers nothing after the engine has stopped', async () => {
    const cloud = createFakeCloud();
    const device = await cloud.addDevice();
    device.engine.stop();

    cloud.pushDocuments({ timeEntries: [ENTRY] });

    expect(device.tables.timeEntries.list()).toEqual([]);
  });
});

test("a colleague's timer does not stop the user's own", async () => {
  const timers = [
    { ...ENTRY, end: null },
    { ...COLLEAGUE_ENTRY, start: parseTime('09:30'), end: null },
  ];

  const device = await createFakeCloud({ plan: 'team', timeEntries: timers }).addDevice();

  expect(device.tables.timeEntries.listRunning()).toHaveLength(2);
});
