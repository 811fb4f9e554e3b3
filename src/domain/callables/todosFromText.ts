import { z } from 'zod';

import { idSchema } from '../documents/fields';

export const MAX_PASTED_TEXT_LENGTH = 20_000;
export const MAX_DRAFT_TODO_COUNT = 100;

/** A title can still be too long for a todo. The user is asked to shorten it. */
export const draftTodoSchema = z.object({
  title: z.string().trim(),
  estimateMinutes: z.number().nullable().default(null),
});
export type DraftTodo = z.infer<typeof draftTodoSchema>;

export const TODOS_FROM_TEXT = {
  name: 'todosFromText',
  request: z.strictObject({
    workspaceId: idSchema,
    text: z.string().trim().min(1).max(MAX_PASTED_TEXT_LENGTH),
  }),
  response: z.object({ todos: z.array(draftTodoSchema), isTruncated: z.boolean() }),
};
