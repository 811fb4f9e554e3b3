import { useTranslation } from 'react-i18next';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ProjectActionsSection } from '../../components/Project/ProjectActionsSection';
import { ProjectBillingSection } from '../../components/Project/ProjectBillingSection';
import { ProjectHeading } from '../../components/Project/ProjectHeading';
import { ProjectStatistics } from '../../components/Project/ProjectStatistics';
import { RecentEntriesSection } from '../../components/Project/RecentEntriesSection';
import { useProjectEntries } from '../../components/Project/useProjectEntries';
import { useVisibleProject } from '../../components/Project/useVisibleProject';
import { ProjectMembersSection } from '../../components/Team/ProjectMembersSection';
import { TodoSection } from '../../components/Todo/TodoSection';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const isAdmin = useAppStore(selectIsAdmin);
  const project = useVisibleProject(projectId);
  const entries = useProjectEntries(projectId);
  if (!project) return <EmptyPlaceholder icon="folder-outline" title={t('project.unavailable')} />;

  return (
    <ScrollBody>
      <ProjectHeading project={project} />
      <HistoryGate>
        <ProjectStatistics project={project} entries={entries} />
        <TodoSection project={project} entries={entries} />
        <RecentEntriesSection projectId={projectId} entries={entries} />
        {isAdmin && <ProjectBillingSection project={project} />}
        {isAdmin && <ProjectMembersSection project={project} />}
        {isAdmin && <ProjectActionsSection project={project} />}
      </HistoryGate>
    </ScrollBody>
  );
}
