import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { listRewritableEntryIds } from '../../domain/rewrite/rewritableEntries';
import { useAiGate } from '../../hooks/useAiAccess';
import { useAppStore } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';

/**
 * Returns a function that proposes rewrites for `entries`, and resolves when its sheet closes.
 * It skips breaks, empty descriptions and other members' entries.
 */
export function useRewriteAll(): (entries: readonly TimeEntry[]) => Promise<void> {
  const { t } = useTranslation();
  const userId = useAppStore((state) => state.user.id);
  const runWithAccess = useAiGate('ai');
  const openPrompt = usePrompt();
  const showToast = useToast();

  return useCallback(
    async (entries) => {
      const entryIds = listRewritableEntryIds(entries, userId);
      if (entryIds.length === 0) {
        showToast({ message: t('rewriteAll.nothingToRewrite'), isWarning: true });
        return;
      }
      await runWithAccess(() => openPrompt('RewriteAll', { entryIds }));
    },
    [userId, runWithAccess, openPrompt, showToast, t],
  );
}
