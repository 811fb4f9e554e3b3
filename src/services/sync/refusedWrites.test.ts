import {
  buildEntry,
  buildMember,
  buildProject,
  buildWorkspace,
} from '../../../test/support/documents';
import { createSyncedDevice, installFakeClock, settleSync } from '../../../test/support/fakeCloud';
import { buildCreateChange } from '../../../test/support/syncDevice';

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

describe('a refused write', () => {
  /** Returns a member's device after the server refused its entry on a project that it has lost. */
  async function refuseEntry(...otherChanges) {
    const projects = [buildProject({ member_ids: ['user1'] })];
    const setup = await createSyncedDevice({ plan: 'team', role: 'member', projects });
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
    const setup = await createSyncedDevice();
    revokeAccess(setup, documents);

    setup.device.applyChanges(CREATE_ENTRY);
    await settleSync();

    expect(setup.device.tables.timeEntries.get(ENTRY.id)).toMatchObject(PENDING);
  });

  describe('of a project after a demotion', () => {
    let setup;

    beforeEach(async () => {
      setup = await createSyncedDevice({
        plan: 'team',
        role: 'admin',
        projects: [buildProject()],
      });
      revokeAccess(setup, { members: [buildMember({ role: 'member' })] });
      setup.device.applyChanges(RENAME_PROJECT);
      await settleSync();

      setup.database.setSnapshotsPaused(false);
      await settleSync();
    });

    test("is replaced by the server's version", () => {
      expect(setup.device.tables.projects.get('project1').name).toBe('Website');
    });

    test('is reported with its reason', () => {
      expect(setup.device.getSyncState().revertedRecords).toMatchObject([
        { document: { name: 'Shop', sync_error: 'role' } },
      ]);
    });
  });

  test('of a new fixed-price project stays on the device after a downgrade to Plus', async () => {
    const setup = await createSyncedDevice({ plan: 'solo_pro' });
    revokeAccess(setup, { workspaces: [buildWorkspace({ plan: 'solo_plus' })] });

    setup.device.applyChanges(buildCreateChange('projects', buildProject({ billing: 'fixed' })));
    await settleSync();

    expect(setup.device.tables.projects.get('project1').sync_error).toBe('plan');
  });

  test('is sent again when the plan changes', async () => {
    const setup = await createSyncedDevice({ plan: 'solo_pro' });
    revokeAccess(setup, { workspaces: [buildWorkspace({ plan: 'solo_plus' })] });
    setup.device.applyChanges(buildCreateChange('projects', buildProject({ billing: 'fixed' })));
    await settleSync();
    setup.server.shouldRefuseWrite = () => false;
    setup.database.setSnapshotsPaused(false);

    setup.cloud.pushDocuments({ workspaces: [buildWorkspace({ plan: 'solo_pro' })] });
    await settleSync();

    expect(setup.server.listDocuments('projects')).toHaveLength(1);
  });

  test('of a project that was renamed and made fixed-price is kept after a downgrade to Plus', async () => {
    const setup = await createSyncedDevice({ plan: 'solo_pro', projects: [buildProject()] });
    revokeAccess(setup, { workspaces: [buildWorkspace({ plan: 'solo_plus' })] });

    setup.device.applyChanges({ ...RENAME_PROJECT, fields: { name: 'Shop', billing: 'fixed' } });
    await settleSync();

    expect(setup.device.tables.projects.get('project1')).toMatchObject({
      name: 'Shop',
      sync_error: 'plan',
    });
  });

  test('of a deletion stays pending when a sign-out makes the server refuse its read', async () => {
    const { device, server, database } = await createSyncedDevice({ timeEntries: [ENTRY] });
    server.shouldRefuseWrite = () => true;
    let isSignedOut = false;
    database.readDocument = async (key) => {
      isSignedOut ||= key.id === ENTRY.id;
      return isSignedOut ? { status: 'refused' } : { status: 'ok', data: server.getRecord(key) };
    };

    device.applyChanges({ type: 'delete', collection: 'timeEntries', id: ENTRY.id });
    await settleSync();

    expect(device.tables.timeEntries.getIncludingTombstone(ENTRY.id)).toMatchObject(PENDING);
  });

  test('does not replace a plan that arrived while the previous plan was being read', async () => {
    const { cloud, device, server, database } = await createSyncedDevice();
    server.shouldRefuseWrite = () => true;
    database.readDocument = async (key) => {
      const data = server.getRecord(key);
      if (key.collection === 'workspaces') {
        server.shouldRefuseWrite = () => false;
        cloud.pushDocuments({ workspaces: [buildWorkspace({ plan: 'team' })] });
      }
      return { status: 'ok', data };
    };

    device.applyChanges(CREATE_ENTRY);
    await settleSync();

    expect(device.store.getState().workspace.plan).toBe('team');
  });
});

test('an entry whose reply was lost before a downgrade leaves the queue through the listener', async () => {
  const { cloud, device, server, database } = await createSyncedDevice();
  database.setSnapshotsPaused(true);
  database.transmit = (direction) => direction === 'request';
  device.applyChanges(CREATE_ENTRY);
  await settleSync();
  cloud.pushDocuments({ workspaces: [buildWorkspace({ plan: 'free' })] });
  server.shouldRefuseWrite = () => true;

  database.setSnapshotsPaused(false);

  expect(device.tables.timeEntries.get(ENTRY.id)).toMatchObject({
    synced_at: expect.any(Number),
    sync_error: null,
  });
});
