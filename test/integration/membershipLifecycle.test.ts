import { doc, getDoc } from 'firebase/firestore';

import { ISSUE_MAGIC_CODE, VERIFY_MAGIC_CODE } from '../../src/domain/callables/accounts';
import {
  ACCEPT_INVITATION,
  CHANGE_MEMBER_ROLE,
  INVITE_MEMBER,
  REMOVE_MEMBER,
} from '../../src/domain/callables/teams';
import { LIST_WORKSPACES } from '../../src/domain/callables/workspaces';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import { buildEntry, buildProject, buildRate } from '../support/documents';
import {
  TEST_PASSWORD,
  createAccount,
  createEmail,
  createEmulatorClient,
  disconnectFromEmulators,
  seedDocuments,
} from '../support/emulatorAccounts';
import { signInDevice, waitUntil } from '../support/emulatorDevice';
import { callAs } from '../support/emulatorTeams';
import { createMailInbox } from '../support/mailInbox';
import { buildCreateChange } from '../support/syncDevice';

// The stages share one team and run in order: each `beforeAll` continues from the previous one.

const inbox = createMailInbox();
let owner;
let ownerDevice;
let inviteeDevice;
let memberRequest;
let timer;

async function seedTeam() {
  owner = await createAccount('team');
  const ownership = { workspace_id: owner.workspace.id, owner_id: owner.user.id };
  const project = buildProject({ id: `project-${owner.user.id}`, ...ownership });
  await seedDocuments({
    projects: [project],
    rates: [buildRate(project.id, 91.25, ownership), buildRate(owner.user.id, 37.75, ownership)],
    timeEntries: [
      buildEntry({
        workspace_id: owner.workspace.id,
        user_id: owner.user.id,
        description: 'Salary review',
      }),
    ],
  });
  return project;
}

/** Does what the invitation that `email` received says: signs up, verifies and accepts. */
async function followInvitation(email) {
  const [, address] = inbox.listMessages(email)[0].text.match(/create an account, with (\S+)\. /);
  const client = createEmulatorClient();
  await client.auth.signUp(address, TEST_PASSWORD);
  await callAs(client, ISSUE_MAGIC_CODE, { email: address });
  await callAs(client, VERIFY_MAGIC_CODE, { email: address, code: inbox.readLatestCode(address) });
  const [{ workspaceId }] = (await callAs(client, LIST_WORKSPACES, {})).data.invitations;
  return (await callAs(client, ACCEPT_INVITATION, { workspaceId })).data;
}

async function changeInviteeRole(role) {
  await callAs(owner, CHANGE_MEMBER_ROLE, { ...memberRequest, role });
  await waitUntil(() => inviteeDevice.store.getState().member.role === role);
  await waitUntil(() => inviteeDevice.getSyncState().isDownloadComplete);
}

/** Returns which of the values that only an admin may read are in the invitee's device storage. */
async function listStoredPrivilegedValues() {
  await inviteeDevice.store.getState().flushStorage();
  const storedText = [...inviteeDevice.services.storage.values.values()].join();
  return ['"amount":91.25', '"amount":37.75', 'Salary review', owner.user.email].filter((value) =>
    storedText.includes(value),
  );
}

beforeAll(async () => {
  await inbox.start();
  const project = await seedTeam();
  const email = createEmail();
  await callAs(owner, INVITE_MEMBER, { workspaceId: owner.workspace.id, email, role: 'admin' });
  const membership = await followInvitation(email);
  memberRequest = { workspaceId: owner.workspace.id, userId: membership.member.user_id };

  ownerDevice = await signInDevice(owner);
  inviteeDevice = await signInDevice(membership);
  timer = buildEntry({
    user_id: memberRequest.userId,
    project_id: project.id,
    start: Date.now() - MS_PER_HOUR,
    end: null,
  });
  inviteeDevice.applyChanges(buildCreateChange('timeEntries', timer));
  await waitUntil(() => ownerDevice.tables.timeEntries.get(timer.id));
});

afterAll(async () => {
  await inbox.stop();
  await ownerDevice.shutDown();
  await inviteeDevice.shutDown();
  await disconnectFromEmulators();
});

describe('after joining as an admin', () => {
  test("the invitee's timer runs on the owner's device", () => {
    expect(ownerDevice.tables.timeEntries.listRunning()).toMatchObject([{ id: timer.id }]);
  });

  test('the device stores the privileged values', async () => {
    expect(await listStoredPrivilegedValues()).toHaveLength(4);
  });
});

describe('after a demotion', () => {
  beforeAll(() => changeInviteeRole('member'));

  test('the device stores nothing privileged', async () => {
    expect(await listStoredPrivilegedValues()).toEqual([]);
  });

  test("the device keeps the invitee's own entry", () => {
    expect(inviteeDevice.tables.timeEntries.list()).toMatchObject([{ id: timer.id }]);
  });
});

describe('after a promotion', () => {
  beforeAll(() => changeInviteeRole('admin'));

  test('the device stores the privileged values again', async () => {
    expect(await listStoredPrivilegedValues()).toHaveLength(4);
  });
});

describe('after a removal', () => {
  beforeAll(async () => {
    await callAs(owner, REMOVE_MEMBER, memberRequest);
    await waitUntil(() => inviteeDevice.store.getState().member.status === 'removed');
  });

  test('the device stores nothing privileged', async () => {
    expect(await listStoredPrivilegedValues()).toEqual([]);
  });

  test('Firestore denies the invitee the project', async () => {
    await expect(
      getDoc(doc(inviteeDevice.firestore, 'projects', timer.project_id)),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test("the owner keeps the invitee's time, stopped after its hour", async () => {
    await waitUntil(() => ownerDevice.tables.timeEntries.listRunning().length === 0);

    const { start, end } = ownerDevice.tables.timeEntries.get(timer.id);
    expect(Math.round((end - start) / MS_PER_HOUR)).toBe(1);
  });
});
