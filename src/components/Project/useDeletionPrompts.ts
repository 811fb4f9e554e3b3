import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import { useChoice } from '../../hooks/useChoice';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { Choice } from '../../types/choiceRoutes';
import { useConfirmChanges } from './useConfirmChanges';

type Alternative = 'archive' | 'move' | 'cancel';

interface AlternativeRequest {
  message: string;
  canArchive: boolean;
  /** Omitted when the item's time cannot be moved. */
  moveLabel?: string;
}

/** The questions that precede deleting the client or project `name` from its own screen. */
export function useDeletionPrompts(name: string) {
  const { t } = useTranslation();
  const askChoice = useChoice();
  const confirmChanges = useConfirmChanges();
  const closeRoute = useCloseRoute();
  const title = t('catalog.deleteTitle', { name });

  /** Asks what to do with an item that still holds time. */
  function askAlternative({ message, canArchive, moveLabel }: AlternativeRequest) {
    const choices: Choice<Alternative>[] = [];
    if (canArchive)
      choices.push({ value: 'archive', label: t('catalog.archiveInstead'), variant: 'primary' });
    if (moveLabel) choices.push({ value: 'move', label: moveLabel, variant: 'destructive' });
    choices.push({ value: 'cancel', label: t('common.cancel') });
    return askChoice({
      title: moveLabel ? title : t('catalog.cannotDeleteTitle', { name }),
      message,
      choices,
    });
  }

  async function confirmDeletion(changes: readonly Change[], message: string): Promise<void> {
    const isDeleted = await confirmChanges(changes, {
      title,
      message,
      confirmLabel: t('common.delete'),
      undoMessage: t('catalog.deleted', { name }),
      isDestructive: true,
    });
    if (isDeleted) closeRoute();
  }

  return { askAlternative, confirmDeletion };
}
