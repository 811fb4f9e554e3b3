import { ENSURE_WORKSPACE } from '../../src/domain/callables/ensureWorkspace';
import {
  TEST_PASSWORD,
  WORKSPACE_DEFAULTS,
  createAccount,
  createEmail,
  createEmulatorClient,
} from '../support/emulatorClient';

test('ensureWorkspace leaves an existing workspace unchanged', async () => {
  const account = await createAccount('solo_pro');

  const result = await account.callFunction(ENSURE_WORKSPACE, {
    ...WORKSPACE_DEFAULTS,
    currency: 'USD',
  });

  expect(result.data.workspace).toMatchObject({ plan: 'solo_pro', currency: 'EUR' });
});

test('ensureWorkspace creates a Free workspace with the caller as its owner', async () => {
  const client = createEmulatorClient();
  await client.auth.signUp(createEmail(), TEST_PASSWORD);
  const userId = client.clients.auth.currentUser.uid;

  const result = await client.callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

  expect(result.data).toMatchObject({
    workspace: { id: userId, owner_id: userId, plan: 'free' },
    member: { user_id: userId, role: 'owner', status: 'active' },
  });
});

test('ensureWorkspace refuses a plan in its input', async () => {
  const account = await createAccount();

  const result = await account.callFunction(ENSURE_WORKSPACE, {
    ...WORKSPACE_DEFAULTS,
    plan: 'team',
  });

  expect(result).toEqual({ status: 'failed', reason: 'invalid' });
});

test('ensureWorkspace refuses a signed-out caller', async () => {
  const result = await createEmulatorClient().callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

  expect(result).toEqual({ status: 'failed', reason: 'unauthenticated' });
});
