import { randomUUID } from 'node:crypto';

import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import {
  buildInvitation,
  getInvitationReference,
} from '../../functions/src/teams/invitationDocuments';
import {
  ACCEPT_INVITATION,
  CANCEL_INVITATION,
  CHANGE_MEMBER_ROLE,
  DECLINE_INVITATION,
  INVITE_MEMBER,
  LEAVE_WORKSPACE,
  LIST_INVITATIONS,
  REMOVE_MEMBER,
} from '../../src/domain/callables/teams';
import { LIST_WORKSPACES } from '../../src/domain/callables/workspaces';
import { buildEntry, buildMember, buildRate } from '../support/documents';
import {
  createAccount,
  createEmail,
  createTeammate,
  seedDocuments,
} from '../support/emulatorClient';
import { callAs, markEmailVerified } from '../support/emulatorTeams';
import { createMailInbox } from '../support/mailInbox';

const inbox = createMailInbox();
let workspace;
let accounts;

beforeAll(async () => {
  await inbox.start();
  const owner = await createAccount('team');
  const otherOwner = await createAccount('team');
  workspace = owner.workspace;
  accounts = {
    owner,
    admin: await createTeammate(workspace, { role: 'admin' }),
    member: await createTeammate(workspace, { role: 'member' }),
    removedAdmin: await createTeammate(workspace, { role: 'admin', status: 'removed' }),
    otherAdmin: await createTeammate(otherOwner.workspace, { role: 'admin' }),
  };
  await Promise.all(Object.values(accounts).map(markEmailVerified));
});
afterAll(inbox.stop);

beforeEach(() =>
  seedDocuments({
    workspaces: [workspace],
    members: Object.values(accounts).map((account) => account.member),
  }),
);

async function seedTargetId() {
  const member = buildMember({ workspace_id: workspace.id, user_id: randomUUID(), role: 'admin' });
  await seedDocuments({ members: [member] });
  return member.user_id;
}

async function seedInvitation() {
  const email = createEmail();
  const invitation = buildInvitation(workspace.id, accounts.owner.user, { email, role: 'admin' });
  await getInvitationReference(workspace.id, email).set(invitation);
  return email;
}

function callInWorkspace(account, contract, fields = {}) {
  return callAs(account, contract, { workspaceId: workspace.id, ...fields });
}

const CALLS = {
  inviteMember: (account) =>
    callInWorkspace(account, INVITE_MEMBER, { email: createEmail(), role: 'member' }),
  listInvitations: (account) => callInWorkspace(account, LIST_INVITATIONS),
  cancelInvitation: async (account) =>
    callInWorkspace(account, CANCEL_INVITATION, { email: await seedInvitation() }),
  promotion: async (account) =>
    callInWorkspace(account, CHANGE_MEMBER_ROLE, { userId: await seedTargetId(), role: 'admin' }),
  demotion: async (account) =>
    callInWorkspace(account, CHANGE_MEMBER_ROLE, { userId: await seedTargetId(), role: 'member' }),
  removeMember: async (account) =>
    callInWorkspace(account, REMOVE_MEMBER, { userId: await seedTargetId() }),
  leaveWorkspace: (account) => callInWorkspace(account, LEAVE_WORKSPACE),
};

async function getOutcome(callName, callerName) {
  const result = await CALLS[callName](accounts[callerName]);
  return result.reason ?? result.status;
}

describe.each`
  callName              | owner          | admin   | member         | removedAdmin   | otherAdmin
  ${'inviteMember'}     | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'listInvitations'}  | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'cancelInvitation'} | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'promotion'}        | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'demotion'}         | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'removeMember'}     | ${'ok'}        | ${'ok'} | ${'forbidden'} | ${'forbidden'} | ${'forbidden'}
  ${'leaveWorkspace'}   | ${'forbidden'} | ${'ok'} | ${'ok'}        | ${'forbidden'} | ${'forbidden'}
`('$callName on Team', ({ callName, ...outcomes }) => {
  test.each(Object.entries(outcomes))('by %s is %s', async (callerName, expected) => {
    expect(await getOutcome(callName, callerName)).toBe(expected);
  });
});

