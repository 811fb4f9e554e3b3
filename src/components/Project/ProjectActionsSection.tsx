import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import { getMoveTitleKey } from '../Client/usePickTargetClient';
import { ShareDashboardRow } from '../Dashboard/ShareDashboardRow';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { useProjectActions } from './useProjectActions';

interface ProjectActionsSectionProps {
  project: Project;
}

export function ProjectActionsSection({ project }: ProjectActionsSectionProps) {
  const { t } = useTranslation();
  const actions = useProjectActions(project);
  const isDone = project.status === 'done';
  const isArchived = project.status === 'archived';
  return (
    <View>
      <SectionHeading title={t('catalog.manage')} />
      <ShareDashboardRow projectId={project.id} />
      <ListRow
        icon="briefcase-outline"
        title={t(getMoveTitleKey(project))}
        onPress={actions.moveToClient}
      />
      <ListRow
        icon="arrow-redo-outline"
        title={t('projectActions.moveEntries')}
        onPress={actions.moveEntries}
      />
      {!isArchived && (
        <ListRow
          icon={isDone ? 'refresh-outline' : 'checkmark-circle-outline'}
          title={t(isDone ? 'projectActions.reopen' : 'projectActions.markDone')}
          trailing={null}
          onPress={actions.toggleDone}
        />
      )}
      <ListRow
        icon="archive-outline"
        title={t(isArchived ? 'projectActions.restore' : 'projectActions.archive')}
        trailing={null}
        onPress={actions.toggleArchived}
      />
      <ListRow
        icon="trash-outline"
        title={t('projectActions.delete')}
        trailing={null}
        isDestructive
        onPress={actions.deleteProject}
      />
    </View>
  );
}
