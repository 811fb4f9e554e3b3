import { z } from 'zod';

import { nameSchema, type SyncFields } from './fields';

export const REWRITE_STYLES = ['client_ready', 'concise'] as const;
export type RewriteStyle = (typeof REWRITE_STYLES)[number];

export const clientFieldsSchema = z.strictObject({
  name: nameSchema,
  archived: z.boolean(),
  /** The last billed date, inclusive, as YYYY-MM-DD. */
  billed_through: z.iso.date().nullable(),
  rewrite_style: z.enum(REWRITE_STYLES),
});

export type ClientFields = z.infer<typeof clientFieldsSchema>;

export interface Client extends ClientFields, SyncFields {
  owner_id: string;
}

export const DEFAULT_CLIENT_FIELDS: Omit<ClientFields, 'name'> = {
  archived: false,
  billed_through: null,
  rewrite_style: 'client_ready',
};
