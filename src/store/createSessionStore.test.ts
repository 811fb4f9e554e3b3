import { setImmediate } from 'node:timers/promises';

import { getTestCredential } from '../../test/support/calendarServices';
import { TEST_USER, buildClient, buildMember, buildWorkspace } from '../../test/support/documents';
import { createFakeServices } from '../../test/support/fakeServices';
import { createErasableStorage } from '../services/storage/erasableStorage';
import { createSessionStore } from './createSessionStore';

const WORKSPACE_DEFAULTS = { name: 'Personal', currency: 'EUR', time_zone: 'UTC', week_start: 1 };
const CLIENT_RECORD = { collection: 'clients', document: buildClient() };

function answerEnsureWorkspace(services, userId = TEST_USER.id) {
  const workspace = buildWorkspace({ id: userId, owner_id: userId });
  const member = buildMember({ workspace_id: userId, user_id: userId });
  services.functions.handlers.ensureWorkspace = () => ({
    status: 'ok',
    data: { workspace, member },
  });
}

async function launchSession(services) {
  const storage = createErasableStorage(services.storage);
  const store = createSessionStore({ ...services, storage }, () => WORKSPACE_DEFAULTS);
  store.getState().start();
  await setImmediate();
  const getSession = () => store.getState().session;
  return { ...store.getState(), getSession, getAppState: () => getSession().appStore.getState() };
}

/** Launches as `TEST_USER` and stores one client on the device. */
async function launchWithClient() {
  const services = createFakeServices();
  answerEnsureWorkspace(services);
  const app = await launchSession(services);
  await app.getAppState().putDocuments([CLIENT_RECORD]);
  return { ...app, services };
}

async function signInAs(services, userId) {
  answerEnsureWorkspace(services, userId);
  await services.auth.signIn(`${userId}@example.com`, 'password');
  await setImmediate();
}

describe('start', () => {
  test('reports a failure when the workspace cannot be created', async () => {
    const { getSession } = await launchSession(createFakeServices());

    expect(getSession().status).toBe('failed');
  });

  test('recovers a sign-up that was interrupted before the workspace existed', async () => {
    const services = createFakeServices();
    await launchSession(services);
    answerEnsureWorkspace(services);

    const { getAppState } = await launchSession(services);

    expect(getAppState().workspace).toMatchObject({ id: 'user1', plan: 'free' });
  });

  test('opens the stored data when neither Authentication nor the server answers', async () => {
    const { services } = await launchWithClient();
    const offlineServices = { ...createFakeServices(), storage: services.storage };
    jest.spyOn(offlineServices.auth, 'subscribe').mockReturnValue(jest.fn());

    const { getAppState } = await launchSession(offlineServices);

    expect(getAppState().tables.clients.list()).toMatchObject([{ name: 'Northwind' }]);
  });

  test('signs out a cached user whom Authentication no longer reports', async () => {
    const { services } = await launchWithClient();

    const app = await launchSession({ ...createFakeServices(null), storage: services.storage });

    expect(app.getSession()).toEqual({ status: 'signedOut' });
  });

  test('opens the workspace that was open last', async () => {
    const { services, switchWorkspace } = await launchWithClient();
    await switchWorkspace({
      workspace: buildWorkspace({ id: 'studio' }),
      member: buildMember({ workspace_id: 'studio' }),
    });

    const { getAppState } = await launchSession(services);

    expect(getAppState().workspace.id).toBe('studio');
  });
});

describe('signOut', () => {
  test('hides the data from a second account', async () => {
    const { services, signOut, getAppState } = await launchWithClient();

    await signOut();
    await signInAs(services, 'user2');

    expect(getAppState().tables.clients.list()).toEqual([]);
  });

  test('keeps the data for the next sign-in', async () => {
    const { services, signOut, getAppState } = await launchWithClient();

    await signOut();
    await signInAs(services, 'user1');

    expect(getAppState().tables.clients.list()).toMatchObject([{ name: 'Northwind' }]);
  });
});

describe('deleteAccount', () => {
  async function requestDeletion(result) {
    const app = await launchWithClient();
    const appState = app.getAppState();
    await app.services.storage.setItem('daystint/users/user10/preferences', '{}');
    app.services.functions.handlers.deleteAccount = () => result;
    await app.deleteAccount();
    return { ...app, appState };
  }

  const DELETED = { status: 'ok', data: { status: 'deleted' } };
  const OTHER_KEYS = ['daystint/session', 'daystint/users/user10/preferences'];

  test("erases the user's keys and no others", async () => {
    const { services } = await requestDeletion(DELETED);

    expect(await services.storage.getAllKeys()).toEqual(OTHER_KEYS);
  });

  test('discards a later write from the store that was open', async () => {
    const { services, appState } = await requestDeletion(DELETED);

    await appState.putDocuments([CLIENT_RECORD]);

    expect(await services.storage.getAllKeys()).toEqual(OTHER_KEYS);
  });

  test.each([
    ['refuses', { status: 'ok', data: { status: 'recentSignInRequired' } }],
    ['is unreachable', { status: 'failed', reason: 'unavailable' }],
  ])('keeps the device data when the server %s', async (_condition, result) => {
    const { services } = await requestDeletion(result);

    const { getAppState } = await launchSession(services);

    expect(getAppState().tables.clients.list()).toHaveLength(1);
  });
});

describe('calendar tokens', () => {
  test('a signed-in launch keeps the token', async () => {
    const services = createFakeServices();
    await getTestCredential(services).write('token');

    await launchSession(services);

    expect(await getTestCredential(services).read()).toBe('token');
  });

  test.each([
    ['launch', launchSession],
    ['sign-in', (services) => signInAs(services, 'user2')],
  ])('the next %s removes a token that sign-out failed to remove', async (_name, startSession) => {
    const { services, signOut } = await launchWithClient();
    const { keychain } = services.calendars;
    await getTestCredential(services).write('token');
    jest.spyOn(keychain, 'removeItem').mockRejectedValueOnce(new Error('Keychain unavailable'));
    await signOut();
    await setImmediate();

    await startSession(services);

    expect(keychain.values.size).toBe(0);
  });
});
