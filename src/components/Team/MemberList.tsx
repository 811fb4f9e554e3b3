import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canUseProject } from '../../domain/changes/checkPermissions';
import { isAdminRole, type Member } from '../../domain/documents/member';
import { listAssignableProjects } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { Monogram } from './Monogram';

interface MemberListProps {
  members: readonly Member[];
}

export function MemberList({ members }: MemberListProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const userId = useAppStore((state) => state.user.id);
  const projects = listAssignableProjects(useAppStore((state) => state.tables.projects.list()));

  function describeMember(member: Member): string {
    const role = t(`roles.names.${member.role}`);
    if (member.user_id === userId) return t('team.ownRole', { role });
    if (isAdminRole(member.role)) return role;
    const count = projects.filter((project) => canUseProject(member, project)).length;
    return t('team.projectCount', { role, count });
  }

  return (
    <View>
      <SectionHeading title={t('team.people')} />
      {members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Monogram name={member.invite_email} variant="member" />}
          title={member.invite_email}
          subtitle={describeMember(member)}
          maxLineCount={2}
          onPress={() => navigation.navigate('TeamMember', { userId: member.user_id })}
        />
      ))}
    </View>
  );
}
