import { useCallback } from 'react';

import { useApplyChanges } from '../../hooks/useApplyChanges';
import { translator } from '../../locales/translator';

/** Returns a function that deletes entries and offers Undo. */
export function useDeleteEntries(): (entryIds: readonly string[]) => Promise<boolean> {
  const applyChanges = useApplyChanges();
  return useCallback(
    (entryIds) =>
      applyChanges(
        entryIds.map((id) => ({ type: 'delete', collection: 'timeEntries', id })),
        { undoMessage: translator.t('entry.deleted', { count: entryIds.length }) },
      ),
    [applyChanges],
  );
}
