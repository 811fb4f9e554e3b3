import { randomUUID } from 'node:crypto';

import { ENSURE_WORKSPACE } from '../../src/domain/callables/ensureWorkspace';
import { CREATE_WORKSPACE, LIST_WORKSPACES } from '../../src/domain/callables/workspaces';
import { buildWorkspace } from '../support/documents';
import {
  WORKSPACE_DEFAULTS,
  createAccount,
  createTeammate,
  seedDocuments,
} from '../support/emulatorClient';
import { callAs } from '../support/emulatorTeams';

function createWorkspace(account, fields = {}) {
  return callAs(account, CREATE_WORKSPACE, {
    ...WORKSPACE_DEFAULTS,
    requestId: 'request1',
    ...fields,
  });
}

test.each(['solo_pro', 'team'])("a new workspace gets its owner's plan %s", async (plan) => {
  const { data } = await createWorkspace(await createAccount(plan), { name: 'Studio' });

  expect(data.membership).toMatchObject({
    workspace: { name: 'Studio', plan },
    member: { role: 'owner' },
  });
});

test.each(['free', 'solo_plus'])('createWorkspace is refused on plan %s', async (plan) => {
  expect(await createWorkspace(await createAccount(plan))).toMatchObject({
    reason: 'planRequired',
  });
});

test.each(['admin', 'member'])(
  "a team's %s cannot create a workspace on its plan",
  async (role) => {
    const { workspace } = await createAccount('team');

    expect(await createWorkspace(await createTeammate(workspace, { role }))).toMatchObject({
      reason: 'planRequired',
    });
  },
);

test('createWorkspace refuses a plan in the request', async () => {
  expect(await createWorkspace(await createAccount('solo_pro'), { plan: 'team' })).toMatchObject({
    reason: 'invalid',
  });
});

test('a repeated requestId creates one workspace', async () => {
  const account = await createAccount('solo_pro');
  await createWorkspace(account);

  await createWorkspace(account);

  expect((await callAs(account, LIST_WORKSPACES, {})).data.memberships).toHaveLength(2);
});

test('a 21st workspace is refused', async () => {
  const account = await createAccount('solo_pro');
  await seedDocuments({
    workspaces: Array.from({ length: 19 }, () =>
      buildWorkspace({ id: randomUUID(), owner_id: account.user.id }),
    ),
  });

  expect((await createWorkspace(account)).data).toEqual({ status: 'workspaceLimit' });
});

test('ensureWorkspace names the team of a user whose own workspace is Free', async () => {
  const { workspace } = await createAccount('team');
  const member = await createTeammate(workspace, { role: 'member' });

  const { data } = await callAs(member, ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

  expect(data.teamMembership.workspace.id).toBe(workspace.id);
});
