import { randomUUID } from 'node:crypto';

import { getCollection } from '../../functions/src/platform/documents';
import { countPendingDocuments } from '../../src/domain/sync/pendingRecords';
import {
  buildClient,
  buildEntry,
  buildProject,
  buildRate,
  buildSyncFields,
  buildTodo,
} from '../support/documents';
import { createAccount, createTeammate, seedDocuments } from '../support/emulatorClient';
import { signInDevice, waitUntil } from '../support/emulatorDevice';
import { buildCreateChange } from '../support/syncDevice';

const devices = [];
afterEach(() => Promise.all(devices.splice(0).map((device) => device.shutDown())));

async function addDevice(account) {
  const device = await signInDevice(account);
  devices.push(device);
  return device;
}

function buildOwnEntry({ user, workspace }, overrides = {}) {
  return buildEntry({ user_id: user.id, workspace_id: workspace.id, ...overrides });
}

function buildOwnership({ user, workspace }) {
  return { workspace_id: workspace.id, owner_id: user.id };
}

function buildOwnProject(account, overrides = {}) {
  return buildProject({ id: randomUUID(), ...buildOwnership(account), ...overrides });
}

function buildServerDocument({ user, workspace }, fields) {
  return {
    ...buildSyncFields(randomUUID()),
    workspace_id: workspace.id,
    user_id: user.id,
    ...fields,
  };
}

function waitForUpload(device) {
  return waitUntil(() => countPendingDocuments(device.tables) === 0);
}

async function readDocument(collection, id) {
  return (await getCollection(collection).doc(id).get()).data();
}

test('acceptance 8: an entry edited offline reaches a second device after reconnecting', async () => {
  const account = await createAccount('solo_plus');
  const entry = buildOwnEntry(account, { description: 'Draft' });
  await seedDocuments({ timeEntries: [entry] });
  const phone = await addDevice(account);
  const tablet = await addDevice(account);
  phone.setOnline(false);
  phone.updateEntry(entry.id, { description: 'Edited in flight' });

  phone.setOnline(true);
  await waitUntil(() => tablet.tables.timeEntries.get(entry.id).description !== 'Draft');

  expect(tablet.tables.timeEntries.get(entry.id).description).toBe('Edited in flight');
});

test('an older offline edit does not overwrite a newer one on reconnect', async () => {
  const account = await createAccount('solo_plus');
  const entry = buildOwnEntry(account);
  await seedDocuments({ timeEntries: [entry] });
  const phone = await addDevice(account);
  phone.setOnline(false);
  phone.updateEntry(entry.id, { description: 'Older' });
  await seedDocuments({
    timeEntries: [{ ...entry, description: 'Newer', updated_at: Date.now() + 1000 }],
  });

  phone.setOnline(true);
  await waitForUpload(phone);

  expect(phone.tables.timeEntries.get(entry.id)).toMatchObject({
    description: 'Newer',
    sync_error: null,
  });
});

test('a new device on the Free plan downloads more than one page of entries', async () => {
  const account = await createAccount('free');
  const batch = getCollection('timeEntries').firestore.batch();
  Array.from({ length: 1050 }, () => buildOwnEntry(account)).forEach((entry) =>
    batch.set(getCollection('timeEntries').doc(entry.id), entry),
  );
  await batch.commit();

  const device = await addDevice(account);

  expect(device.tables.timeEntries.list()).toHaveLength(1050);
});

test('an upgrade uploads a document of each kind that a device creates', async () => {
  const account = await createAccount('free');
  const device = await addDevice(account);
  const client = buildClient({ id: randomUUID() });
  const project = buildOwnProject(account, { client_id: client.id });
  device.applyChanges(
    {
      type: 'update',
      collection: 'workspaces',
      id: account.workspace.id,
      fields: { currency: 'USD' },
    },
    buildCreateChange('clients', client),
    buildCreateChange('projects', project),
    buildCreateChange('rates', buildRate(project.id, 90, buildOwnership(account))),
    buildCreateChange('todos', buildTodo({ id: randomUUID(), project_id: project.id })),
    buildCreateChange('timeEntries', buildOwnEntry(account, { description: 'Kick-off' })),
  );

  await seedDocuments({ workspaces: [{ ...account.workspace, plan: 'solo_plus' }] });
  await waitForUpload(device);

  const { tables } = await addDevice(account);
  expect(tables.workspaces.list()).toMatchObject([{ currency: 'USD', plan: 'solo_plus' }]);
  expect(tables.clients.list()).toMatchObject([{ name: 'Northwind' }]);
  expect(tables.projects.list()).toMatchObject([{ name: 'Website' }]);
  expect(tables.rates.list()).toMatchObject([{ hourly_rate: [{ amount: 90 }] }]);
  expect(tables.todos.list()).toMatchObject([{ title: 'Checkout' }]);
  expect(tables.timeEntries.list()).toMatchObject([{ description: 'Kick-off' }]);
});

