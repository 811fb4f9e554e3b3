import { getFirestore } from 'firebase-admin/firestore';

import { getInvitationReference } from '../../functions/src/teams/invitationDocuments';
import { DELETE_ACCOUNT } from '../../src/domain/callables/accounts';
import {
  ACCEPT_INVITATION,
  CANCEL_INVITATION,
  CHANGE_MEMBER_ROLE,
  DECLINE_INVITATION,
  INVITE_MEMBER,
  LIST_INVITATIONS,
  REMOVE_MEMBER,
} from '../../src/domain/callables/teams';
import { LIST_WORKSPACES } from '../../src/domain/callables/workspaces';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { createAccount, createTeammate, seedDocuments } from '../support/emulatorClient';
import { callAs, createVerifiedAccount } from '../support/emulatorTeams';
import { createMailInbox } from '../support/mailInbox';

const inbox = createMailInbox();
let owner;
let invitee;
let workspaceId;

beforeEach(async () => {
  [owner, invitee] = await Promise.all([createAccount('team'), createVerifiedAccount()]);
  workspaceId = owner.workspace.id;
});

function sendInvitation({ from = owner, to = invitee } = {}) {
  return callAs(from, INVITE_MEMBER, { workspaceId, email: to.user.email, role: 'member' });
}

function acceptInvitation() {
  return callAs(invitee, ACCEPT_INVITATION, { workspaceId });
}

async function listInvitations() {
  return (await callAs(owner, LIST_INVITATIONS, { workspaceId })).data.invitations;
}

function backdateInvitation(dayCount) {
  return getInvitationReference(workspaceId, invitee.user.email).update({
    sent_at: Date.now() - dayCount * MS_PER_DAY,
  });
}

test('an invitation whose e-mail fails is not stored', async () => {
  expect(await sendInvitation()).toMatchObject({ reason: 'unavailable' });
  expect(await listInvitations()).toEqual([]);
});

describe('with a mail server', () => {
  beforeAll(inbox.start);
  afterAll(inbox.stop);

  test('a workspace name with markup and a header line arrives as text', async () => {
    await seedDocuments({
      workspaces: [{ ...owner.workspace, name: '<b>A</b>\r\nBcc: x@example.com' }],
    });

    await sendInvitation();

    expect(inbox.listMessages(invitee.user.email)[0].text).toContain(
      '“<b>A</b> Bcc: x@example.com”',
    );
    expect(inbox.listMessages('x@example.com')).toEqual([]);
  });

  test('an active member is not invited', async () => {
    expect((await sendInvitation({ to: owner })).data).toEqual({ status: 'alreadyMember' });
  });

  test('a fourth invitation to one address in a day is refused', async () => {
    await sendInvitation();
    await sendInvitation();
    await sendInvitation();

    expect((await sendInvitation()).data).toEqual({ status: 'recipientLimit' });
    expect(inbox.listMessages(invitee.user.email)).toHaveLength(3);
  });

  test("a sender's 51st invitation in a day is refused", async () => {
    await getFirestore()
      .doc(`usageCounters/invitations_${owner.user.id}`)
      .set({ request_times: Array(50).fill(Date.now()) });

    expect((await sendInvitation()).data).toEqual({ status: 'senderLimit' });
  });

  test('an invitation is accepted after 13 days', async () => {
    await sendInvitation();
    await backdateInvitation(13);

    expect((await acceptInvitation()).data.member).toMatchObject({
      role: 'member',
      status: 'active',
    });
  });

  test('an invitation is not found after 14 days', async () => {
    await sendInvitation();
    await backdateInvitation(14);

    expect(await acceptInvitation()).toMatchObject({ reason: 'notFound' });
  });

  test('resending renews an expired invitation', async () => {
    await sendInvitation();
    await backdateInvitation(20);

    await sendInvitation();

    expect(await acceptInvitation()).toMatchObject({ status: 'ok' });
  });

  test('a cancelled invitation is not found', async () => {
    await sendInvitation();

    await callAs(owner, CANCEL_INVITATION, { workspaceId, email: invitee.user.email });

    expect(await acceptInvitation()).toMatchObject({ reason: 'notFound' });
  });

  test("a declined invitation leaves the workspace's list", async () => {
    await sendInvitation();

    await callAs(invitee, DECLINE_INVITATION, { workspaceId });

    expect(await listInvitations()).toEqual([]);
  });

  test('an invitation cannot be accepted after a downgrade', async () => {
    await sendInvitation();

    await seedDocuments({ workspaces: [{ ...owner.workspace, plan: 'solo_pro' }] });

    expect(await acceptInvitation()).toMatchObject({ reason: 'planRequired' });
  });

  test('an invitation can be declined after a downgrade', async () => {
    await sendInvitation();

    await seedDocuments({ workspaces: [{ ...owner.workspace, plan: 'free' }] });

    expect(await callAs(invitee, DECLINE_INVITATION, { workspaceId })).toMatchObject({
      status: 'ok',
    });
  });

  test('a removed member cannot accept their invitation again', async () => {
    await sendInvitation();
    await acceptInvitation();

    await callAs(owner, REMOVE_MEMBER, { workspaceId, userId: invitee.user.id });

    expect(await acceptInvitation()).toMatchObject({ reason: 'notFound' });
  });

  test.each([ACCEPT_INVITATION, DECLINE_INVITATION])(
    '$name refuses an unverified address',
    async (contract) => {
      const account = await createAccount();
      await sendInvitation({ to: account });

      expect(await callAs(account, contract, { workspaceId })).toMatchObject({
        reason: 'forbidden',
      });
    },
  );

  test('an unverified address learns only that it was invited', async () => {
    const account = await createAccount();
    await sendInvitation({ to: account });

    expect((await callAs(account, LIST_WORKSPACES, {})).data).toMatchObject({
      invitations: [],
      lastInvitedAt: expect.any(Number),
    });
  });

  test("an admin's demotion cancels the invitations that they sent", async () => {
    const admin = await createTeammate(owner.workspace, { role: 'admin' });
    await sendInvitation({ from: admin });

    await callAs(owner, CHANGE_MEMBER_ROLE, { workspaceId, userId: admin.user.id, role: 'member' });

    expect(await listInvitations()).toEqual([]);
  });

  test('deleting an account deletes the invitations to it', async () => {
    await sendInvitation();

    await callAs(invitee, DELETE_ACCOUNT, {});

    expect(await listInvitations()).toEqual([]);
  });

  test('deleting an account deletes the invitations from it', async () => {
    const admin = await createTeammate(owner.workspace, { role: 'admin' });
    await sendInvitation({ from: admin });

    await callAs(admin, DELETE_ACCOUNT, {});

    expect(await listInvitations()).toEqual([]);
  });
});
