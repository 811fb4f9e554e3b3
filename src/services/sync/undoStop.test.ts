import { buildEntry, parseTime } from '../../../test/support/documents';
import { createFakeCloud, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
import { getTimerCopyId } from '../../domain/changes/invertEdits';
import { MS_PER_SECOND } from '../../domain/time/units';
import { buildStartChange, buildStopChange } from '../../domain/timer/timerChanges';

const TIMER = buildEntry({ start: parseTime('05:30'), end: null });
const COPY = { ...TIMER, id: getTimerCopyId(TIMER.id) };
const STOP = buildStopChange(TIMER, parseTime('07:30'));
const START = buildStartChange('user1_next', parseTime('07:30'));

beforeEach(installFakeClock);

async function createDevices() {
  const cloud = createFakeCloud({ timeEntries: [TIMER] });
  return [await cloud.addDevice(), await cloud.addDevice()];
}

async function applyAndUndo(device, changes) {
  const { inverse } = device.store.getState().applyChanges(changes);
  await settleSync(MS_PER_SECOND);
  device.applyChanges(...inverse);
  await settleSync(MS_PER_SECOND);
}

function expectOnlyEntry(devices, fields) {
  devices.forEach(({ tables }) => expect(tables.timeEntries.list()).toMatchObject([fields]));
}

test.each([
  ['a Stop', [STOP]],
  ['a Start that stopped a timer', [STOP, START]],
])('undoing %s leaves one running entry on two devices', async (_operation, changes) => {
  const [deviceA, deviceB] = await createDevices();

  await applyAndUndo(deviceA, changes);

  expectOnlyEntry([deviceA, deviceB], { start: TIMER.start, end: null });
});

test('undoing a Stop offline leaves one running entry on two devices', async () => {
  const [deviceA, deviceB] = await createDevices();
  await deviceA.setOnline(false);
  await applyAndUndo(deviceA, [STOP]);

  await deviceA.setOnline(true);

  expectOnlyEntry([deviceA, deviceB], { start: TIMER.start, end: null });
});

test('undoing a Stop leaves one entry when an offline device later stops the original', async () => {
  const [deviceA, deviceB] = await createDevices();
  await deviceB.setOnline(false);
  await applyAndUndo(deviceA, [STOP]);
  deviceB.applyChanges(buildStopChange(TIMER, parseTime('08:00')));

  await deviceB.setOnline(true);

  expectOnlyEntry([deviceA, deviceB], { start: TIMER.start });
});

describe('an offline edit of a timer after another device has undone its Stop', () => {
  let deviceA;
  let deviceB;

  beforeEach(async () => {
    jest.setSystemTime(parseTime('07:30'));
    [deviceA, deviceB] = await createDevices();
    await deviceB.setOnline(false);
    await applyAndUndo(deviceA, [STOP]);
  });

  test('applies to the running copy', async () => {
    deviceB.updateEntry(TIMER.id, { description: 'From B' });

    await deviceB.setOnline(true);

    expectOnlyEntry([deviceA, deviceB], { start: TIMER.start, end: null, description: 'From B' });
  });

  test('applies when its upload precedes the download of the copy', async () => {
    deviceB.updateEntry(TIMER.id, { description: 'From B' });
    await deviceA.setOnline(false);
    deviceB.services.database.setSnapshotsPaused(true);
    await deviceB.setOnline(true);

    deviceB.services.database.setSnapshotsPaused(false);
    await settleSync();

    expectOnlyEntry([deviceB], { end: null, description: 'From B' });
  });

  test('applies after a second Stop was undone', async () => {
    await applyAndUndo(deviceA, [buildStopChange(COPY, Date.now())]);
    deviceB.updateEntry(TIMER.id, { description: 'From B' });

    await deviceB.setOnline(true);

    expectOnlyEntry([deviceA, deviceB], { end: null, description: 'From B' });
  });

  test('keeps the end of a stopped copy', async () => {
    deviceA.applyChanges(buildStopChange(COPY, parseTime('07:45')));
    deviceB.updateEntry(TIMER.id, { description: 'From B' });

    await deviceB.setOnline(true);

    expectOnlyEntry([deviceA, deviceB], { end: parseTime('07:45'), description: 'From B' });
  });

  test('stops the copy when a Stop follows it', async () => {
    deviceB.updateEntry(TIMER.id, { description: 'From B' });
    deviceB.applyChanges(buildStopChange(TIMER, parseTime('08:00')));

    await deviceB.setOnline(true);

    expectOnlyEntry([deviceA, deviceB], { end: parseTime('08:00'), description: 'From B' });
  });

  test('loses to a later edit of the copy that uploads after it', async () => {
    deviceB.updateEntry(TIMER.id, { description: 'From B' });
    await settleSync(MS_PER_SECOND);
    await deviceA.setOnline(false);
    deviceA.updateEntry(COPY.id, { description: 'From A' });
    await settleSync(MS_PER_SECOND);

    await deviceB.setOnline(true);
    await deviceA.setOnline(true);

    expectOnlyEntry([deviceA, deviceB], { description: 'From A' });
  });
});

test('an offline edit of a timer holds after another device has stopped and continued it', async () => {
  const [deviceA, deviceB] = await createDevices();
  await deviceB.setOnline(false);
  deviceB.updateEntry(TIMER.id, { description: 'From B' });
  deviceA.applyChanges(STOP, START);
  await settleSync(MS_PER_SECOND);

  await deviceB.setOnline(true);

  expect(deviceA.tables.timeEntries.get(TIMER.id).description).toBe('From B');
});
