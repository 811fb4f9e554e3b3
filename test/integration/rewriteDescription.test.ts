import { getFirestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import { createModelProvider } from '../../functions/src/ai/createModelProvider';
import { createRewriteDescription } from '../../functions/src/rewrite/rewriteDescription';
import { REWRITE_DESCRIPTION } from '../../src/domain/callables/rewriteDescription';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/time/units';
import { createAccount, createEmulatorClient, createTeammate } from '../support/emulatorClient';
import {
  buildStructuredCompletion,
  startLoopbackModelServer,
} from '../support/loopbackModelServer';

jest.mock('firebase-functions/logger');

const INPUT = {
  text: 'fix nav bug + call',
  style: 'client_ready',
  projectName: null,
  taskName: null,
};

let modelServer;

beforeAll(async () => {
  modelServer = await startLoopbackModelServer();
});
beforeEach(() => modelServer.respondWith(buildStructuredCompletion({ description: 'Fixed.' })));
afterAll(() => modelServer.close());

/** Runs the function with the production provider in this process, so that model requests can be counted. */
async function runFunction(user, workspace, environment = modelServer.environment) {
  return createRewriteDescription(() => createModelProvider(environment)).run({
    auth: user && {
      uid: user.id,
      token: { uid: user.id, iat: Date.now() / MS_PER_SECOND, auth_time: 0 },
    },
    data: { ...INPUT, workspaceId: workspace.id },
  });
}

function seedRequests(user, requestCount, requestTime) {
  return getFirestore()
    .doc(`usageCounters/ai_${user.id}`)
    .set({ request_times: new Array(requestCount).fill(requestTime) });
}

describe('through the emulator', () => {
  test('rewriteDescription returns a proposal to a Pro user', async () => {
    const { callFunction, workspace } = await createAccount('solo_pro');

    const result = await callFunction(
      REWRITE_DESCRIPTION,
      { ...INPUT, workspaceId: workspace.id },
      { timeoutMs: 60_000 },
    );

    expect(result).toEqual({
      status: 'ok',
      data: { text: 'Fixed navigation bug and attended a call.' },
    });
  });

  test('rewriteDescription refuses a signed-out caller', async () => {
    const result = await createEmulatorClient().callFunction(REWRITE_DESCRIPTION, {
      ...INPUT,
      workspaceId: 'workspace1',
    });

    expect(result).toEqual({ status: 'failed', reason: 'unauthenticated' });
  });

  test('rewriteDescription refuses a note of 2,001 characters', async () => {
    const { callFunction, workspace } = await createAccount('solo_pro');

    const result = await callFunction(REWRITE_DESCRIPTION, {
      ...INPUT,
      text: 'a'.repeat(2001),
      workspaceId: workspace.id,
    });

    expect(result).toEqual({ status: 'failed', reason: 'invalid' });
  });
});

describe('with the production provider', () => {
  async function expectRefusalBeforeModelCall(call, reason) {
    await expect(call).rejects.toMatchObject({ details: { reason } });
    expect(modelServer.requests).toEqual([]);
  }

  test('rewriteDescription calls no model for a signed-out user', async () => {
    const { workspace } = await createAccount('solo_pro');

    await expectRefusalBeforeModelCall(runFunction(undefined, workspace), 'unauthenticated');
  });

  test.each(['free', 'solo_plus'])(
    'rewriteDescription calls no model on the %s plan',
    async (plan) => {
      const { user, workspace } = await createAccount(plan);

      await expectRefusalBeforeModelCall(runFunction(user, workspace), 'planRequired');
    },
  );

  test('rewriteDescription calls no model for a non-member', async () => {
    const { workspace } = await createAccount('team');
    const { user } = await createAccount('solo_pro');

    await expectRefusalBeforeModelCall(runFunction(user, workspace), 'forbidden');
  });

  test('rewriteDescription does not count a refused call against the quota', async () => {
    const { workspace: otherWorkspace } = await createAccount('team');
    const { user, workspace } = await createAccount('solo_pro');
    await seedRequests(user, 29, Date.now());
    await expectRefusalBeforeModelCall(runFunction(user, otherWorkspace), 'forbidden');

    await expect(runFunction(user, workspace)).resolves.toEqual({ text: 'Fixed.' });
  });

  test('rewriteDescription calls no model after 500 requests in a day', async () => {
    const { user, workspace } = await createAccount('solo_pro');
    await seedRequests(user, 500, Date.now() - MS_PER_HOUR);

    await expectRefusalBeforeModelCall(runFunction(user, workspace), 'dailyLimitReached');
  });

  test('rewriteDescription calls the model for the 30th request in a minute, but not the 31st', async () => {
    const { user, workspace } = await createAccount('solo_pro');
    await seedRequests(user, 29, Date.now());

    await runFunction(user, workspace);

    await expect(runFunction(user, workspace)).rejects.toMatchObject({
      details: { reason: 'rateLimited' },
    });
    expect(modelServer.requests).toHaveLength(1);
  });

  test('rewriteDescription fails as notConfigured without model settings', async () => {
    const { user, workspace } = await createAccount('solo_pro');

    await expectRefusalBeforeModelCall(runFunction(user, workspace, {}), 'notConfigured');
  });

  test("rewriteDescription returns the model's text to a Team member", async () => {
    const { workspace } = await createAccount('team');
    const { user } = await createTeammate(workspace, { role: 'member' });

    await expect(runFunction(user, workspace)).resolves.toEqual({ text: 'Fixed.' });
  });

  test('rewriteDescription logs no user text when the model server repeats it in an error', async () => {
    const { user, workspace } = await createAccount('solo_pro');
    modelServer.respondWith({ status: 500, body: { error: { message: INPUT.text } } });
    warn.mockClear();

    await expect(runFunction(user, workspace)).rejects.toMatchObject({
      details: { reason: 'unavailable' },
    });

    expect(warn.mock.calls).toEqual([
      [
        'rewriteDescription failed: The model request failed, HTTP error status: 500',
        { code: 'requestFailed' },
      ],
    ]);
  });
});
