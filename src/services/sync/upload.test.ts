import { buildClient, buildEntry, buildProject, buildRate } from '../../../test/support/documents';
import {
  createFakeCloud,
  createSyncedDevice,
  installFakeClock,
  settleSync,
} from '../../../test/support/fakeCloud';
import { buildCreateChange } from '../../../test/support/syncDevice';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../domain/time/units';

const ENTRY = buildEntry({ id: 'user1_own' });
const CREATE_ENTRY = buildCreateChange('timeEntries', ENTRY);
const RENAME_PROJECT = {
  type: 'update',
  collection: 'projects',
  id: 'project1',
  fields: { name: 'Shop' },
};
const PENDING = { synced_at: null, sync_error: null };

beforeEach(installFakeClock);

describe('the queue', () => {
  test.each([
    ['owner', 'free'],
    ['member', 'solo_pro'],
  ])('uploads nothing for the role %s on the plan %s', async (role, plan) => {
    const { device, server } = await createSyncedDevice({ role, plan });

    device.applyChanges(CREATE_ENTRY);
    await settleSync(MS_PER_HOUR);

    expect(server.listDocuments('timeEntries')).toEqual([]);
  });

  test('survives a restart', async () => {
    const { cloud, device, server } = await createSyncedDevice();
    await device.setOnline(false);
    device.applyChanges(CREATE_ENTRY);
    await settleSync();
    const restartedDevice = await cloud.restartDevice(device);

    await restartedDevice.setOnline(true);

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('uploads parents before children', async () => {
    const { device, server } = await createSyncedDevice();

    device.applyChanges(
      CREATE_ENTRY,
      buildCreateChange('projects', buildProject()),
      buildCreateChange('clients', buildClient()),
    );
    await settleSync();

    expect([...server.records.keys()].slice(-3)).toEqual([
      'clients/client1',
      'projects/project1',
      'timeEntries/user1_own',
    ]);
  });

  test('finds an edit without listing all entries', async () => {
    const { device, server } = await createSyncedDevice();
    const listAll = jest.spyOn(device.tables.timeEntries, 'listIncludingTombstones');

    device.applyChanges(CREATE_ENTRY);
    await settleSync();

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
    expect(listAll).not.toHaveBeenCalled();
  });

  test('waits for the first snapshots', async () => {
    const cloud = createFakeCloud();
    const services = cloud.createServices();
    services.database.setSnapshotsPaused(true);
    const device = await cloud.addDevice(services);

    device.applyChanges(CREATE_ENTRY);
    await settleSync();

    expect(cloud.server.listDocuments('timeEntries')).toEqual([]);
  });

  test('doubles the delay between failed attempts, up to a minute', async () => {
    const { device, database } = await createSyncedDevice();
    const start = Date.now();
    const attemptSeconds = [];
    database.transmit = () => {
      attemptSeconds.push(Math.round((Date.now() - start) / MS_PER_SECOND));
      return false;
    };

    device.applyChanges(CREATE_ENTRY);
    await jest.advanceTimersByTimeAsync(200 * MS_PER_SECOND);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('retries at once on reconnect while an earlier request hangs', async () => {
    const { device, server, database } = await createSyncedDevice();
    database.transmit = () => new Promise(() => {});
    device.applyChanges(CREATE_ENTRY);
    await settleSync();
    await device.setOnline(false);
    database.transmit = () => true;

    await device.setOnline(true);

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('keeps a plan that arrived before the reply to a settings change', async () => {
    const { cloud, device, server, database } = await createSyncedDevice();
    database.delayReplies(MS_PER_SECOND);
    device.applyChanges({
      type: 'update',
      collection: 'workspaces',
      id: 'user1',
      fields: { currency: 'USD' },
    });
    await settleSync();
    cloud.pushDocuments({
      workspaces: [{ ...server.listDocuments('workspaces')[0], plan: 'team' }],
    });

    await settleSync(MS_PER_SECOND);

    expect(device.store.getState().workspace.plan).toBe('team');
  });
});

describe("an edit of a colleague's document", () => {
  function createAdminDevice() {
    return createSyncedDevice({
      plan: 'team',
      role: 'admin',
      projects: [buildProject({ owner_id: 'user2' })],
    });
  }

  test('stays pending while the functions are unavailable', async () => {
    const { device } = await createAdminDevice();

    device.applyChanges(RENAME_PROJECT, CREATE_ENTRY);
    await settleSync();

    expect(device.tables.projects.get('project1')).toMatchObject(PENDING);
  });

  test('blocks no entry while the functions are unavailable', async () => {
    const { device, server } = await createAdminDevice();

    device.applyChanges(RENAME_PROJECT, CREATE_ENTRY);
    await settleSync();

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('is undone when the callable refuses it', async () => {
    const { device } = await createAdminDevice();
    device.services.functions.handlers.updateProject = () => ({
      status: 'failed',
      reason: 'forbidden',
    });

    device.applyChanges(RENAME_PROJECT);
    await settleSync();

    expect(device.tables.projects.get('project1').name).toBe('Website');
  });

  test('goes through updateRate when the colleague created the same rate first', async () => {
    const { cloud, device, database } = await createAdminDevice();
    database.setSnapshotsPaused(true);
    cloud.pushDocuments({ rates: [buildRate('project1', 80, { owner_id: 'user2' })] });

    device.applyChanges(buildCreateChange('rates', buildRate('project1', 95)));
    await settleSync();

    expect(device.services.functions.calls).toMatchObject([
      { name: 'updateRate', request: { fields: { hourly_rate: [{ amount: 95 }] } } },
    ]);
  });
});
