import { useFormik, type FormikErrors } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import {
  getEntryId,
  timeEntryFieldsSchema,
  type FinishedEntry,
} from '../../domain/documents/timeEntry';
import { buildEntryFields } from '../../domain/entries/entryFields';
import {
  buildEntryFormChange,
  findDurationError,
  getEntryFormValues,
  type EntryFormValues,
} from '../../domain/entries/entryForm';
import type { TimeRange } from '../../domain/time/ranges';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { translator } from '../../locales/translator';
import { getFieldErrors, getValidationMessage } from '../../locales/validationMessages';
import { useOfferBreakCut } from '../Timeline/useOfferBreakCut';
import { useDeleteEntries } from './useDeleteEntries';

function validateValues({
  durationText,
  ...fields
}: EntryFormValues): FormikErrors<EntryFormValues> {
  const errors = getFieldErrors(timeEntryFieldsSchema, buildEntryFields(fields));
  const durationError = findDurationError(durationText);
  // An invalid end already explains the duration that was derived from it.
  if (durationError && !errors.end) {
    errors.durationText =
      durationError === 'durationUnreadable'
        ? translator.t('entry.durationUnreadable')
        : getValidationMessage(durationError);
  }
  return errors;
}

/** The state and actions of the editor. `source` is a saved entry, or the times of a new one. */
export function useEntryForm(source: FinishedEntry | TimeRange) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const userId = useAppStore((state) => state.user.id);
  const applyChanges = useApplyChanges();
  const deleteEntries = useDeleteEntries();
  const offerBreakCut = useOfferBreakCut();
  const closeRoute = useCloseRoute();

  const isSaved = 'id' in source;
  const isDeleted = isSaved && source.deleted_at !== null;
  // Both are fixed when the form opens: a second tap on Save writes the same entry, and a remote
  // edit neither resets the form nor is overwritten by a field that the user left alone.
  const [entryId] = useState(() => (isSaved ? source.id : getEntryId(userId, createId())));
  const [initialValues] = useState(() =>
    getEntryFormValues({ ...buildEntryFields(source), end: source.end }),
  );

  const form = useFormik({ initialValues, validate: validateValues, onSubmit: handleSubmit });
  const allowClose = useDiscardGuard(form.dirty);

  async function handleSubmit(values: EntryFormValues): Promise<void> {
    const change = buildEntryFormChange(entryId, values, isSaved ? initialValues : null);
    const restoration: Change = { type: 'restore', collection: 'timeEntries', id: entryId };
    const changes = isDeleted ? [restoration, change] : [change];
    if (!(await applyChanges(changes, { undoMessage: t('entry.saved') }))) return;
    allowClose();
    closeRoute();
    const isMoved = values.start !== initialValues.start || values.end !== initialValues.end;
    if (values.is_break && (isMoved || !initialValues.is_break)) void offerBreakCut(entryId);
  }

  return {
    draft: { ...form.values, id: entryId, user_id: userId },
    errors: form.errors,
    isSaving: form.isSubmitting,
    isDeleted,
    changeValues(values: Partial<EntryFormValues>) {
      void form.setValues((current) => ({ ...current, ...values }));
    },
    saveEntry: form.submitForm,
    deleteEntry() {
      allowClose();
      closeRoute();
      void deleteEntries([entryId]);
    },
  };
}
