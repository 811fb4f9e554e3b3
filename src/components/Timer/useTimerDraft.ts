import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { descriptionSchema } from '../../domain/documents/fields';
import type { TimeEntry, TimeEntryFields } from '../../domain/documents/timeEntry';
import { buildEntryUpdate } from '../../domain/entries/entryUpdates';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';

const TYPING_DEBOUNCE_MS = 800;

/**
 * Edits the running `entry` without a Save button. A field is saved at once; the description is
 * saved after a pause in typing, on leaving the app, and on unmount.
 */
export function useTimerDraft(entry: TimeEntry) {
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const [unsavedDescription, setUnsavedDescription] = useState<string | null>(null);
  const description = unsavedDescription ?? entry.description;
  const isValid = descriptionSchema.safeParse(description).success;

  function saveFields(fields: Partial<TimeEntryFields>) {
    void applyChanges([buildEntryUpdate(entry.id, fields)]);
  }

  function saveDescription() {
    const isDeleted = !store.getState().tables.timeEntries.get(entry.id);
    if (unsavedDescription === null || !isValid || isDeleted) return;
    saveFields({ description });
    setUnsavedDescription(null);
  }

  const handleSaveDue = useEffectEvent(saveDescription);
  useEffect(() => {
    const timer = setTimeout(() => handleSaveDue(), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [unsavedDescription]);
  useEffect(() => {
    // JavaScript timers pause in the background, where the system may end the process.
    const subscription = AppState.addEventListener('change', () => handleSaveDue());
    return () => {
      subscription.remove();
      handleSaveDue();
    };
  }, []);

  function changeFields({ description: newDescription, ...fields }: Partial<TimeEntryFields>) {
    if (newDescription !== undefined) setUnsavedDescription(newDescription);
    saveFields(fields);
  }

  return { draft: { ...entry, description }, isValid, changeFields, saveDescription };
}
