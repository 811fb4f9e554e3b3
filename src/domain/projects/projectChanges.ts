import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { DEFAULT_PROJECT_FIELDS, type Project, type ProjectFields } from '../documents/project';
import type { TimeEntry } from '../documents/timeEntry';
import { getProjectAssignmentFields } from '../entries/entryFields';
import { buildEntryUpdates } from '../entries/entryUpdates';
import { buildRateDeletion } from '../rates/rateChanges';
import { selectPricing } from '../revenue/selectPricing';
import { buildTodoDeletion } from '../todos/todoChanges';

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

export function buildProjectUpdate(id: string, fields: Partial<ProjectFields>): Change {
  return { type: 'update', collection: 'projects', id, fields };
}

/** Deletes the project `id` with its todos and rates. It is refused while the project has entries. */
export function buildProjectDeletion(id: string, context: ChangeContext): Change[] {
  const todos = context.tables.todos.list().filter((todo) => todo.project_id === id);
  return [
    ...todos.map((todo) => buildTodoDeletion(todo.id)),
    ...buildRateDeletion(selectPricing(context), id),
    { type: 'delete', collection: 'projects', id },
  ];
}

/** Moves `entries` to `target`, or to no project when it is null. */
export function buildEntriesMove(entries: readonly TimeEntry[], target: Project | null): Change[] {
  return buildEntryUpdates(entries, getProjectAssignmentFields(target));
}
