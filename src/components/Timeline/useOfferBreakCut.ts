import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinishedEntry } from '../../domain/documents/timeEntry';
import { buildBreakCutChanges, listWorkUnderBreak } from '../../domain/timeline/cutBreak';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useChoice';
import type { AppState } from '../../store/appState';
import { selectOwnEntries } from '../../store/selectors';
import { useCreateEntryId } from './useCreateEntryId';

function findBreakOverlap(state: AppState, entryId: string) {
  const entry = state.tables.timeEntries.get(entryId);
  if (!entry?.is_break || !isFinishedEntry(entry)) return null;
  const workEntries = listWorkUnderBreak(selectOwnEntries(state, entry), entry, Date.now());
  return workEntries.length > 0 ? { breakRange: entry, workEntries } : null;
}

/**
 * Returns a function to call after the entry `entryId` is saved. When that entry is a break over
 * work, it offers to cut the break out of the work; otherwise it does nothing.
 */
export function useOfferBreakCut(): (entryId: string) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const confirm = useConfirm();
  const applyChanges = useApplyChanges();
  const createEntryId = useCreateEntryId();

  return useCallback(
    async (entryId) => {
      const workCount = findBreakOverlap(store.getState(), entryId)?.workEntries.length;
      if (!workCount) return;
      const isConfirmed = await confirm({
        title: t('timeline.breakCut.title'),
        message: t('timeline.breakCut.message', { count: workCount }),
        confirmLabel: t('timeline.breakCut.confirm'),
        cancelLabel: t('timeline.breakCut.cancel'),
      });

      // Read again, because sync may have changed the entries while the prompt was open.
      const overlap = findBreakOverlap(store.getState(), entryId);
      if (!isConfirmed || !overlap) return;
      const changes = overlap.workEntries.flatMap((work) =>
        buildBreakCutChanges(work, overlap.breakRange, createEntryId()),
      );
      await applyChanges(changes, { undoMessage: t('timeline.breakCut.saved') });
    },
    [store, confirm, applyChanges, createEntryId, t],
  );
}
