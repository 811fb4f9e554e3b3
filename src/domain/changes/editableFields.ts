import { FIELD_SCHEMAS, type WritableCollection } from '../documents/collections';

/** Returns the fields of `document` that a user can edit. */
export function pickEditableFields(
  collection: WritableCollection,
  document: object,
): Record<string, unknown> {
  const { shape } = FIELD_SCHEMAS[collection];
  const fields: Record<string, unknown> = {};
  for (const name in document) {
    if (name in shape) fields[name] = document[name as keyof typeof document];
  }
  return fields;
}

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the fields of `current` whose values differ from `initial`. A form saves only these. */
export function getChangedFields<T extends object>(initial: T, current: T): Partial<T> {
  const changedFields: Partial<T> = {};
  for (const name in current) {
    if (!isSameValue(initial[name], current[name])) changedFields[name] = current[name];
  }
  return changedFields;
}
