import type { Change } from '../changes/change';
import { workspaceFieldsSchema } from '../documents/workspace';

export const workspaceNameFormSchema = workspaceFieldsSchema.pick({ name: true });

export function buildWorkspaceRename(workspaceId: string, fields: { name?: string }): Change {
  return { type: 'update', collection: 'workspaces', id: workspaceId, fields };
}
