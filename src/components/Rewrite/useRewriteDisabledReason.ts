import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { isEntryRewritable } from '../../domain/rewrite/rewritableEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Returns why none of `entries` can be rewritten now, or null. `shortText` fits under an icon. */
export function useRewriteDisabledReason(
  entries: readonly TimeEntry[],
): { text: string; shortText: string } | null {
  const { t } = useTranslation();
  const userId = useAppStore((state) => state.user.id);
  if (!useIsOnline())
    return { text: t('rewrite.needsConnection'), shortText: t('rewrite.offline') };
  if (entries.some((entry) => isEntryRewritable(entry, userId))) return null;
  return { text: t('rewrite.needsWorkNote'), shortText: t('rewrite.noNote') };
}
