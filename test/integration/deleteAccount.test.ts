import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { formatFakeReceipt } from '../../dev/fakeReceipts';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { findUser } from '../../functions/src/platform/callers';
import { DELETE_ACCOUNT } from '../../src/domain/callables/accounts';
import { VERIFY_PURCHASE } from '../../src/domain/callables/billing';
import { ENSURE_WORKSPACE } from '../../src/domain/callables/ensureWorkspace';
import { buildEntry, buildWorkspace } from '../support/documents';
import {
  WORKSPACE_DEFAULTS,
  createAccount,
  createEmulatorClient,
  createTeammate,
  readDocument,
  seedDocuments,
} from '../support/emulatorClient';

/** Seeds every collection of `workspace`, with more entries than one batch deletes. */
function seedWorkspace(workspace) {
  const buildDocuments = (ownerField, length = 1) =>
    Array.from({ length }, () => ({
      id: randomUUID(),
      workspace_id: workspace.id,
      [ownerField]: workspace.owner_id,
    }));
  return seedDocuments({
    workspaces: [workspace],
    clients: buildDocuments('owner_id'),
    projects: buildDocuments('owner_id'),
    rates: buildDocuments('owner_id'),
    todos: buildDocuments('owner_id'),
    dashboards: buildDocuments('owner_id'),
    invitations: buildDocuments('owner_id'),
    timeEntries: buildDocuments('user_id', 501),
    externalCalendars: buildDocuments('user_id'),
    externalEvents: buildDocuments('user_id'),
    voiceCommands: buildDocuments('user_id'),
  });
}

/** Searches the ids and owner fields of all collections. */
async function listPathsOfUser(userId) {
  const queries = (await getFirestore().listCollections()).flatMap((collection) =>
    ['__name__', 'owner_id', 'user_id'].map((field) => collection.where(field, '==', userId).get()),
  );
  return (await Promise.all(queries)).flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

describe('deleteAccount for a sole owner', () => {
  let account;

  beforeAll(async () => {
    account = await createAccount();
    await seedWorkspace(buildWorkspace({ id: randomUUID(), owner_id: account.user.id }));
    const receipt = formatFakeReceipt({ id: randomUUID(), tier: 'team', isActive: true });
    await account.callFunction(VERIFY_PURCHASE, { receipt });
    await account.callFunction(DELETE_ACCOUNT, {}, { timeoutMs: 60_000 });
  });

  test('leaves no document of the user in any collection', async () => {
    expect(await listPathsOfUser(account.user.id)).toEqual([]);
  });

  test('deletes the Authentication user', async () => {
    expect(await findUser({ uid: account.user.id })).toBeUndefined();
  });

  test('answers a repeated call as deleted', async () => {
    expect((await account.callFunction(DELETE_ACCOUNT, {})).data).toEqual({ status: 'deleted' });
  });

  test('stops an unexpired ID token from creating the workspace again', async () => {
    const result = await account.callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

    expect(result).toEqual({ status: 'failed', reason: 'unauthenticated' });
  });
});

describe("deleteAccount for a member of someone else's workspace", () => {
  let teammate;
  let finishedEntry;
  let runningEntry;
  let externalEvent;

  beforeAll(async () => {
    const { workspace } = await createAccount('team');
    teammate = await createTeammate(workspace, { role: 'member' });
    const ownerFields = { workspace_id: workspace.id, user_id: teammate.user.id };
    finishedEntry = buildEntry({ ...ownerFields, start: 0, end: 60_000 });
    runningEntry = buildEntry({ ...ownerFields, start: 0, end: null });
    externalEvent = { ...ownerFields, id: randomUUID() };
    await seedDocuments({
      timeEntries: [finishedEntry, runningEntry],
      externalEvents: [externalEvent],
    });
    await teammate.callFunction(DELETE_ACCOUNT, {});
  });

  test('keeps their entries', async () => {
    expect(await readDocument('timeEntries', finishedEntry)).toMatchObject({
      end: 60_000,
      deleted_at: null,
    });
  });

  test('marks the membership as removed', async () => {
    expect((await readDocument('members', teammate.member)).status).toBe('removed');
  });

  test('stops their timer after at most 24 hours', async () => {
    expect((await readDocument('timeEntries', runningEntry)).end).toBe(86_400_000);
  });

  test('deletes their calendar events', async () => {
    expect(await readDocument('externalEvents', externalEvent)).toBeUndefined();
  });
});

test('deleteAccount is refused while an owned workspace has another member', async () => {
  const owner = await createAccount('team');
  await createTeammate(owner.workspace, { role: 'member' });

  const result = await owner.callFunction(DELETE_ACCOUNT, {});

  expect(result.data).toEqual({ status: 'workspaceHasMembers', workspaceNames: ['My workspace'] });
  expect(await readDocument('workspaces', owner.workspace)).toBeDefined();
});

test('deleteAccount succeeds once the other members are removed', async () => {
  const owner = await createAccount('team');
  await createTeammate(owner.workspace, { role: 'member', status: 'removed' });

  expect((await owner.callFunction(DELETE_ACCOUNT, {})).data).toEqual({ status: 'deleted' });
});

test('deleteAccount is refused six minutes after sign-in', async () => {
  const { user } = await createAccount();
  const nowSeconds = Date.now() / 1000;
  const token = { uid: user.id, iat: nowSeconds, auth_time: nowSeconds - 360 };

  const response = await deleteAccount.run({ data: {}, auth: { token } });

  expect(response).toEqual({ status: 'recentSignInRequired' });
});

test('deleteAccount refuses a signed-out caller', async () => {
  const result = await createEmulatorClient().callFunction(DELETE_ACCOUNT, {});

  expect(result).toEqual({ status: 'failed', reason: 'unauthenticated' });
});
