import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  TEST_NOW,
  buildEntry,
  buildMember,
  buildProject,
  buildRate,
  buildWorkspace,
  parseTime,
} from '../../../test/support/documents';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { buildListingReply, buildStudioMembership } from '../../../test/support/teamFixtures';

const PERSONAL = { workspace: buildWorkspace({ plan: 'team' }), member: buildMember() };
const SAM = buildMember({ user_id: 'sam', role: 'member' });
const EXPIRES_AT = parseTime('12:00', '2027-01-20');
const RECEIVED_INVITATION = {
  workspaceId: 'studio',
  workspaceName: 'Studio',
  inviterEmail: 'ada@example.com',
  role: 'member',
  expiresAt: EXPIRES_AT,
};

function replyWith(data) {
  return jest.fn(() => ({ status: 'ok', data }));
}

/** Launches the personal workspace on Team, with `handlers` as the server's functions. */
async function renderTeamApp(handlers = {}, options = {}) {
  const services = createFakeServices();
  Object.assign(services.functions.handlers, {
    listWorkspaces: () => buildListingReply({ memberships: [PERSONAL, buildStudioMembership()] }),
    listInvitations: replyWith({ invitations: [] }),
    ...handlers,
  });
  const app = await renderApp({ services, plan: 'team', ...options });
  const getOpenName = () => app.sessionStore.getState().session.appStore.getState().workspace.name;
  return { ...app, getOpenName };
}

async function goOffline({ services }) {
  act(() => {
    services.database.setReachable(false);
    services.connectivity.setOnline(false);
  });
  await advanceTime();
}

/** A prompt resolves when it unmounts, and the work that follows needs further renders. */
async function answerPrompt(name) {
  await pressButton(name);
  await advanceTime(10);
  await advanceTime(10);
}

async function selectWorkspace(name) {
  await navigateTo('Workspaces');
  await pressControl('radio', name);
  await advanceTime(10);
}

async function renameWorkspace(name) {
  await navigateTo('RenameWorkspace');
  await typeText('Name', name);
  await pressButton('Save');
}

