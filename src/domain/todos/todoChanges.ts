import type { Change } from '../changes/change';
import type { TodoFields } from '../documents/todo';

export function buildTodoCreation(
  id: string,
  fields: Pick<TodoFields, 'project_id' | 'title' | 'created_at'> & Partial<TodoFields>,
): Change {
  return {
    type: 'create',
    collection: 'todos',
    id,
    fields: { status: 'open', estimate_min: null, source: 'manual', ...fields },
  };
}

export function buildTodoUpdate(id: string, fields: Partial<TodoFields>): Change {
  return { type: 'update', collection: 'todos', id, fields };
}

export function buildTodoDeletion(id: string): Change {
  return { type: 'delete', collection: 'todos', id };
}
