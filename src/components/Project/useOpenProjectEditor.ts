import { usePrompt } from '../../hooks/usePrompt';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ProjectRoutes } from '../../types/projectRoutes';

/** Returns a function that opens the project form, and then any existing project chosen in it. */
export function useOpenProjectEditor(): (params?: ProjectRoutes['ProjectEditor']) => Promise<void> {
  const navigation = useRootNavigation();
  const openPrompt = usePrompt();
  return async (params = {}) => {
    const reply = await openPrompt('ProjectEditor', params);
    if (reply) navigation.push('ProjectDetail', { projectId: reply.existingProjectId });
  };
}
