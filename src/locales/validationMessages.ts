import type { z } from 'zod';

import { en } from './en';
import { translator } from './translator';

function isValidationKey(reason: string): reason is keyof typeof en.validation {
  return reason in en.validation;
}

/** Returns the user's text for a schema message or the `reason` of an invalid change. */
export function getValidationMessage(reason: string): string {
  return translator.t(`validation.${isValidationKey(reason) ? reason : 'invalid'}`);
}

/** Validates `values` and returns the first message for each field, as Formik's `validate` does. */
export function getFieldErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[String(issue.path[0])] ??= getValidationMessage(issue.message);
  }
  return errors;
}
