import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import {
  isFinishedEntry,
  type FinishedEntry,
  type TimeEntry,
} from '../../domain/documents/timeEntry';
import { buildEntryUpdate } from '../../domain/entries/entryUpdates';
import { buildDayMoveChange, buildDuplicateChange } from '../../domain/timeline/entryActions';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';
import { useTimerActions } from '../../hooks/useTimerActions';
import { formatDate } from '../../locales/dateFormats';
import { useDeleteEntries } from '../Entry/useDeleteEntries';
import { useCreateEntryId } from './useCreateEntryId';
import { useOfferBreakCut } from './useOfferBreakCut';

/** Returns the actions on a block that is selected on `date`. `onSelect` changes the selection. */
export function useSelectionActions(date: string, onSelect: (entryId: string | null) => void) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const openPrompt = usePrompt();
  const createEntryId = useCreateEntryId();
  const offerBreakCut = useOfferBreakCut();
  const deleteEntries = useDeleteEntries();
  const timerActions = useTimerActions();

  async function saveChange(change: Change, undoMessage: string): Promise<void> {
    if (await applyChanges([change], { undoMessage })) await offerBreakCut(change.id);
  }

  async function continueEntry(entry: TimeEntry): Promise<void> {
    onSelect(null);
    await timerActions.continueEntry(entry);
  }

  /** Selects the copy, so that it can be dragged at once. */
  async function duplicateEntry(entry: FinishedEntry): Promise<void> {
    const copyId = createEntryId();
    onSelect(copyId);
    await saveChange(buildDuplicateChange(entry, copyId), t('timeline.saved.duplicate'));
  }

  async function moveToDay({ id }: FinishedEntry): Promise<void> {
    const title = t('timeline.actions.moveToDay');
    const reply = await openPrompt('MonthPicker', { selectedDate: date, title });
    // Read again, because sync may have changed the entry while the picker was open.
    const entry = store.getState().tables.timeEntries.get(id);
    if (!reply || reply.date === date || !entry || !isFinishedEntry(entry)) return;
    onSelect(null);
    await saveChange(
      buildDayMoveChange(entry, date, reply.date),
      t('timeline.saved.moveToDay', { date: formatDate(reply.date, 'weekdayDayMonth') }),
    );
  }

  function toggleBreak({ id, is_break: isBreak }: TimeEntry): Promise<void> {
    const undoMessage = t(isBreak ? 'timeline.saved.markWork' : 'timeline.saved.markBreak');
    return saveChange(buildEntryUpdate(id, { is_break: !isBreak }), undoMessage);
  }

  async function deleteEntry({ id }: TimeEntry): Promise<void> {
    onSelect(null);
    await deleteEntries([id]);
  }

  return { continueEntry, duplicateEntry, moveToDay, toggleBreak, deleteEntry };
}
