import { buildEntry, parseTime } from '../../../test/support/documents';
import { createFakeCloud, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
import { MS_PER_SECOND } from '../../domain/time/units';
import { buildStartChange, buildStopChange } from '../../domain/timer/timerChanges';

const TIMER = buildEntry({ start: parseTime('05:30'), end: null });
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

test('undoing a Stop leaves one entry when an offline device later edits the original', async () => {
  const [deviceA, deviceB] = await createDevices();
  await deviceB.setOnline(false);
  await applyAndUndo(deviceA, [STOP]);
  deviceB.updateEntry(TIMER.id, { description: 'From B' });

  await deviceB.setOnline(true);

  expectOnlyEntry([deviceA, deviceB], { start: TIMER.start });
});
