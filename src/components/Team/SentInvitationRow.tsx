import { useTranslation } from 'react-i18next';

import { CANCEL_INVITATION } from '../../domain/callables/teams';
import type { SentInvitation } from '../../domain/teams/invitations';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { useAppStore } from '../../hooks/useAppStore';
import { useChoice } from '../../hooks/useChoice';
import { useClockValue } from '../../hooks/useClock';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRequireFeature } from '../../hooks/useFeature';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../locales/dateFormats';
import { ListRow } from '../UI/ListRow';
import { Monogram } from './Monogram';
import { useInviteMember } from './useInviteMember';
import { useServerRequest } from './useServerRequest';

interface SentInvitationRowProps {
  invitation: SentInvitation;
  /** Reloads the list. */
  onChange: () => Promise<void>;
}

export function SentInvitationRow({ invitation, onChange }: SentInvitationRowProps) {
  const { t } = useTranslation();
  const workspaceId = useAppStore((state) => state.workspace.id);
  const askChoice = useChoice();
  const requireFeature = useRequireFeature();
  const inviteMember = useInviteMember();
  const sendRequest = useServerRequest();
  const showToast = useToast();
  const { activeKey, runAction } = useExclusiveAction<'resend' | 'cancel'>();
  const { email, role, expiresAt } = invitation;
  const isExpired = useClockValue(MS_PER_MINUTE, (now) => now >= expiresAt);

  async function resendInvitation() {
    if (!(await requireFeature('members'))) return;
    const failureMessage = await inviteMember(invitation);
    if (failureMessage) showToast({ message: failureMessage, isWarning: true });
    else await onChange();
  }

  async function cancelInvitation() {
    const result = await sendRequest(CANCEL_INVITATION, { workspaceId, email });
    if (result.status === 'failed') return showToast({ message: result.message, isWarning: true });
    showToast({ message: t('sentInvitations.cancelled') });
    await onChange();
  }

  async function handlePress() {
    const choice = await askChoice({
      title: t('sentInvitations.actionsTitle'),
      message: email,
      choices: [
        { value: 'resend', label: t('sentInvitations.resend'), variant: 'primary' },
        { value: 'cancel', label: t('sentInvitations.cancel'), variant: 'destructive' },
      ],
    });
    if (choice) await runAction(choice, choice === 'resend' ? resendInvitation : cancelInvitation);
  }

  return (
    <ListRow
      leading={<Monogram name={email} variant="invitee" isLoading={activeKey !== null} />}
      title={email}
      subtitle={t(isExpired ? 'sentInvitations.expired' : 'sentInvitations.expires', {
        role: t(`roles.names.${role}`),
        date: formatDate(expiresAt, 'dayMonth'),
      })}
      maxLineCount={2}
      onPress={handlePress}
    />
  );
}
