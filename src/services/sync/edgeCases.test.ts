import { buildEntry, buildWorkspace, parseTime } from '../../../test/support/documents';
import { createFakeCloud, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
import { buildCreateChange } from '../../../test/support/syncDevice';
import { MS_PER_HOUR, MS_PER_SECOND, MS_PER_WEEK } from '../../domain/time/units';
import { buildStartChange, buildStopChange } from '../../domain/timer/timerChanges';

const TIMER = buildEntry({ start: parseTime('05:30'), end: null });
const ENTRY = buildEntry();

beforeEach(installFakeClock);

/** Returns two synced devices, of which B has then gone offline. */
async function createDevices(timeEntries) {
  const cloud = createFakeCloud({ timeEntries });
  const deviceA = await cloud.addDevice();
  const deviceB = await cloud.addDevice();
  await deviceB.setOnline(false);
  return { cloud, deviceA, deviceB };
}

function expectEntry(devices, id, fields) {
  devices.forEach(({ tables }) => expect(tables.timeEntries.get(id)).toMatchObject(fields));
}

test.each([
  ['07:30', '08:00'],
  ['08:00', '07:30'],
])(
  'a timer ends at the earlier Stop when A stops at %s and offline B at %s',
  async (endA, endB) => {
    const { deviceA, deviceB } = await createDevices([TIMER]);
    deviceA.applyChanges(buildStopChange(TIMER, parseTime(endA)));
    await settleSync();
    deviceB.applyChanges(buildStopChange(TIMER, parseTime(endB)));

    await deviceB.setOnline(true);

    expectEntry([deviceA, deviceB], TIMER.id, { end: parseTime('07:30') });
  },
);

test('an offline edit of a running timer keeps the Stop from another device', async () => {
  const { deviceA, deviceB } = await createDevices([TIMER]);
  deviceA.applyChanges(buildStopChange(TIMER, parseTime('07:30')));
  await settleSync();
  deviceB.updateEntry(TIMER.id, { description: 'From B' });

  await deviceB.setOnline(true);

  expectEntry([deviceA, deviceB], TIMER.id, { end: parseTime('07:30'), description: 'From B' });
});

test("the earlier of two timers ends at the later one's start", async () => {
  const { deviceA, deviceB } = await createDevices([]);
  deviceA.applyChanges(buildStartChange('user1_a', parseTime('09:00')));
  await settleSync();
  deviceB.applyChanges(buildStartChange('user1_b', parseTime('09:30')));

  await deviceB.setOnline(true);

  expectEntry([deviceA, deviceB], 'user1_a', { end: parseTime('09:30') });
  expectEntry([deviceA, deviceB], 'user1_b', { end: null });
});

test('a stale Stop erases neither the end nor the description from another device', async () => {
  const { deviceA, deviceB } = await createDevices([TIMER]);
  deviceA.applyChanges(buildStopChange(TIMER, parseTime('07:30')));
  deviceA.updateEntry(TIMER.id, { description: 'From A' });
  await settleSync(MS_PER_HOUR);
  deviceB.applyChanges(buildStopChange(TIMER, parseTime('08:30')));

  await deviceB.setOnline(true);

  expectEntry([deviceA, deviceB], TIMER.id, { end: parseTime('07:30'), description: 'From A' });
});

describe('buying Plus after edits on Free', () => {
  let cloud;
  let device;

  beforeEach(async () => {
    cloud = createFakeCloud({ plan: 'free' });
    device = await cloud.addDevice();
    device.applyChanges(
      { type: 'update', collection: 'workspaces', id: 'user1', fields: { currency: 'USD' } },
      buildCreateChange('timeEntries', ENTRY),
    );

    cloud.pushDocuments({ workspaces: [buildWorkspace({ plan: 'solo_plus' })] });
    await settleSync();
  });

  test('applies the plan to the pending settings', () => {
    expect(device.store.getState().workspace).toMatchObject({ plan: 'solo_plus', currency: 'USD' });
  });

  test('uploads the settings', () => {
    expect(cloud.server.listDocuments('workspaces')).toMatchObject([
      { plan: 'solo_plus', currency: 'USD' },
    ]);
  });

  test('uploads the time', () => {
    expect(cloud.server.listDocuments('timeEntries')).toMatchObject([{ id: ENTRY.id }]);
  });
});

test('five edits and a deletion hold when another device is opened after a week', async () => {
  const entries = ['a', 'b', 'c', 'd', 'e'].map((suffix) => buildEntry({ id: `user1_${suffix}` }));
  const cloud = createFakeCloud({ timeEntries: [...entries, ENTRY] });
  const deviceA = await cloud.addDevice();
  const closedDevice = await cloud.addDevice();
  closedDevice.engine.stop();
  entries.forEach(({ id }) => deviceA.updateEntry(id, { description: 'Edited' }));
  deviceA.applyChanges({ type: 'delete', collection: 'timeEntries', id: ENTRY.id });
  await settleSync();
  await settleSync(MS_PER_WEEK);

  const deviceB = await cloud.restartDevice(closedDevice);

  const expectedEntries = Array(5).fill({ description: 'Edited' });
  expect(deviceA.tables.timeEntries.list()).toMatchObject(expectedEntries);
  expect(deviceB.tables.timeEntries.list()).toMatchObject(expectedEntries);
});

test('a create whose reply is lost is retried and yields one entry', async () => {
  const cloud = createFakeCloud();
  const device = await cloud.addDevice();
  device.services.database.setSnapshotsPaused(true);
  device.services.database.transmit = (direction) => direction === 'request';
  device.applyChanges(buildCreateChange('timeEntries', ENTRY));
  await settleSync();

  device.services.database.transmit = () => true;
  await settleSync(MS_PER_SECOND);

  expect(cloud.server.listDocuments('timeEntries')).toHaveLength(1);
  expect(device.tables.timeEntries.list()).toMatchObject([{ synced_at: expect.any(Number) }]);
});

test('an edit on a clock that is an hour slow replaces the edit that it followed', async () => {
  const { deviceA, deviceB } = await createDevices([ENTRY]);
  deviceA.updateEntry(ENTRY.id, { description: 'From A' });
  await deviceB.setOnline(true);

  jest.setSystemTime(Date.now() - MS_PER_HOUR);
  deviceB.updateEntry(ENTRY.id, { description: 'From B' });
  jest.setSystemTime(Date.now() + MS_PER_HOUR);
  await settleSync();

  expectEntry([deviceA, deviceB], ENTRY.id, { description: 'From B' });
});

test('an edit made while the previous one is being flushed reaches the server', async () => {
  const { cloud, deviceA } = await createDevices([ENTRY]);
  deviceA.services.database.delayReplies(MS_PER_SECOND);
  deviceA.updateEntry(ENTRY.id, { description: 'First' });
  await settleSync();

  deviceA.updateEntry(ENTRY.id, { description: 'Second' });
  await settleSync(MS_PER_SECOND);

  expect(cloud.server.listDocuments('timeEntries')).toMatchObject([{ description: 'Second' }]);
});

test('undoing an uploaded Stop leaves one running entry on both devices', async () => {
  const { deviceA, deviceB } = await createDevices([TIMER]);
  const { inverse } = deviceA.store
    .getState()
    .applyChanges([buildStopChange(TIMER, parseTime('07:30'))]);
  await settleSync();

  deviceA.applyChanges(...inverse);
  await deviceB.setOnline(true);

  const expectedEntries = [{ start: parseTime('05:30'), end: null }];
  expect(deviceA.tables.timeEntries.list()).toMatchObject(expectedEntries);
  expect(deviceB.tables.timeEntries.list()).toMatchObject(expectedEntries);
});

test('undoing an edit of a timer keeps the end that sync has since given it', async () => {
  const { deviceA, deviceB } = await createDevices([]);
  deviceA.applyChanges(buildStartChange(TIMER.id, TIMER.start));
  const { inverse } = deviceA.store
    .getState()
    .applyChanges([
      { type: 'update', collection: 'timeEntries', id: TIMER.id, fields: { description: 'Typo' } },
    ]);
  deviceB.applyChanges(buildStartChange('user1_b', parseTime('09:30')));
  await deviceB.setOnline(true);

  deviceA.applyChanges(...inverse);
  await settleSync();

  expectEntry([deviceA, deviceB], TIMER.id, { end: parseTime('09:30'), description: '' });
});

test('an edit holds after one from a device whose clock is in the year 2099', async () => {
  const { deviceA, deviceB } = await createDevices([{ ...ENTRY, updated_at: Date.UTC(2099, 0) }]);

  deviceB.updateEntry(ENTRY.id, { description: 'From B' });
  await deviceB.setOnline(true);

  expectEntry([deviceA, deviceB], ENTRY.id, { description: 'From B' });
});
