import type { Project } from '../../domain/documents/project';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';

/**
 * Returns a function that opens the project picker. It resolves to the project, to null for
 * "No project", or to undefined on dismissal.
 */
export function usePickProject() {
  const store = useAppStoreApi();
  const openPrompt = usePrompt();
  return async (selectedProjectId?: string | null): Promise<Project | null | undefined> => {
    const reply = await openPrompt('ProjectPicker', { selectedProjectId });
    return reply && (store.getState().tables.projects.get(reply.projectId) ?? null);
  };
}
