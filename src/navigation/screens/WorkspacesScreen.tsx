import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationCard } from '../../components/Team/InvitationCard';
import { ReceivedInvitationCard } from '../../components/Team/ReceivedInvitationCard';
import { useDirectory } from '../../components/Team/useDirectory';
import { useSwitchWorkspace } from '../../components/Team/useSwitchWorkspace';
import { WorkspaceList } from '../../components/Team/WorkspaceList';
import { Button } from '../../components/UI/Button';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { Typography } from '../../components/UI/Typography';
import { useAppStore } from '../../hooks/useAppStore';
import { useRequireFeature } from '../../hooks/useFeature';
import { usePreference } from '../../hooks/usePreference';
import { usePrompt } from '../../hooks/usePrompt';
import { useSession } from '../../hooks/useSession';
import { useVerifyEmail } from '../../hooks/useVerifyEmail';
import { selectIsOwner } from '../../store/selectors';
import { SEEN_INVITATION_PREFERENCE } from '../../store/workspaceDirectory';

export function WorkspacesScreen() {
  const { t } = useTranslation();
  const isOwner = useAppStore(selectIsOwner);
  const { switcherItems, invitations, lastInvitedAt } = useDirectory();
  const [, setSeenInvitedAt] = usePreference(SEEN_INVITATION_PREFERENCE);
  const requireFeature = useRequireFeature();
  const openPrompt = usePrompt();
  const switchWorkspace = useSwitchWorkspace();

  useEffect(() => {
    if (lastInvitedAt !== null) setSeenInvitedAt(lastInvitedAt);
  }, [lastInvitedAt, setSeenInvitedAt]);

  async function handleCreate() {
    // In someone else's workspace the plan is not the user's own, so only the server can check.
    if (isOwner && !(await requireFeature('workspaces'))) return;
    const membership = await openPrompt('NewWorkspace', {});
    if (membership) await switchWorkspace(membership);
  }

  return (
    <ScrollBody>
      {invitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.workspaceId} invitation={invitation} />
      ))}
      {lastInvitedAt !== null && invitations.length === 0 && <UnverifiedInvitationCard />}
      <WorkspaceList items={switcherItems} />
      <Typography variant="caption" color="textSecondary">
        {t('workspaces.hint')}
      </Typography>
      <Button variant="secondary" icon="add" label={t('workspaces.new')} onPress={handleCreate} />
    </ScrollBody>
  );
}

function UnverifiedInvitationCard() {
  const { t } = useTranslation();
  const { refreshDirectory } = useSession();
  const email = useAppStore((state) => state.user.email);
  const verifyEmail = useVerifyEmail();

  async function handleVerify() {
    if (await verifyEmail()) await refreshDirectory();
  }

  return (
    <InvitationCard
      tagLabel={t('receivedInvitations.tag')}
      title={t('receivedInvitations.unverifiedTitle')}
      message={t('receivedInvitations.unverifiedMessage', { email })}
    >
      <Button isCompact label={t('account.verifyEmail')} onPress={handleVerify} />
    </InvitationCard>
  );
}
