import { act, screen } from '@testing-library/react-native';

import { TEST_NOW, buildEntry } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import {
  PERSONAL_MEMBERSHIP,
  answerPrompt,
  mockReply,
  renderTeamApp,
} from '../../../test/support/renderTeamApp';
import { buildListingReply, buildStudioMembership } from '../../../test/support/teamFixtures';
import { MS_PER_DAY } from '../../domain/time/units';

const RECEIVED_INVITATION = {
  workspaceId: 'studio',
  workspaceName: 'Studio',
  inviterEmail: 'ada@example.com',
  role: 'member',
  expiresAt: TEST_NOW + MS_PER_DAY,
};

async function goOffline({ services }) {
  act(() => {
    services.database.setReachable(false);
    services.connectivity.setOnline(false);
  });
  await advanceTime();
}

async function selectWorkspace(name) {
  await navigateTo('Workspaces');
  await pressControl('radio', name);
  await advanceTime(10);
}

async function renameWorkspace(name) {
  await navigateTo('RenameWorkspace', {});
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

  test('asks again when the timer is continued before the switch', async () => {
    await goOffline(
      await renderTeamApp(
        {},
        { timeEntries: [buildEntry({ end: null, start: TEST_NOW - 120_000 })] },
      ),
    );
    await selectWorkspace(/^Studio/);
    await answerPrompt('Stop and switch');
    await pressButton('Continue');

    await answerPrompt('Switch anyway');

    expect(screen.getByText('Stop your timer?')).toBeOnTheScreen();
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
      createWorkspace: mockReply({ status: 'created', membership }),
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
    const app = await openInvitation({ acceptInvitation: mockReply(buildStudioMembership()) });

    await answerPrompt('Accept');

    expect(app.getOpenName()).toBe('Studio');
  });

  test('is declined after a confirmation', async () => {
    const declineInvitation = mockReply({});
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

test('leaving warns about an entry that the server refused', async () => {
  const { sessionStore } = await renderTeamApp();
  await selectWorkspace(/^Studio/);
  const { putDocuments } = sessionStore.getState().session.appStore.getState();
  const document = buildEntry({
    workspace_id: 'studio',
    synced_at: null,
    sync_error: 'projectNotAssigned',
  });
  await act(() => putDocuments([{ collection: 'timeEntries', document }]));
  await openTab('Settings');
  await pressButton('Leave workspace');

  await answerPrompt('Leave');

  expect(screen.getByText("1 change hasn't uploaded")).toBeOnTheScreen();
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
    await renderTeamApp({ leaveWorkspace: mockReply(member) });
    await selectWorkspace(/^Studio/);
    await openTab('Settings');
    await pressButton('Leave workspace');

    await answerPrompt('Leave');

    expect(screen.getByText('You left this workspace')).toBeOnTheScreen();
  });

  test('is reported for a closed workspace', async () => {
    const { services } = await renderTeamApp();
    services.functions.handlers.listWorkspaces = () =>
      buildListingReply({ memberships: [PERSONAL_MEMBERSHIP] });

    await openTab('Settings');

    expect(screen.getByText("You're no longer a member of Studio.")).toBeOnTheScreen();
  });
});
