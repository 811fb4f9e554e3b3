import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { AssignmentRow } from '../../components/Team/AssignmentRow';
import { Monogram } from '../../components/Team/Monogram';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { listAssignableMembers } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function ProjectMembersSheet({ route, navigation }: RootScreenProps<'ProjectMembers'>) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const isAdmin = useAppStore(selectIsAdmin);
  const project = useAppStore((state) => state.tables.projects.get(route.params.projectId));
  const members = listAssignableMembers(useAppStore((state) => state.tables.members.list()));
  if (!project || !isAdmin) return <UnavailableSheet message={t('project.unavailable')} />;

  const hasMembers = members.length > 0;
  const action = hasMembers
    ? { label: t('common.done'), onPress: closeRoute }
    : { label: t('projectMembers.openTeam'), onPress: () => navigation.replace('Team') };
  return (
    <Sheet title={t('projectMembers.title')} onClose={closeRoute} footer={<Button {...action} />}>
      <Typography color="textSecondary">
        {t(hasMembers ? 'projectMembers.hint' : 'projectMembers.noMembers')}
      </Typography>
      <View>
        {members.map(({ user_id: userId, invite_email: email }) => (
          <AssignmentRow
            key={userId}
            project={project}
            userId={userId}
            leading={<Monogram name={email} variant="member" />}
            title={email}
          />
        ))}
      </View>
    </Sheet>
  );
}
