import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_NOW, buildMember, buildProject, buildRate } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import { answerPrompt, mockReply, renderTeamApp } from '../../../test/support/renderTeamApp';
import { MS_PER_DAY } from '../../domain/time/units';

const SAM = buildMember({ user_id: 'sam', role: 'member' });

describe('the Team screen', () => {
  const listInvitations = () => ({
    status: 'ok',
    data: {
      invitations: [{ email: 'kim@example.com', role: 'admin', expiresAt: TEST_NOW + MS_PER_DAY }],
    },
  });

  async function sendInvitation(email) {
    await navigateTo('Team');
    await pressButton('Invite someone');
    await typeText('Name', 'Atelier');
    await answerPrompt('Save');
    await typeText('E-mail', email);
    await pressButton('Send invitation');
  }

  test('the first invitation replaces the default workspace name', async () => {
    const { getOpenName } = await renderTeamApp({ inviteMember: mockReply({ status: 'sent' }) });

    await sendInvitation('kim@example.com');

    expect(getOpenName()).toBe('Atelier');
  });

  test('a later invitation does not ask for a name', async () => {
    await renderTeamApp({ inviteMember: mockReply({ status: 'sent' }) });
    await sendInvitation('kim@example.com');

    await pressButton('Invite someone');

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('invites a normalised address as a member by default', async () => {
    const inviteMember = mockReply({ status: 'sent' });
    await renderTeamApp({ inviteMember });

    await sendInvitation(' Kim@Example.com ');

    expect(inviteMember.mock.calls).toEqual([
      [{ workspaceId: 'user1', email: 'kim@example.com', role: 'member' }],
    ]);
  });

  test('names a reached limit and keeps the address', async () => {
    await renderTeamApp({ inviteMember: mockReply({ status: 'senderLimit' }) });

    await sendInvitation('kim@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/50 invitations a day/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('kim@example.com');
  });

  test('resends an invitation with its role', async () => {
    const inviteMember = mockReply({ status: 'sent' });
    await renderTeamApp({ listInvitations, inviteMember });
    await navigateTo('Team');
    await pressButton(/^kim@example.com/);

    await answerPrompt('Resend invitation');

    expect(inviteMember).toHaveBeenCalledWith(expect.objectContaining({ role: 'admin' }));
  });

  test('cancels an invitation', async () => {
    const cancelInvitation = mockReply({});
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
    await openSam({ changeMemberRole: mockReply({ ...SAM, role: 'admin', updated_at: 2 }) });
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
    await openSam({ removeMember: mockReply({ ...SAM, status: 'removed', updated_at: 2 }) });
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