describe('switching', () => {
  test('names the workspace that it opened', async () => {
    await renderTeamApp();

    await selectWorkspace(/^Studio/);

    expect(screen.getByText("You're now in Studio")).toBeOnTheScreen();
  });

  test('works offline', async () => {
    const app = await renderTeamApp();
    await goOffline(app);

    await selectWorkspace(/^Studio/);

    expect(app.getOpenName()).toBe('Studio');
  });

  test('dismisses the Undo of the previous workspace', async () => {
    await renderTeamApp();
    await renameWorkspace('Solo');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await selectWorkspace(/^Studio/);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('stops a running timer and uploads it first', async () => {
    const app = await renderTeamApp(
      {},
      { timeEntries: [buildEntry({ start: TEST_NOW - 120_000, end: null })] },
    );
    await selectWorkspace(/^Studio/);

    await answerPrompt('Stop and switch');

    expect(app.services.database.server.listDocuments('timeEntries')).toMatchObject([
      { end: expect.any(Number) },
    ]);
    expect(app.getOpenName()).toBe('Studio');
  });

  test('keeps the timer and the workspace when the user stays', async () => {
    const app = await renderTeamApp(
      {},
      { timeEntries: [buildEntry({ start: TEST_NOW, end: null })] },
    );
    await selectWorkspace(/^Studio/);

    await answerPrompt('Stay here');

    expect(app.tables.timeEntries.listRunning()).toHaveLength(1);
    expect(app.getOpenName()).toBe('My workspace');
  });

  test('warns when an upload does not finish in time', async () => {
    const { services } = await renderTeamApp();
    services.database.transmit = () => false;
    await renameWorkspace('Solo');
    await selectWorkspace(/^Studio/);

    await advanceTime(8000);

    expect(screen.getByText("1 change hasn't uploaded")).toBeOnTheScreen();
  });

  test('lists the changes that a closed workspace has not uploaded', async () => {
    await goOffline(await renderTeamApp());
    await renameWorkspace('Solo');
    await selectWorkspace(/^Studio/);
    await answerPrompt('Switch anyway');

    await navigateTo('Workspaces');

    expect(screen.getByRole('radio', { name: /^Solo.*1 change waiting/s })).toBeOnTheScreen();
  });
});

describe('a new workspace', () => {
  async function submitName(name) {
    await navigateTo('Workspaces');
    await pressButton('New workspace');
    await typeText('Name', name);
    await answerPrompt('Create workspace');
  }

  test('opens once it is created', async () => {
    const membership = buildStudioMembership({ role: 'owner' });
    const app = await renderTeamApp({
      createWorkspace: replyWith({ status: 'created', membership }),
    });

    await submitName('Studio');

    expect(app.getOpenName()).toBe('Studio');
  });

  test('is retried with the same request after a failure', async () => {
    const createWorkspace = jest.fn(() => ({ status: 'failed', reason: 'timeout' }));
    await renderTeamApp({ createWorkspace });
    await submitName('Studio');

    await pressButton('Create workspace');

    expect(createWorkspace).toHaveBeenNthCalledWith(2, createWorkspace.mock.calls[0][0]);
  });

  test('opens the Paywall on Solo Plus', async () => {
    await renderTeamApp({}, { plan: 'solo_plus' });
    await navigateTo('Workspaces');

    await pressButton('New workspace');

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });
});

describe('a received invitation', () => {
  async function openInvitation(handlers, invitations = [RECEIVED_INVITATION]) {
    const listWorkspaces = () => buildListingReply({ invitations, lastInvitedAt: TEST_NOW });
    const app = await renderTeamApp({ listWorkspaces, ...handlers });
    await pressButton('View');
    return app;
  }

  test('opens its workspace when accepted', async () => {
    const app = await openInvitation({ acceptInvitation: replyWith(buildStudioMembership()) });

    await answerPrompt('Accept');

    expect(app.getOpenName()).toBe('Studio');
  });

  test('is declined after a confirmation', async () => {
    const declineInvitation = replyWith({});
    await openInvitation({ declineInvitation });
    await pressButton('Decline');

    await answerPrompt('Decline invitation');

    expect(declineInvitation).toHaveBeenCalledWith({ workspaceId: 'studio' });
  });

  test('is explained when it no longer exists', async () => {
    await openInvitation({ acceptInvitation: () => ({ status: 'failed', reason: 'notFound' }) });

    await pressButton('Accept');

    expect(screen.getByText(/has expired or was cancelled/)).toBeOnTheScreen();
  });

  test('asks for verification while its details are withheld', async () => {
    await openInvitation({}, []);

    expect(screen.getByRole('button', { name: 'Verify e-mail address' })).toBeOnTheScreen();
  });

  test('has no notice once it is viewed', async () => {
    await openInvitation({});

    expect(screen.queryByText("You've been invited to join a team.")).toBeNull();
  });
});

describe('an ended membership', () => {
  async function removeFromStudio() {
    const app = await renderTeamApp();
    await selectWorkspace(/^Studio/);
    const { member } = buildStudioMembership({ status: 'removed', removed_by: 'ada' });
    act(() => app.services.database.pushDocuments({ members: [member] }));
    await advanceTime(10);
    return app;
  }

  test('says that an admin removed the user', async () => {
    await removeFromStudio();

    expect(screen.getByText(/^An admin removed you from Studio/)).toBeOnTheScreen();
  });

  test('moves the user to their own workspace', async () => {
    const app = await removeFromStudio();

    await answerPrompt('Go to my workspace');

    expect(app.getOpenName()).toBe('My workspace');
  });

  test('says that the user left', async () => {
    const { member } = buildStudioMembership({
      status: 'removed',
      removed_by: 'user1',
      updated_at: 2,
    });
    await renderTeamApp({ leaveWorkspace: replyWith(member) });
    await selectWorkspace(/^Studio/);
    await openTab('Settings');
    await pressButton('Leave workspace');

    await answerPrompt('Leave');

    expect(screen.getByText('You left this workspace')).toBeOnTheScreen();
  });

  test('is reported for a closed workspace', async () => {
    const { services } = await renderTeamApp();
    services.functions.handlers.listWorkspaces = () =>
      buildListingReply({ memberships: [PERSONAL] });

    await openTab('Settings');

    expect(screen.getByText("You're no longer a member of Studio.")).toBeOnTheScreen();
  });
});

describe('the Team screen', () => {
  const listInvitations = () => ({
    status: 'ok',
    data: { invitations: [{ email: 'kim@example.com', role: 'admin', expiresAt: EXPIRES_AT }] },
  });

  async function sendInvitation(email) {
    await navigateTo('Team');
    await pressButton('Invite someone');
    await typeText('E-mail', email);
    await pressButton('Send invitation');
  }

  test('invites a normalised address as a member by default', async () => {
    const inviteMember = replyWith({ status: 'sent' });
    await renderTeamApp({ inviteMember });

    await sendInvitation(' Kim@Example.com ');

    expect(inviteMember.mock.calls).toEqual([
      [{ workspaceId: 'user1', email: 'kim@example.com', role: 'member' }],
    ]);
  });

  test('names a reached limit and keeps the address', async () => {
    await renderTeamApp({ inviteMember: replyWith({ status: 'senderLimit' }) });

    await sendInvitation('kim@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/50 invitations a day/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kim@example.com');
  });

  test('resends an invitation with its role', async () => {
    const inviteMember = replyWith({ status: 'sent' });
    await renderTeamApp({ listInvitations, inviteMember });
    await navigateTo('Team');
    await pressButton(/^kim@example.com/);

    await answerPrompt('Resend invitation');

    expect(inviteMember).toHaveBeenCalledWith(expect.objectContaining({ role: 'admin' }));
  });

  test('cancels an invitation', async () => {
    const cancelInvitation = replyWith({});
    await renderTeamApp({ listInvitations, cancelInvitation });
    await navigateTo('Team');
    await pressButton(/^kim@example.com/);

    await answerPrompt('Cancel invitation');

    expect(cancelInvitation).toHaveBeenCalledWith({
      workspaceId: 'user1',
      email: 'kim@example.com',
    });
  });

  test('still lists members after a downgrade', async () => {
    await renderTeamApp({}, { plan: 'free', members: [SAM] });

    await navigateTo('Team');

    expect(screen.getByRole('button', { name: /^sam@example.com/ })).toBeOnTheScreen();
  });

  test('offers a member no action', async () => {
    await renderTeamApp({}, { role: 'member' });

    await navigateTo('Team');

    expect(screen.getByText('Only admins manage the team')).toBeOnTheScreen();
  });
});

describe('a team member', () => {
  async function openSam(handlers = {}, options = {}) {
    const app = await renderTeamApp(handlers, { members: [SAM], ...options });
    await navigateTo('Team');
    await pressButton(/^sam@example.com/);
    return app;
  }

  test('shows the role that the server confirmed', async () => {
    await openSam({ changeMemberRole: replyWith({ ...SAM, role: 'admin', updated_at: 2 }) });
    await pressButton('Role, Member');

    await pressControl('radio', /^Admin/);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Role, Admin' })).toBeOnTheScreen();
  });

  test('shows their hourly cost', async () => {
    await openSam({}, { rates: [buildRate('sam', 30)] });

    expect(screen.getByRole('button', { name: 'Hourly cost, €30.00/h' })).toBeOnTheScreen();
  });

  test('leaves the list when removed', async () => {
    await openSam({ removeMember: replyWith({ ...SAM, status: 'removed', updated_at: 2 }) });
    await pressButton('Remove from team');

    await answerPrompt('Remove');

    expect(screen.getAllByRole('button', { name: /@example.com/ })).toHaveLength(1);
  });

  test('who owns the workspace has no role change or removal', async () => {
    await openSam({}, { role: 'admin', members: [{ ...SAM, role: 'owner' }] });

    expect(screen.queryByRole('button', { name: /^Role|^Remove/ })).toBeNull();
  });

  test("is assigned from a project's screen", async () => {
    const { tables } = await renderTeamApp({}, { members: [SAM], projects: [buildProject()] });
    await navigateTo('ProjectDetail', { projectId: 'project1' });
    await pressButton('Assigned members, Nobody yet');

    fireEvent(screen.getByRole('switch', { name: 'sam@example.com' }), 'valueChange', true);
    await advanceTime();

    expect(tables.projects.get('project1').member_ids).toEqual(['sam']);
  });
});
