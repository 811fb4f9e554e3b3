import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Client } from '../../domain/documents/client';
import { compareByStatus } from '../../domain/projects/projectGroups';
import { SPACING } from '../../theme/tokens';
import { ProjectCard } from '../Project/ProjectCard';
import { useOpenProjectEditor } from '../Project/useOpenProjectEditor';
import { useProjectSummaries } from '../Project/useProjectSummaries';
import { IconButton } from '../UI/IconButton';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';

interface ClientProjectsSectionProps {
  client: Client;
}

export function ClientProjectsSection({ client }: ClientProjectsSectionProps) {
  const { t } = useTranslation();
  const openProjectEditor = useOpenProjectEditor();
  const summaries = useProjectSummaries()
    .filter(({ project }) => project.client_id === client.id)
    .sort(compareByStatus);

  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('client.projects')}
        trailing={
          !client.archived && (
            <IconButton
              icon="add"
              label={t('project.new')}
              onPress={() => openProjectEditor({ clientId: client.id })}
            />
          )
        }
      />
      {summaries.length === 0 && (
        <Typography color="textSecondary">{t('client.noProjects')}</Typography>
      )}
      {summaries.map((summary) => (
        <ProjectCard key={summary.project.id} summary={summary} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
