import type { z } from 'zod';

import type { DraftTodo } from '../callables/todosFromText';
import type { Change } from '../changes/change';
import { buildTodoCreation } from '../todos/todoChanges';
import { formatEstimate, todoFormSchema } from '../todos/todoForm';

export type DraftValues = z.input<typeof todoFormSchema> & { id: string };

export function getDraftValues(id: string, { title, estimateMinutes }: DraftTodo): DraftValues {
  return {
    id,
    title,
    estimate_min: estimateMinutes === null ? '' : formatEstimate(estimateMinutes),
  };
}

export function isDraftValid(draft: DraftValues): boolean {
  return todoFormSchema.safeParse(draft).success;
}

/** Creates a todo from each of `drafts`, which must be valid, and keeps their order. */
export function buildDraftCreations(
  drafts: readonly DraftValues[],
  projectId: string,
  now: number,
): Change[] {
  return drafts.map((draft, index) =>
    buildTodoCreation(draft.id, {
      ...todoFormSchema.parse(draft),
      project_id: projectId,
      source: 'ai',
      created_at: now + index,
    }),
  );
}
