import { useFormik } from 'formik';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import { getFieldErrors } from '../locales/validationMessages';
import { useReentryGuard } from './useReentryGuard';

interface RequestFormOptions<Values> {
  schema: z.ZodType<Values>;
  initialValues: Values;
  /** Receives the parsed values, and resolves to a message for the user or to null on success. */
  sendRequest(values: Values): Promise<string | null>;
}

/** A form that sends one request at a time and keeps what was typed when the request fails. */
export function useRequestForm<Values extends Record<string, string>>({
  schema,
  initialValues,
  sendRequest,
}: RequestFormOptions<Values>) {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const runUnlessPending = useReentryGuard();
  const formik = useFormik({
    initialValues,
    validate: (values) => getFieldErrors(schema, values),
    async onSubmit(values) {
      const message = await sendRequest(schema.parse(values));
      setFailureMessage(message);
      if (message) AccessibilityInfo.announceForAccessibility(message);
    },
  });

  async function submitForm(): Promise<void> {
    await runUnlessPending(() => {
      setFailureMessage(null);
      return formik.submitForm();
    });
  }

  function getInputProps(name: keyof Values & string) {
    return {
      value: formik.values[name],
      onChangeText: (text: string) => void formik.setFieldValue(name, text),
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
    };
  }

  function resetForm(): void {
    formik.resetForm();
    setFailureMessage(null);
  }

  const { values, isSubmitting } = formik;
  return { values, isSubmitting, failureMessage, getInputProps, submitForm, resetForm };
}
