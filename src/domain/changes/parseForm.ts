import type { z } from 'zod';

import { getChangedFields } from './editableFields';

export interface ParsedForm<Fields> {
  fields: Fields;
  /** The parsed values of the fields that the user changed. An update saves only these. */
  editedFields: Partial<Fields>;
}

/** Parses the `values` of a form, or returns undefined while any of them is invalid. */
export function parseForm<Values extends object, Fields>(
  schema: z.ZodType<Fields, Values>,
  initialValues: Values,
  values: Values,
): ParsedForm<Fields> | undefined {
  const result = schema.safeParse(values);
  if (!result.success) return undefined;

  const editedValues = getChangedFields(initialValues, values);
  const editedFields: Partial<Fields> = {};
  for (const name in result.data) {
    if (name in editedValues) editedFields[name] = result.data[name];
  }
  return { fields: result.data, editedFields };
}