test.each([
  ['inviteMember', 'owner', 'planRequired'],
  ['promotion', 'owner', 'planRequired'],
  ['listInvitations', 'owner', 'ok'],
  ['cancelInvitation', 'owner', 'ok'],
  ['demotion', 'owner', 'ok'],
  ['removeMember', 'admin', 'ok'],
  ['leaveWorkspace', 'member', 'ok'],
])('%s by %s on Solo Pro is %s', async (callName, callerName, expected) => {
  await seedDocuments({ workspaces: [{ ...workspace, plan: 'solo_pro' }] });

  expect(await getOutcome(callName, callerName)).toBe(expected);
});

describe.each(['owner', 'admin'])('%s', (callerName) => {
  test.each([
    ['demote', CHANGE_MEMBER_ROLE, { role: 'member' }],
    ['remove', REMOVE_MEMBER, {}],
  ])('cannot %s the owner', async (_action, contract, fields) => {
    const request = { userId: workspace.owner_id, ...fields };

    expect(await callInWorkspace(accounts[callerName], contract, request)).toMatchObject({
      reason: 'forbidden',
    });
  });
});

test('changeMemberRole refuses the owner role', async () => {
  const request = { userId: accounts.admin.user.id, role: 'owner' };

  expect(await callInWorkspace(accounts.admin, CHANGE_MEMBER_ROLE, request)).toMatchObject({
    reason: 'invalid',
  });
});

test("removeMember does not find another workspace's member", async () => {
  const request = { userId: accounts.otherAdmin.user.id };

  expect(await callInWorkspace(accounts.owner, REMOVE_MEMBER, request)).toMatchObject({
    reason: 'notFound',
  });
});

describe("someone else's invitation", () => {
  test.each(['owner', 'admin', 'member'])(
    'leaves the role unchanged when %s accepts',
    async (role) => {
      await seedInvitation();

      expect((await callInWorkspace(accounts[role], ACCEPT_INVITATION)).data.member.role).toBe(
        role,
      );
    },
  );

  test.each(['removedAdmin', 'otherAdmin'])('is not found when %s accepts', async (callerName) => {
    await seedInvitation();

    expect(await callInWorkspace(accounts[callerName], ACCEPT_INVITATION)).toMatchObject({
      reason: 'notFound',
    });
  });

  test.each(['owner', 'admin', 'member', 'otherAdmin'])(
    'remains when %s declines',
    async (callerName) => {
      const email = await seedInvitation();

      await callInWorkspace(accounts[callerName], DECLINE_INVITATION);

      expect((await getInvitationReference(workspace.id, email).get()).exists).toBe(true);
    },
  );
});

describe.each(['team', 'free'])('listWorkspaces on plan %s', (plan) => {
  test.each([
    ['owner', true],
    ['admin', true],
    ['member', true],
    ['removedAdmin', false],
    ['otherAdmin', false],
  ])('includes the workspace for %s: %s', async (callerName, expected) => {
    await seedDocuments({ workspaces: [{ ...workspace, plan }] });

    const { data } = await callAs(accounts[callerName], LIST_WORKSPACES, {});

    expect(data.memberships.some((item) => item.workspace.id === workspace.id)).toBe(expected);
  });
});

describe('Firestore', () => {
  const DENIAL = { code: 'permission-denied' };

  function queryWorkspace({ clients }, name) {
    return getDocs(
      query(collection(clients.firestore, name), where('workspace_id', '==', workspace.id)),
    );
  }

  test.each(['rates', 'timeEntries', 'members'])(
    "acceptance 12: denies a member the workspace's %s",
    async (name) => {
      await expect(queryWorkspace(accounts.member, name)).rejects.toMatchObject(DENIAL);
    },
  );

  test.each(['rates', 'timeEntries', 'members'])(
    "gives an admin the workspace's %s",
    async (name) => {
      await seedDocuments({
        rates: [buildRate('project1', 90, { workspace_id: workspace.id })],
        timeEntries: [buildEntry({ workspace_id: workspace.id, user_id: workspace.owner_id })],
      });

      expect((await queryWorkspace(accounts.admin, name)).empty).toBe(false);
    },
  );

  test("acceptance 12: denies a member a colleague's cost by its id", async () => {
    const cost = buildRate(accounts.admin.user.id, 40, { workspace_id: workspace.id });
    await seedDocuments({ rates: [cost] });

    await expect(
      getDoc(doc(accounts.member.clients.firestore, 'rates', cost.id)),
    ).rejects.toMatchObject(DENIAL);
  });

  test('denies the owner the invitations', async () => {
    await expect(queryWorkspace(accounts.owner, 'invitations')).rejects.toMatchObject(DENIAL);
  });
});
