import { getEntryId } from '../../src/domain/documents/timeEntry';
import { buildEntryFields } from '../../src/domain/entries/entryFields';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/time/units';
import { buildStartChange, buildStopChange } from '../../src/domain/timer/timerChanges';
import { TEST_USER, buildEntry, buildProject } from './documents';
import { createFakeCloud, settleSync } from './fakeCloud';

/** The largest `value` of a step. As seconds of commit delay, it is within the cursor's overlap. */
export const MAX_STEP_VALUE = 239;

const collection = 'timeEntries';

/** What a user can do. `entry` is any entry or tombstone on the device, and `timer` the running one. */
const USER_ACTIONS = {
  createEntry: ({ newId, now }) => [
    {
      type: 'create',
      collection,
      id: newId,
      fields: buildEntryFields({ start: now - MS_PER_HOUR, end: now }),
    },
  ],
  describeEntry: ({ entry, newId }) => [
    { type: 'update', collection, id: entry.id, fields: { description: newId } },
  ],
  moveStart: ({ entry, value }) => [
    {
      type: 'update',
      collection,
      id: entry.id,
      fields: { start: entry.start + (value - 60) * MS_PER_MINUTE },
    },
  ],
  deleteEntry: ({ entry }) => [{ type: 'delete', collection, id: entry.id }],
  restoreEntry: ({ entry }) => [{ type: 'restore', collection, id: entry.id }],
  startTimer: (input) => [
    ...USER_ACTIONS.stopTimer(input),
    buildStartChange(input.newId, input.now),
  ],
  stopTimer: ({ timer, now }) => (timer ? [buildStopChange(timer, now)] : []),
  describeTimer: (input) =>
    input.timer ? USER_ACTIONS.describeEntry({ ...input, entry: input.timer }) : [],
  undo: ({ inverse }) => inverse,
  renameProject: ({ newId }) => [
    { type: 'update', collection: 'projects', id: 'project1', fields: { name: newId } },
  ],
};

/** What can happen to a device. `messages` are its delayed requests and replies. */
const ENVIRONMENT_ACTIONS = {
  disconnect: ({ device }) => device.setOnline(false),
  reconnect: ({ device }) => device.setOnline(true),
  loseServer: ({ device }) => device.services.database.setReachable(false),
  toggleSnapshotDelay: ({ device }, value) =>
    device.services.database.setSnapshotsPaused(value % 2 === 1),
  toggleMessageDelay(node, value) {
    node.areMessagesDelayed = value % 2 === 1;
  },
  deliverMessage: ({ messages }, value) => messages.splice(value % messages.length, 1)[0]?.(true),
  loseMessage: ({ messages }, value) => messages.splice(value % messages.length, 1)[0]?.(false),
  loseNextReply(node) {
    node.shouldLoseReply = true;
  },
  failDocumentStorage(node) {
    node.isStorageFailing = true;
  },
  enterForeground: ({ device }) => device.engine.retryNow(),
  restart: (node) => node.restart(),
  waitSeconds: (_node, value) => settleSync(value * MS_PER_SECOND),
  waitHours: (_node, value) => settleSync((value % 30) * MS_PER_HOUR),
};

export const ACTION_NAMES = [...Object.keys(USER_ACTIONS), ...Object.keys(ENVIRONMENT_ACTIONS)];

/** One simulated device, with the faults that currently apply to it. */
class SimulationNode {
  device;
  messages = [];
  areMessagesDelayed = false;
  shouldLoseReply = false;
  isStorageFailing = false;
  /** Every document version that this device's edits have produced and saved. */
  edits = [];
  inverse = [];

  constructor(
    private cloud,
    private clockSkewMs,
  ) {}

  /** Starts with a copy of `storedValues`, so that a killed process cannot write afterwards. */
  async launch(storedValues = new Map(), isOnline = true) {
    const services = this.cloud.createServices();
    storedValues.forEach((value, key) => services.storage.values.set(key, value));
    services.storage.shouldFailWrite = (key) =>
      this.isStorageFailing && key.includes('/workspaces/');
    services.database.transmit = (direction) => this.transmit(direction);
    services.database.setReachable(isOnline);
    services.connectivity.setOnline(isOnline);
    this.device = await this.cloud.addDevice(services);
    this.device.store.subscribe(({ lastEdits }, previousState) => {
      if (lastEdits !== previousState.lastEdits && !this.isStorageFailing)
        this.edits.push(...lastEdits);
    });
  }

  restart() {
    const { engine, services } = this.device;
    engine.stop();
    this.isStorageFailing = false;
    return this.launch(services.storage.values, services.connectivity.isOnline());
  }

  /** An action that the store refuses, such as an edit of a tombstone, has no effect. */
  applyUserAction(buildChanges, value, newId) {
    const { store, tables } = this.device;
    const entries = tables.timeEntries.listIncludingTombstones();
    const [timer] = tables.timeEntries.listRunning();
    const trueTime = Date.now();
    const now = trueTime + this.clockSkewMs;
    jest.setSystemTime(now);
    const entry = entries[value % entries.length];
    const changes = buildChanges({ entry, timer, value, newId, now, inverse: this.inverse });
    this.inverse = store.getState().applyChanges(changes).inverse ?? [];
    jest.setSystemTime(trueTime);
  }

  async removeFaults() {
    Object.assign(this, {
      areMessagesDelayed: false,
      shouldLoseReply: false,
      isStorageFailing: false,
    });
    this.messages.splice(0).forEach((deliver) => deliver(true));
    this.device.services.database.setSnapshotsPaused(false);
    await this.device.setOnline(true);
  }

  private transmit(direction) {
    if (direction === 'reply' && this.shouldLoseReply) {
      this.shouldLoseReply = false;
      return false;
    }
    return this.areMessagesDelayed ? new Promise((resolve) => this.messages.push(resolve)) : true;
  }
}

/** Runs `steps` on one device for each of `clockSkewsMs`, then ends all faults and lets sync finish. */
export async function runSchedule({ clockSkewsMs, steps }) {
  const cloud = createFakeCloud({
    projects: [buildProject()],
    timeEntries: [buildEntry({ id: getEntryId(TEST_USER.id, 'initial') })],
  });
  const nodes = clockSkewsMs.map((clockSkewMs) => new SimulationNode(cloud, clockSkewMs));
  for (const node of nodes) await node.launch();

  for (const [stepIndex, { action, deviceIndex, value }] of steps.entries()) {
    const node = nodes[deviceIndex];
    cloud.server.getTime = () => Date.now() - value * MS_PER_SECOND;
    if (action in USER_ACTIONS)
      node.applyUserAction(
        USER_ACTIONS[action],
        value,
        getEntryId(TEST_USER.id, `step${stepIndex}`),
      );
    else await ENVIRONMENT_ACTIONS[action](node, value);
    await settleSync();
  }

  for (const node of nodes) await node.removeFaults();
  await settleSync(MS_PER_MINUTE);
  nodes.forEach(({ device }) => device.engine.stop());
  return {
    server: cloud.server,
    devices: nodes.map(({ device }) => device),
    edits: nodes.flatMap(({ edits }) => edits),
  };
}
