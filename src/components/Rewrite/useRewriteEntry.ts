import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import {
  buildDescriptionChange,
  isReplacementCurrent,
} from '../../domain/rewrite/descriptionChanges';
import { useAiGate } from '../../hooks/useAiAccess';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';
import { recordRewrite } from '../../store/recentRewrites';

/** Returns a function that proposes a rewrite of a saved entry, and saves it with Undo on Accept. */
export function useRewriteEntry(): (entry: TimeEntry) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const runWithAccess = useAiGate('ai');
  const openPrompt = usePrompt();
  const applyChanges = useApplyChanges();
  const showToast = useToast();

  return useCallback(
    async ({ id, description, project_id, task_id }) => {
      const newText = await runWithAccess(() =>
        openPrompt('Rewrite', { text: description, projectId: project_id, taskId: task_id }),
      );
      if (newText === undefined || newText === description) return;

      const replacement = { entryId: id, expectedText: description, newText };
      if (!isReplacementCurrent(store.getState().tables, replacement)) {
        showToast({ message: t('rewrite.outdated'), isWarning: true });
        return;
      }
      recordRewrite(store.getState(), { original: description, accepted: newText });
      await applyChanges([buildDescriptionChange(replacement)], {
        undoMessage: t('rewrite.applied', { count: 1 }),
      });
    },
    [store, runWithAccess, openPrompt, applyChanges, showToast, t],
  );
}
