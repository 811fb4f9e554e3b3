import { useTranslation } from 'react-i18next';

import { MemberList } from '../../components/Team/MemberList';
import { SentInvitationSection } from '../../components/Team/SentInvitationSection';
import { Button } from '../../components/UI/Button';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { Notice } from '../../components/UI/Notice';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { listActiveMembers } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasFeature, useRequireFeature } from '../../hooks/useFeature';
import { usePrompt } from '../../hooks/usePrompt';
import { selectIsAdmin, selectIsOwner } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function TeamScreen({ navigation }: RootScreenProps<'Team'>) {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const hasTeamPlan = useHasFeature('members');
  const requireFeature = useRequireFeature();
  const members = listActiveMembers(useAppStore((state) => state.tables.members.list()));
  const openPrompt = usePrompt();
  // Every invitee already has a workspace of the default name. Only the owner can rename this one.
  const needsName = useAppStore(
    (state) => selectIsOwner(state) && state.workspace.name === t('session.personalWorkspaceName'),
  );

  async function handleInvite() {
    if (!(await requireFeature('members'))) return;
    if (needsName && !(await openPrompt('RenameWorkspace', { isForInvitation: true }))) return;
    navigation.navigate('InviteMember');
  }

  if (!isAdmin) return <EmptyPlaceholder icon="people-outline" title={t('team.adminsOnly')} />;
  if (!hasTeamPlan && members.length <= 1) {
    return (
      <ScrollBody>
        <EmptyPlaceholder
          icon="people-outline"
          title={t('team.lockedTitle')}
          message={t('team.lockedMessage')}
          action={{ label: t('plans.seePlans'), onPress: () => requireFeature('members') }}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      {!hasTeamPlan && <Notice tone="warning" message={t('team.paused')} />}
      <Button
        icon="person-add-outline"
        label={t('sentInvitations.invite')}
        onPress={handleInvite}
      />
      <MemberList members={members} />
      <SentInvitationSection />
    </ScrollBody>
  );
}
