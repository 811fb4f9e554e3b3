import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RateRow } from '../../components/Rate/RateRow';
import { MemberProjectsSection } from '../../components/Team/MemberProjectsSection';
import { RowSpinner } from '../../components/Team/RowSpinner';
import { useMemberActions } from '../../components/Team/useMemberActions';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { ListRow } from '../../components/UI/ListRow';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { Typography } from '../../components/UI/Typography';
import { getMemberId, type Member } from '../../domain/documents/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function TeamMemberScreen({ route }: RootScreenProps<'TeamMember'>) {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const member = useAppStore(({ tables, workspace }) =>
    tables.members.get(getMemberId(workspace.id, route.params.userId)),
  );

  if (isAdmin && member?.status === 'active') return <MemberDetails member={member} />;
  return (
    <EmptyPlaceholder
      icon="people-outline"
      title={t(isAdmin ? 'teamMember.unavailable' : 'team.adminsOnly')}
    />
  );
}

function MemberDetails({ member }: { member: Member }) {
  const { t } = useTranslation();
  const isSelf = useAppStore((state) => state.user.id === member.user_id);
  const { changeRole, removeMember } = useMemberActions();
  const { activeKey, runAction } = useExclusiveAction<'changeRole' | 'remove'>();
  const closeRoute = useCloseRoute();
  const isOwner = member.role === 'owner';

  async function removeAndClose() {
    if (await removeMember(member)) closeRoute();
  }

  return (
    <ScrollBody>
      <Typography role="heading" variant="title" maxFontSizeMultiplier={1.4} selectable>
        {member.invite_email}
      </Typography>
      <View>
        <ListRow
          icon="shield-outline"
          title={t('teamMember.role')}
          value={t(`roles.names.${member.role}`)}
          trailing={activeKey === 'changeRole' ? <RowSpinner /> : undefined}
          onPress={isOwner ? undefined : () => runAction('changeRole', () => changeRole(member))}
        />
        <RateRow subjectId={member.user_id} />
      </View>
      <MemberProjectsSection member={member} />
      {!isOwner && !isSelf && (
        <ListRow
          icon="person-remove-outline"
          title={t('teamMember.remove')}
          trailing={activeKey === 'remove' && <RowSpinner />}
          isDestructive
          onPress={() => runAction('remove', removeAndClose)}
        />
      )}
    </ScrollBody>
  );
}
