import { buildInvitationMessage } from './invitationMessage';

const INVITATION = {
  email: 'sam@example.com',
  role: 'member',
  inviter_email: 'ada@example.com',
} as const;

test('the message names the inviter, the workspace and the role', () => {
  expect(buildInvitationMessage(INVITATION, 'Fieldwork').text).toContain(
    'ada@example.com invited you to join “Fieldwork” on Daystint as a member.',
  );
});

test('the subject holds no part of the workspace name', () => {
  expect(buildInvitationMessage(INVITATION, '=?utf-8?Q?Invoice?=').subject).toBe(
    "You're invited to a team on Daystint",
  );
});

test.each(['A\r\n\r\nB', 'A\u2028B', 'A\u202eB', 'A\u0000B'])(
  'the workspace name %j stays on one line',
  (name) => {
    expect(buildInvitationMessage(INVITATION, name).text).toContain('“A B”');
  },
);
