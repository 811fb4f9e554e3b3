import { useFormik } from 'formik';
import { useState } from 'react';
import type { z } from 'zod';

import { parseForm, type ParsedForm } from '../domain/changes/parseForm';
import { getFieldErrors } from '../locales/validationMessages';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaveOnce } from './useSaveOnce';

interface SheetFormOptions<Values, Fields> {
  schema: z.ZodType<Fields, Values>;
  /** Called once, so that a remote change never resets the form. */
  getInitialValues: () => Values;
  /** Resolves to whether the form was saved. */
  onSave: (parsed: ParsedForm<Fields>) => Promise<boolean>;
  /** Closes the route. */
  onSaved: () => void;
}

export interface FormFields<Values> {
  values: Values;
  initialValues: Values;
  /** Only of the fields that were edited, until the first attempt to save. */
  errors: Partial<Record<keyof Values, string>>;
  changeValues(values: Partial<Values>): void;
}

/** A Formik form that fills a route: validated by `schema`, saved once, and guarded against loss. */
export function useSheetForm<Values extends object, Fields>({
  schema,
  getInitialValues,
  onSave,
  onSaved,
}: SheetFormOptions<Values, Fields>) {
  const [initialValues] = useState(getInitialValues);
  const saveOnce = useSaveOnce();
  const formik = useFormik({
    initialValues,
    validate: (values) => getFieldErrors(schema, values),
    onSubmit: handleSubmit,
  });
  const allowClose = useDiscardGuard(formik.dirty);

  async function handleSubmit(values: Values): Promise<void> {
    const parsed = parseForm(schema, initialValues, values);
    if (!parsed || !(await saveOnce(() => onSave(parsed)))) return;
    allowClose();
    onSaved();
  }

  const { values } = formik;
  const errors: FormFields<Values>['errors'] = {};
  for (const name in values) {
    if (formik.submitCount > 0 || values[name] !== initialValues[name])
      errors[name] = formik.getFieldMeta(name).error;
  }

  return {
    values,
    initialValues,
    errors,
    parsed: parseForm(schema, initialValues, values),
    changeValues(changedValues: Partial<Values>) {
      void formik.setValues((current) => ({ ...current, ...changedValues }));
    },
    submitForm: formik.submitForm,
    allowClose,
  };
}
