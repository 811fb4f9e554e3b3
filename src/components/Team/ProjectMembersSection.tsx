import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canUseProject } from '../../domain/changes/checkPermissions';
import type { Project } from '../../domain/documents/project';
import { listAssignableMembers } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasFeature } from '../../hooks/useFeature';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

interface ProjectMembersSectionProps {
  project: Project;
}

/** Shows an admin who is assigned to `project`. Empty in a workspace that has no team. */
export function ProjectMembersSection({ project }: ProjectMembersSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasTeamPlan = useHasFeature('members');
  const members = listAssignableMembers(useAppStore((state) => state.tables.members.list()));
  if (!hasTeamPlan && members.length === 0) return null;

  const emails = members
    .filter((member) => canUseProject(member, project))
    .map((member) => member.invite_email);
  return (
    <View>
      <SectionHeading title={t('team.title')} />
      <ListRow
        icon="people-outline"
        title={t('projectMembers.title')}
        subtitle={emails.join(', ') || t('projectMembers.nobody')}
        maxLineCount={2}
        onPress={() => navigation.navigate('ProjectMembers', { projectId: project.id })}
      />
    </View>
  );
}