test('an event locked offline overwrites a later deletion by the provider', async () => {
  const account = await createAccount('solo_plus');
  const event = buildServerDocument(account, {
    title: 'Review',
    start: 0,
    end: 60_000,
    project_id: null,
    locked: false,
    etag: 'first',
  });
  await seedDocuments({ externalEvents: [event] });
  const device = await addDevice(account);
  device.setOnline(false);
  device.applyChanges({
    type: 'update',
    collection: 'externalEvents',
    id: event.id,
    fields: { locked: true },
  });
  const deletedAt = Date.now() + 1000;
  await seedDocuments({
    externalEvents: [{ ...event, etag: 'second', updated_at: deletedAt, deleted_at: deletedAt }],
  });

  device.setOnline(true);
  await waitForUpload(device);

  expect(await readDocument('externalEvents', event.id)).toMatchObject({
    locked: true,
    deleted_at: null,
  });
});

test('the status of a voice command uploads', async () => {
  const account = await createAccount('solo_pro');
  const command = buildServerDocument(account, {
    status: 'proposed',
    created_at: 1,
    transcript: 'Log an hour',
    actions: [],
  });
  await seedDocuments({ voiceCommands: [command] });
  const device = await addDevice(account);

  device.applyChanges({
    type: 'update',
    collection: 'voiceCommands',
    id: command.id,
    fields: { status: 'applied' },
  });
  await waitForUpload(device);

  expect(await readDocument('voiceCommands', command.id)).toMatchObject({ status: 'applied' });
});

test("an entry whose id exists in the user's other workspace does not overwrite that one", async () => {
  const member = await createTeammate((await createAccount('team')).workspace, { role: 'member' });
  const personalEntry = buildOwnEntry(member, {
    workspace_id: member.user.id,
    description: 'Personal',
  });
  const personalWorkspace = await readDocument('workspaces', member.user.id);
  await seedDocuments({
    workspaces: [{ ...personalWorkspace, plan: 'solo_plus' }],
    timeEntries: [personalEntry],
  });
  const device = await addDevice(member);

  device.applyChanges(buildCreateChange('timeEntries', { ...personalEntry, description: 'Team' }));
  await waitForUpload(device);

  expect(await readDocument('timeEntries', personalEntry.id)).toMatchObject({
    description: 'Personal',
  });
});

test("an admin's edit of the owner's project reaches the owner's device", async () => {
  const owner = await createAccount('team');
  const project = buildOwnProject(owner);
  await seedDocuments({ projects: [project] });
  const ownerDevice = await addDevice(owner);
  const adminDevice = await addDevice(await createTeammate(owner.workspace, { role: 'admin' }));

  adminDevice.applyChanges({
    type: 'update',
    collection: 'projects',
    id: project.id,
    fields: { name: 'Shop' },
  });
  await waitUntil(() => ownerDevice.tables.projects.get(project.id).name !== 'Website');

  expect(ownerDevice.tables.projects.get(project.id)).toMatchObject({
    name: 'Shop',
    owner_id: owner.user.id,
  });
});

test('an entry on a project that the member lost while offline stays on the device with the reason', async () => {
  const owner = await createAccount('team');
  const member = await createTeammate(owner.workspace, { role: 'member' });
  const project = buildOwnProject(owner, { member_ids: [member.user.id] });
  await seedDocuments({ projects: [project] });
  const device = await addDevice(member);
  device.setOnline(false);
  device.applyChanges(
    buildCreateChange('timeEntries', buildOwnEntry(member, { project_id: project.id })),
  );
  await seedDocuments({ projects: [{ ...project, member_ids: [] }] });

  device.setOnline(true);
  await waitForUpload(device);

  expect(device.tables.timeEntries.list()).toMatchObject([{ sync_error: 'projectNotAssigned' }]);
});

test("a demoted admin's device drops colleagues' entries and keeps receiving its own", async () => {
  const owner = await createAccount('team');
  const admin = await createTeammate(owner.workspace, { role: 'admin' });
  await seedDocuments({ timeEntries: [buildOwnEntry(owner)] });
  const device = await addDevice(admin);
  const ownEntry = buildOwnEntry(admin, { description: 'After the demotion' });

  await seedDocuments({ members: [{ ...admin.member, role: 'member' }] });
  await seedDocuments({ timeEntries: [ownEntry] });
  await waitUntil(() => device.tables.timeEntries.get(ownEntry.id));

  expect(device.tables.timeEntries.list()).toMatchObject([{ description: 'After the demotion' }]);
});

test("a removed admin's device drops the rates", async () => {
  const owner = await createAccount('team');
  const admin = await createTeammate(owner.workspace, { role: 'admin' });
  await seedDocuments({ rates: [buildRate(owner.user.id, 40, buildOwnership(owner))] });
  const device = await addDevice(admin);

  await seedDocuments({ members: [{ ...admin.member, status: 'removed' }] });
  await waitUntil(() => device.store.getState().member.status === 'removed');

  expect(device.tables.rates.list()).toEqual([]);
});

test.each([
  ['an offset of -0', { utc_offset_min: -0 }, { utc_offset_min: 0 }],
  ['half of an emoji', { description: '😀 \uD83D' }, { description: '😀 \uFFFD' }],
])('an entry with %s uploads', async (_name, fields, expectedFields) => {
  const account = await createAccount('solo_plus');
  const entry = buildOwnEntry(account, fields);
  const device = await addDevice(account);

  device.applyChanges(buildCreateChange('timeEntries', entry));
  await waitForUpload(device);

  expect(await readDocument('timeEntries', entry.id)).toMatchObject(expectedFields);
});
