import { z } from 'zod';

import { FIELD_SCHEMAS } from '../documents/collections';
import { idSchema, timestampSchema } from '../documents/fields';
import { syncFieldsShape } from './ensureWorkspace';

/** The collections whose documents a colleague of the owner can edit, through a callable. */
export type SharedCollection = 'clients' | 'projects' | 'rates' | 'todos';

/** Each edit raises `updated_at`, so a value at the rules' limit would block all later ones. */
const MAX_UPDATED_AT = Date.UTC(9999, 0);

function buildContract(name: string, collection: SharedCollection) {
  const fieldsSchema = FIELD_SCHEMAS[collection];
  return {
    name,
    request: z.strictObject({
      id: idSchema,
      updated_at: timestampSchema.max(MAX_UPDATED_AT),
      deleted_at: timestampSchema.nullable(),
      fields: fieldsSchema as z.ZodType<object>,
    }),
    /** The stored document after the write, which is another version if that one was newer. */
    response: z.object({ ...fieldsSchema.shape, ...syncFieldsShape, owner_id: idSchema }),
  };
}

export const UPDATE_CONTRACTS = {
  clients: buildContract('updateClient', 'clients'),
  projects: buildContract('updateProject', 'projects'),
  rates: buildContract('updateRate', 'rates'),
  todos: buildContract('updateTodo', 'todos'),
};
