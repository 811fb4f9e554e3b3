import { useTranslation } from 'react-i18next';

import { buildEntryFields, getProjectAssignmentFields } from '../../domain/entries/entryFields';
import { buildEntryUpdate } from '../../domain/entries/entryUpdates';
import type { TimeRange } from '../../domain/time/ranges';
import { buildDragChange, type EditMode } from '../../domain/timeline/entryActions';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useChoice } from '../../hooks/useChoice';
import { formatEntryTimes } from '../Entry/entryText';
import { usePickProject } from '../Entry/usePickProject';
import { formatRangeWithDuration } from './blockText';
import { useCreateEntryId } from './useCreateEntryId';
import { useOfferBreakCut } from './useOfferBreakCut';

/** Returns the edits that gestures on the grid make. Each has Undo. */
export function useTimelineEdits() {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const pickProject = usePickProject();
  const askChoice = useChoice();
  const createEntryId = useCreateEntryId();
  const offerBreakCut = useOfferBreakCut();

  async function askForProject(entryId: string): Promise<void> {
    const project = await pickProject();
    // Undo stays available while the sheet is open, so the entry may be deleted.
    if (!project || !store.getState().tables.timeEntries.get(entryId)) return;
    await applyChanges([buildEntryUpdate(entryId, getProjectAssignmentFields(project))]);
  }

  /** Saves before asking for a project, so that dismissing the sheet keeps the entry. */
  async function createEntry({ start, end }: TimeRange, isBreak = false): Promise<void> {
    const id = createEntryId();
    const fields = buildEntryFields({ start, end, is_break: isBreak });
    const isSaved = await applyChanges(
      [{ type: 'create', collection: 'timeEntries', id, fields }],
      {
        undoMessage: t('timeline.saved.create', { times: formatEntryTimes({ start, end }) }),
      },
    );
    if (isSaved && !isBreak) await askForProject(id);
  }

  async function fillGap(gap: TimeRange): Promise<void> {
    const kind = await askChoice({
      title: t('timeline.gap.title'),
      message: formatRangeWithDuration(gap),
      choices: [
        { value: 'work', label: t('timeline.gap.work'), variant: 'primary' },
        { value: 'break', label: t('timeline.gap.break') },
      ],
    });
    if (kind) await createEntry(gap, kind === 'break');
  }

  async function changeTimes(entryId: string, mode: EditMode, range: TimeRange): Promise<void> {
    const { timeEntries } = store.getState().tables;
    const previousEntry = timeEntries.get(entryId);
    await applyChanges([buildDragChange(entryId, mode, range)], {
      undoMessage: t(`timeline.saved.${mode}`, { times: formatEntryTimes(range) }),
    });
    if (timeEntries.get(entryId) !== previousEntry) await offerBreakCut(entryId);
  }

  return { createEntry, fillGap, changeTimes };
}
