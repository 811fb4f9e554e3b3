import type { Change } from '../changes/change';
import { DEFAULT_PROJECT_FIELDS, type ProjectFields } from '../documents/project';

export function buildProjectCreation(
  id: string,
  fields: Pick<ProjectFields, 'name' | 'color'> & Partial<ProjectFields>,
): Change {
  return {
    type: 'create',
    collection: 'projects',
    id,
    fields: { ...DEFAULT_PROJECT_FIELDS, ...fields },
  };
}
