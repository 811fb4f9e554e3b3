import { canUseProject } from '../../domain/changes/checkPermissions';
import type { Project } from '../../domain/documents/project';
import { useAppStore } from '../../hooks/useAppStore';

/** Returns the project `projectId`, unless it is deleted or the member is not assigned to it. */
export function useVisibleProject(projectId: string): Project | undefined {
  return useAppStore(({ member, tables }) => {
    const project = tables.projects.get(projectId);
    return canUseProject(member, project) ? project : undefined;
  });
}
