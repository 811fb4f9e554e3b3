import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAdminRole, type Member } from '../../domain/documents/member';
import { listAssignableProjects } from '../../domain/teams/members';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { ColorDot } from '../UI/ColorDot';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';
import { AssignmentRow } from './AssignmentRow';

interface MemberProjectsSectionProps {
  member: Member;
}

export function MemberProjectsSection({ member }: MemberProjectsSectionProps) {
  const { t } = useTranslation();
  const clients = useAppStore((state) => state.tables.clients.list());
  const projects = listAssignableProjects(useAppStore((state) => state.tables.projects.list()));
  const isAdmin = isAdminRole(member.role);

  return (
    <View>
      <SectionHeading title={t('teamMember.projects')} />
      {isAdmin || projects.length === 0 ? (
        <Typography color="textSecondary" style={styles.message}>
          {t(isAdmin ? 'teamMember.allProjects' : 'teamMember.noProjects')}
        </Typography>
      ) : (
        projects.map((project) => (
          <AssignmentRow
            key={project.id}
            project={project}
            userId={member.user_id}
            leading={<ColorDot color={project.color} />}
            title={project.name}
            subtitle={clients.find(({ id }) => id === project.client_id)?.name}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.sm },
});
