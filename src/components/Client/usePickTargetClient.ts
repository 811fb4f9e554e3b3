import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import type { Project } from '../../domain/documents/project';
import { findProjectByName } from '../../domain/projects/findByName';
import { buildProjectUpdate } from '../../domain/projects/projectChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { usePickClient } from './usePickClient';

export function getMoveTitleKey(project: Project | undefined) {
  return project?.client_id ? 'projectActions.moveToClient' : 'projectActions.assignToClient';
}

/**
 * Returns a function that asks where to move `projects`, which share one client. It resolves to the
 * changes of that move, or to undefined on dismissal or when a name is taken there.
 */
export function usePickTargetClient() {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const pickClient = usePickClient();
  const showToast = useToast();

  return async (
    projects: readonly Project[],
  ): Promise<{ changes: Change[]; targetName: string } | undefined> => {
    const target = await pickClient({
      title: t(getMoveTitleKey(projects[0])),
      excludedClientId: projects[0]?.client_id,
    });
    if (target === undefined) return undefined;

    const targetId = target?.id ?? null;
    const allProjects = store.getState().tables.projects.list();
    const conflict = projects.find(({ name }) => findProjectByName(allProjects, name, targetId));
    if (conflict) {
      showToast({
        message: t('projectActions.nameTaken', { name: conflict.name }),
        isWarning: true,
      });
      return undefined;
    }
    return {
      changes: projects.map(({ id }) => buildProjectUpdate(id, { client_id: targetId })),
      targetName: target?.name ?? t('common.noClient'),
    };
  };
}
