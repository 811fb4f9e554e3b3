import type { Project } from '../../domain/documents/project';
import { useAppStore } from '../../hooks/useAppStore';
import { joinDetails } from '../../locales/joinDetails';

/** Returns the project `projectId` and its "Project · Client" label, which is empty without one. */
export function useProjectLabel(projectId: string | null): { project?: Project; label: string } {
  const project = useAppStore((state) => state.tables.projects.get(projectId));
  const client = useAppStore((state) => state.tables.clients.get(project?.client_id ?? null));
  return { project, label: joinDetails([project?.name, client?.name]) };
}
