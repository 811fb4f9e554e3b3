import { randomUUID } from 'node:crypto';

import { UPDATE_CONTRACTS } from '../../src/domain/callables/updateSharedDocument';
import { pickEditableFields } from '../../src/domain/changes/editableFields';
import { buildClient, buildProject, buildRate, buildTodo } from '../support/documents';
import {
  createAccount,
  createEmulatorClient,
  createTeammate,
  readDocument,
  seedDocuments,
} from '../support/emulatorClient';

const ASSIGNED_PROJECT_ID = randomUUID();
const OTHER_PROJECT_ID = randomUUID();

const CASES = {
  clients: { document: buildClient(), fields: { name: 'Contoso' } },
  projects: { document: buildProject(), fields: { name: 'Shop' } },
  rates: {
    document: buildRate('client1', 80),
    fields: { hourly_rate: [{ effective_from: null, amount: 95 }] },
  },
  todos: { document: buildTodo({ project_id: ASSIGNED_PROJECT_ID }), fields: { status: 'done' } },
};

const callers = {};

async function seedDocument(collection, overrides = {}) {
  const { user, workspace } = callers.owner;
  const document = {
    ...CASES[collection].document,
    id: randomUUID(),
    workspace_id: workspace.id,
    owner_id: user.id,
    ...overrides,
  };
  await seedDocuments({ [collection]: [document] });
  return document;
}

function callUpdate(caller, collection, document, overrides = {}) {
  return caller.callFunction(UPDATE_CONTRACTS[collection], {
    id: document.id,
    updated_at: 10,
    deleted_at: null,
    ...overrides,
    fields: {
      ...pickEditableFields(collection, document),
      ...(overrides.fields ?? CASES[collection].fields),
    },
  });
}

function setPlan(plan) {
  return seedDocuments({ workspaces: [{ ...callers.owner.workspace, plan }] });
}

beforeAll(async () => {
  const owner = await createAccount('team');
  Object.assign(callers, {
    owner,
    admin: await createTeammate(owner.workspace, { role: 'admin' }),
    member: await createTeammate(owner.workspace, { role: 'member' }),
    invitedAdmin: await createTeammate(owner.workspace, { role: 'admin', status: 'invited' }),
    removedAdmin: await createTeammate(owner.workspace, { role: 'admin', status: 'removed' }),
    otherWorkspaceAdmin: await createAccount('team'),
    signedOut: createEmulatorClient(),
  });
  await seedDocument('projects', { id: ASSIGNED_PROJECT_ID, member_ids: [callers.member.user.id] });
  await seedDocument('projects', { id: OTHER_PROJECT_ID });
});

beforeEach(() => setPlan('team'));

describe.each([
  ['updateClient', 'clients'],
  ['updateProject', 'projects'],
  ['updateRate', 'rates'],
  ['updateTodo', 'todos'],
])('%s', (_name, collection) => {
  test.each([
    ['admin', 'owner'],
    ['owner', 'admin'],
  ])("lets the %s edit the %s's document and keeps its owner", async (callerName, creatorName) => {
    const ownerId = callers[creatorName].user.id;
    const document = await seedDocument(collection, { owner_id: ownerId });

    await callUpdate(callers[callerName], collection, document);

    expect(await readDocument(collection, document)).toMatchObject({
      ...CASES[collection].fields,
      updated_at: 10,
      owner_id: ownerId,
    });
  });

  test.each([
    ['invitedAdmin', 'forbidden'],
    ['removedAdmin', 'forbidden'],
    ['otherWorkspaceAdmin', 'forbidden'],
    ['signedOut', 'unauthenticated'],
  ])('refuses the caller %s as %s', async (callerName, reason) => {
    const result = await callUpdate(
      callers[callerName],
      collection,
      await seedDocument(collection),
    );

    expect(result).toEqual({ status: 'failed', reason });
  });

  test.each([
    ['admin', 'solo_pro'],
    ['owner', 'free'],
  ])('refuses the %s on the plan %s', async (callerName, plan) => {
    await setPlan(plan);

    const result = await callUpdate(
      callers[callerName],
      collection,
      await seedDocument(collection),
    );

    expect(result).toEqual({ status: 'failed', reason: 'planRequired' });
  });

  test('refuses a field that is not editable', async () => {
    const document = await seedDocument(collection);

    const result = await callUpdate(callers.admin, collection, document, {
      fields: { owner_id: callers.admin.user.id },
    });

    expect(result).toEqual({ status: 'failed', reason: 'invalid' });
  });

  test('returns the stored version when that is newer', async () => {
    const document = await seedDocument(collection, { updated_at: 20 });

    const result = await callUpdate(callers.admin, collection, document);

    expect(result.data).toEqual({ ...document, synced_at: expect.any(Number) });
  });
});

test.each(['clients', 'projects', 'rates'])('a member cannot update %s', async (collection) => {
  const result = await callUpdate(callers.member, collection, await seedDocument(collection));

  expect(result).toEqual({ status: 'failed', reason: 'forbidden' });
});

test("updateTodo lets a member complete a colleague's todo in an assigned project", async () => {
  const result = await callUpdate(callers.member, 'todos', await seedDocument('todos'));

  expect(result.data.status).toBe('done');
});

test.each([
  ['within', OTHER_PROJECT_ID, OTHER_PROJECT_ID],
  ['out of', OTHER_PROJECT_ID, ASSIGNED_PROJECT_ID],
  ['into', ASSIGNED_PROJECT_ID, OTHER_PROJECT_ID],
])(
  "updateTodo refuses a member's edit %s an unassigned project",
  async (_direction, storedProjectId, projectId) => {
    const todo = await seedDocument('todos', { project_id: storedProjectId });

    const result = await callUpdate(callers.member, 'todos', todo, {
      fields: { project_id: projectId },
    });

    expect(result).toEqual({ status: 'failed', reason: 'forbidden' });
  },
);

test.each([
  ['projects', { billing: 'fixed' }],
  ['rates', { fixed_price: 1000 }],
])('an update of %s to a fixed price is refused on Solo Plus', async (collection, fields) => {
  await setPlan('solo_plus');

  const result = await callUpdate(callers.owner, collection, await seedDocument(collection), {
    fields,
  });

  expect(result).toEqual({ status: 'failed', reason: 'planRequired' });
});

test('updateClient stores a deletion as a tombstone', async () => {
  const client = await seedDocument('clients');

  await callUpdate(callers.admin, 'clients', client, { deleted_at: 10 });

  expect(await readDocument('clients', client)).toMatchObject({ deleted_at: 10 });
});

test('updateClient does not create a missing client', async () => {
  const result = await callUpdate(callers.admin, 'clients', buildClient({ id: randomUUID() }));

  expect(result).toEqual({ status: 'failed', reason: 'notFound' });
});

test('updateClient refuses an updated_at that no later edit could exceed', async () => {
  const client = await seedDocument('clients');

  const result = await callUpdate(callers.admin, 'clients', client, {
    updated_at: Number.MAX_SAFE_INTEGER,
  });

  expect(result).toEqual({ status: 'failed', reason: 'invalid' });
});
