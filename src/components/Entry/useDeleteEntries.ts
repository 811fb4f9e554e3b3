import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplyChanges } from '../../hooks/useApplyChanges';

/** Returns a function that deletes entries and offers Undo. */
export function useDeleteEntries(): (entryIds: readonly string[]) => Promise<boolean> {
  const { t } = useTranslation();
  const applyChanges = useApplyChanges();
  return useCallback(
    (entryIds) =>
      applyChanges(
        entryIds.map((id) => ({ type: 'delete', collection: 'timeEntries', id })),
        { undoMessage: t('entry.deleted', { count: entryIds.length }) },
      ),
    [applyChanges, t],
  );
}
