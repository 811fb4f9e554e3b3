import { useTranslation } from 'react-i18next';

import { INVITE_MEMBER } from '../../domain/callables/teams';
import { INVITATION_LIMITS, type InvitationFields } from '../../domain/teams/invitations';
import { useAppStore } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { useServerRequest } from './useServerRequest';

/** Returns a function that sends or resends an invitation, and resolves to a failure message or null. */
export function useInviteMember(): (fields: InvitationFields) => Promise<string | null> {
  const { t } = useTranslation();
  const workspaceId = useAppStore((state) => state.workspace.id);
  const sendRequest = useServerRequest();
  const showToast = useToast();

  return async ({ email, role }) => {
    const result = await sendRequest(
      INVITE_MEMBER,
      { workspaceId, email, role },
      { unavailable: t('sentInvitations.sendFailed') },
    );
    if (result.status === 'failed') return result.message;
    const { status } = result.data;
    const message = t(`sentInvitations.results.${status}`, { email, ...INVITATION_LIMITS });
    if (status !== 'sent') return message;
    showToast({ message });
    return null;
  };
}
