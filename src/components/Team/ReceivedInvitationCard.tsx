import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCEPT_INVITATION, DECLINE_INVITATION } from '../../domain/callables/teams';
import type { ReceivedInvitation } from '../../domain/teams/invitations';
import { useConfirm } from '../../hooks/useChoice';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../locales/dateFormats';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { InvitationCard } from './InvitationCard';
import { useServerRequest } from './useServerRequest';
import { useSwitchWorkspace } from './useSwitchWorkspace';

interface ReceivedInvitationCardProps {
  invitation: ReceivedInvitation;
}

export function ReceivedInvitationCard({ invitation }: ReceivedInvitationCardProps) {
  const { t } = useTranslation();
  const { refreshDirectory } = useSession();
  const sendRequest = useServerRequest();
  const switchWorkspace = useSwitchWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const { activeKey, runAction } = useExclusiveAction<'accept' | 'decline'>();
  const { workspaceId, workspaceName, inviterEmail, role, expiresAt } = invitation;

  async function acceptInvitation() {
    const result = await sendRequest(
      ACCEPT_INVITATION,
      { workspaceId },
      {
        notFound: t('receivedInvitations.notFound'),
        planRequired: t('receivedInvitations.planRequired'),
      },
    );
    if (result.status === 'ok') await switchWorkspace(result.data);
    else showToast({ message: result.message, isWarning: true });
    await refreshDirectory();
  }

  async function declineInvitation() {
    const isConfirmed = await confirm({
      title: t('receivedInvitations.declineTitle'),
      message: t('receivedInvitations.declineMessage', { name: workspaceName }),
      confirmLabel: t('receivedInvitations.declineConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await sendRequest(DECLINE_INVITATION, { workspaceId });
    if (result.status === 'ok') await refreshDirectory();
    else showToast({ message: result.message, isWarning: true });
  }

  return (
    <InvitationCard
      tagLabel={t('receivedInvitations.datedTag', { date: formatDate(expiresAt, 'dayMonth') })}
      title={workspaceName}
      message={t(`receivedInvitations.messages.${role}`, { email: inviterEmail })}
    >
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('receivedInvitations.decline')}
          isLoading={activeKey === 'decline'}
          onPress={() => runAction('decline', declineInvitation)}
          style={styles.action}
        />
        <Button
          isCompact
          label={t('receivedInvitations.accept')}
          isLoading={activeKey === 'accept'}
          onPress={() => runAction('accept', acceptInvitation)}
          style={styles.action}
        />
      </View>
    </InvitationCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
