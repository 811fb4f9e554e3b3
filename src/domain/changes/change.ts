import type { DocumentTypes, EditableFields, WritableCollection } from '../documents/collections';
import type { PaidFeature } from '../plans/entitlements';

type CollectionChange<C extends WritableCollection> =
  /** With the id of an existing document or tombstone, a create overwrites and restores it. */
  | { type: 'create'; collection: C; id: string; fields: EditableFields<C> }
  | { type: 'update'; collection: C; id: string; fields: Partial<EditableFields<C>> }
  | { type: 'delete' | 'restore'; collection: C; id: string };

/** Ends a running timer and leaves `updated_at` unchanged, so that a stale Stop never wins. */
interface StopChange {
  type: 'stop';
  collection: 'timeEntries';
  id: string;
  end: number;
}

export type Change =
  { [C in WritableCollection]: CollectionChange<C> }[WritableCollection] | StopChange;

/** One document before and after a list of changes. `before` is undefined for a new document. */
export type DocumentEdit<C extends WritableCollection = WritableCollection> = {
  [K in C]: { collection: K; before: DocumentTypes[K] | undefined; after: DocumentTypes[K] };
}[C];

export type Refusal =
  /** `reason` is a key under `validation` in the locale file, or zod's default message. */
  | { status: 'invalid'; reason: string; field: string | null }
  | { status: 'forbidden' }
  | { status: 'planRequired'; feature: PaidFeature };

export type ChangeResult = { status: 'applied'; inverse: Change[] } | Refusal;
