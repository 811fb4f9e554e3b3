import { z } from 'zod';

import { MAX_AMOUNT, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';

// Field schemas shared by documents, forms and callables. A custom message is a key under
// `validation` in the locale file.

export const idSchema = z.string().regex(/^[\w-]{1,256}$/);
export const timestampSchema = z.int();
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameRequired')
  .max(MAX_NAME_LENGTH, 'nameTooLong');
export const descriptionSchema = z.string().max(MAX_DESCRIPTION_LENGTH, 'descriptionTooLong');
export const amountSchema = z.number().min(0, 'amountNegative').max(MAX_AMOUNT, 'amountTooLarge');
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('emailInvalid').max(254, 'emailInvalid'));

/** The fields that `applyChanges` and sync maintain on every document that a device writes. */
export interface SyncFields {
  id: string;
  workspace_id: string;
  updated_at: number;
  deleted_at: number | null;
  /** Null while the document is pending. */
  synced_at: number | null;
  /** Why the server refused the last write. Kept on the device and never uploaded. */
  sync_error: string | null;
}

/** Returns the sync fields of a document that was created on the server at `createdAt`. */
export function buildServerSyncFields(id: string, workspaceId: string, createdAt: number) {
  return {
    id,
    workspace_id: workspaceId,
    updated_at: createdAt,
    deleted_at: null,
    synced_at: createdAt,
    sync_error: null,
  } satisfies SyncFields;
}
