import { z } from 'zod';

import { REWRITE_STYLES } from '../documents/client';
import { descriptionSchema, idSchema } from '../documents/fields';
import { MAX_NAME_LENGTH, MAX_TODO_TITLE_LENGTH } from '../documents/limits';

/** A description that is not blank: a note to rewrite, or its proposal. */
export const noteSchema = descriptionSchema.regex(/\S/, 'descriptionRequired');

const rewriteInputSchema = z.strictObject({
  text: noteSchema,
  style: z.enum(REWRITE_STYLES),
  projectName: z.string().max(MAX_NAME_LENGTH).nullable(),
  taskName: z.string().max(MAX_TODO_TITLE_LENGTH).nullable(),
});

/** Everything that the model server receives about an entry. */
export type RewriteInput = z.infer<typeof rewriteInputSchema>;

/** Returns a proposal for `text`. It can still differ in a fact: see `findFactMismatches`. */
export const REWRITE_DESCRIPTION = {
  name: 'rewriteDescription',
  request: rewriteInputSchema.extend({ workspaceId: idSchema }),
  response: z.object({ text: noteSchema }),
};
