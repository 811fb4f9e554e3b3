import { INVITATION_LIFETIME_DAYS } from '../../../src/domain/teams/invitations';
import type { MailMessage } from '../mail/mailer';
import type { Invitation } from './invitationDocuments';

const ROLE_PHRASES = { admin: 'an admin', member: 'a member' };

/** Without line breaks and direction overrides, `name` cannot pass for the message's own text. */
function formatSingleLine(name: string): string {
  return name.replace(/[\s\p{Control}\p{Bidi_Control}]+/gu, ' ').trim();
}

/** The subject is constant, because mail clients decode encoded words in a header. */
export function buildInvitationMessage(
  invitation: Pick<Invitation, 'email' | 'role' | 'inviter_email'>,
  workspaceName: string,
): MailMessage {
  return {
    to: invitation.email,
    subject: "You're invited to a team on Daystint",
    text: [
      `${invitation.inviter_email} invited you to join “${formatSingleLine(workspaceName)}” on Daystint as ${ROLE_PHRASES[invitation.role]}.`,
      `To accept or decline, open the Daystint app and sign in, or create an account, with ${invitation.email}. The invitation appears at the top of the screen.`,
      `It expires in ${INVITATION_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore this e-mail.`,
    ].join('\n\n'),
  };
}
