import type { Mailer } from '../mail/mailer';
import { changeMemberRole, leaveWorkspace, removeMember } from './memberFunctions';
import { acceptInvitation, declineInvitation } from './receivedInvitations';
import { cancelInvitation, createInviteMember, listInvitations } from './sentInvitations';

export function createTeamFunctions(mailer: Mailer) {
  return {
    inviteMember: createInviteMember(mailer),
    listInvitations,
    cancelInvitation,
    acceptInvitation,
    declineInvitation,
    changeMemberRole,
    removeMember,
    leaveWorkspace,
  };
}
