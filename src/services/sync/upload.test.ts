import {
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  buildRate,
  buildWorkspace,
} from '../../../test/support/documents';
import { createFakeCloud, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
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

async function createDevice(options?) {
  const cloud = createFakeCloud(options);
  const device = await cloud.addDevice();
  return { cloud, device, server: cloud.server, database: device.services.database };
}

describe('the queue', () => {
  test.each([
    ['owner', 'free'],
    ['member', 'solo_pro'],
  ])('uploads nothing for the role %s on the plan %s', async (role, plan) => {
    const { device, server } = await createDevice({ role, plan });

    device.applyChanges(CREATE_ENTRY);
    await settleSync(MS_PER_HOUR);

    expect(server.listDocuments('timeEntries')).toEqual([]);
  });

  test('survives a restart', async () => {
    const { cloud, device, server } = await createDevice();
    await device.setOnline(false);
    device.applyChanges(CREATE_ENTRY);
    await settleSync();
    const restartedDevice = await cloud.restartDevice(device);

    await restartedDevice.setOnline(true);

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('uploads parents before children', async () => {
    const { device, server } = await createDevice();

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
    const { device, server } = await createDevice();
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
    const { device, database } = await createDevice();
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
    const { device, server, database } = await createDevice();
    database.transmit = () => new Promise(() => {});
    device.applyChanges(CREATE_ENTRY);
    await settleSync();
    await device.setOnline(false);
    database.transmit = () => true;

    await device.setOnline(true);

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('keeps a plan that arrived before the reply to a settings change', async () => {
    const { cloud, device, server, database } = await createDevice();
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

describe('a refused write', () => {
  /** Returns a member's device after the server refused its entry on a project that it has lost. */
  async function refuseEntry(...otherChanges) {
    const projects = [buildProject({ member_ids: ['user1'] })];
    const setup = await createDevice({ plan: 'team', role: 'member', projects });
    setup.server.shouldRefuseWrite = ({ document }) => document.project_id === 'project1';
    setup.device.applyChanges(
      buildCreateChange('timeEntries', { ...ENTRY, project_id: 'project1' }),
      ...otherChanges,
    );
    setup.cloud.pushDocuments({ projects: [buildProject()] });
    await settleSync();
    return setup;
  }

  /** Changes `documents` on the server, which then refuses every write, before the listeners know. */
  function revokeAccess({ cloud, server, database }, documents) {
    database.setSnapshotsPaused(true);
    cloud.pushDocuments(documents);
    server.shouldRefuseWrite = () => true;
  }

  test('of an entry stays on the device with its reason after a restart', async () => {
    const { cloud, device } = await refuseEntry();

    const { tables } = await cloud.restartDevice(device);

    expect(tables.timeEntries.get(ENTRY.id).sync_error).toBe('projectNotAssigned');
  });

  test('does not block the rest of its batch', async () => {
    const { server } = await refuseEntry(
      buildCreateChange('timeEntries', buildEntry({ id: 'user1_other' })),
    );

    expect(server.listDocuments('timeEntries')).toMatchObject([{ id: 'user1_other' }]);
  });

  test('uploads once the entry is corrected', async () => {
    const { device, server } = await refuseEntry();

    device.updateEntry(ENTRY.id, { project_id: null });
    await settleSync();

    expect(server.listDocuments('timeEntries')).toHaveLength(1);
  });

  test('is no longer reported once the entry is deleted', async () => {
    const { device } = await refuseEntry();

    device.applyChanges({ type: 'delete', collection: 'timeEntries', id: ENTRY.id });
    await settleSync();

    expect(device.tables.timeEntries.getIncludingTombstone(ENTRY.id)).toMatchObject({
      synced_at: expect.any(Number),
      sync_error: null,
    });
  });

  test.each([
    ['a downgrade', { workspaces: [buildWorkspace({ plan: 'free' })] }],
    ['a removal', { members: [buildMember({ status: 'removed' })] }],
  ])('stays pending after %s', async (_name, documents) => {
    const setup = await createDevice();
    revokeAccess(setup, documents);

    setup.device.applyChanges(CREATE_ENTRY);
    await settleSync();

    expect(setup.device.tables.timeEntries.get(ENTRY.id)).toMatchObject(PENDING);
  });

  test("of a project is replaced by the server's version and reported after a demotion", async () => {
    const setup = await createDevice({ plan: 'team', role: 'admin', projects: [buildProject()] });
    revokeAccess(setup, { members: [buildMember({ role: 'member' })] });
    setup.device.applyChanges(RENAME_PROJECT);
    await settleSync();

    setup.database.setSnapshotsPaused(false);
    await settleSync();

    expect(setup.device.tables.projects.get('project1').name).toBe('Website');
    expect(setup.device.getSyncState().revertedRecords).toMatchObject([
      { document: { name: 'Shop', sync_error: 'role' } },
    ]);
  });

  test('of a new fixed-price project stays on the device after a downgrade to Plus', async () => {
    const setup = await createDevice({ plan: 'solo_pro' });
    revokeAccess(setup, { workspaces: [buildWorkspace({ plan: 'solo_plus' })] });

    setup.device.applyChanges(buildCreateChange('projects', buildProject({ billing: 'fixed' })));
    await settleSync();

    expect(setup.device.tables.projects.get('project1').sync_error).toBe('plan');
  });

  test('is sent again when the plan changes', async () => {
    const setup = await createDevice({ plan: 'solo_pro' });
    revokeAccess(setup, { workspaces: [buildWorkspace({ plan: 'solo_plus' })] });
    setup.device.applyChanges(buildCreateChange('projects', buildProject({ billing: 'fixed' })));
    await settleSync();
    setup.server.shouldRefuseWrite = () => false;
    setup.database.setSnapshotsPaused(false);

    setup.cloud.pushDocuments({ workspaces: [buildWorkspace({ plan: 'solo_pro' })] });
    await settleSync();

    expect(setup.server.listDocuments('projects')).toHaveLength(1);
  });
});

describe("an edit of a colleague's document", () => {
  function createAdminDevice() {
    return createDevice({
      plan: 'team',
      role: 'admin',
      projects: [buildProject({ owner_id: 'user2' })],
    });
  }

  test('stays pending, and blocks no entry, while the functions are unavailable', async () => {
    const { device, server } = await createAdminDevice();

    device.applyChanges(RENAME_PROJECT, CREATE_ENTRY);
    await settleSync();

    expect(device.tables.projects.get('project1')).toMatchObject(PENDING);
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
