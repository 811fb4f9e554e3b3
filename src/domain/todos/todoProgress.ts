import type { TimeEntry } from '../documents/timeEntry';
import type { Todo } from '../documents/todo';
import { getWorkMs } from '../projects/projectEntries';
import { MS_PER_MINUTE } from '../time/units';

export interface TodoProgress {
  todo: Todo;
  trackedMs: number;
  /** The tracked time beyond the estimate; 0 within it, or without one. */
  overrunMs: number;
}

/** Returns the todos of `projectId`, oldest first, with the work that `entries` track on each. */
export function listTodoProgress(
  todos: readonly Todo[],
  projectId: string,
  entries: readonly TimeEntry[],
): TodoProgress[] {
  const workByTodo = new Map<string | null, number>();
  for (const entry of entries) {
    workByTodo.set(entry.task_id, (workByTodo.get(entry.task_id) ?? 0) + getWorkMs(entry));
  }

  return todos
    .filter((todo) => todo.project_id === projectId)
    .sort((first, second) => first.created_at - second.created_at)
    .map((todo) => {
      const trackedMs = workByTodo.get(todo.id) ?? 0;
      const estimateMs = (todo.estimate_min ?? Infinity) * MS_PER_MINUTE;
      return { todo, trackedMs, overrunMs: Math.max(trackedMs - estimateMs, 0) };
    });
}
