import { useCallback } from 'react';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { listRewritableEntryIds } from '../../domain/rewrite/rewritableEntries';
import { useAiGate } from '../../hooks/useAiAccess';
import { useAppStore } from '../../hooks/useAppStore';
import { usePrompt } from '../../hooks/usePrompt';

/**
 * Returns a function that proposes rewrites for `entries`, and resolves when its sheet closes.
 * It skips breaks, empty descriptions and other members' entries.
 */
export function useRewriteAll(): (entries: readonly TimeEntry[]) => Promise<void> {
  const userId = useAppStore((state) => state.user.id);
  const runWithAccess = useAiGate('ai');
  const openPrompt = usePrompt();

  return useCallback(
    async (entries) => {
      const entryIds = listRewritableEntryIds(entries, userId);
      await runWithAccess(() => openPrompt('RewriteAll', { entryIds }));
    },
    [userId, runWithAccess, openPrompt],
  );
}
