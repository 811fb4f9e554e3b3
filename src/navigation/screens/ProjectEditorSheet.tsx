import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { ProjectForm } from '../../components/Project/ProjectForm';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function ProjectEditorSheet({ route }: RootScreenProps<'ProjectEditor'>) {
  const { t } = useTranslation();
  const { projectId = null, clientId = null } = route.params;
  const sendReply = usePromptReply(route);
  const isAdmin = useAppStore(selectIsAdmin);
  const project = useAppStore((state) => state.tables.projects.get(projectId));
  if (!isAdmin || (projectId !== null && !project))
    return <UnavailableSheet message={t('project.unavailable')} />;

  return (
    <ProjectForm
      project={project}
      clientId={clientId}
      onClose={() => sendReply()}
      onChooseExisting={(existingProjectId) => sendReply({ existingProjectId })}
    />
  );
}
