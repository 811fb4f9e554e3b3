import { z } from 'zod';

import { emailSchema } from '../documents/fields';

export const MIN_PASSWORD_LENGTH = 8;

export const SIGN_IN_CODE_LIMITS = {
  digitCount: 6,
  lifetimeMinutes: 10,
  attemptCount: 5,
  codesPerHour: 5,
  codesPerDay: 10,
};

export const signInCodeSchema = z
  .string()
  .length(SIGN_IN_CODE_LIMITS.digitCount, 'codeInvalid')
  .regex(/^\d+$/, 'codeInvalid');

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({ password: z.string().min(1, 'passwordRequired') });

export const signInFormSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const signUpFormSchema = emailFormSchema.extend({
  password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
});

/** A pasted code may contain spaces. */
export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .pipe(signInCodeSchema),
});
