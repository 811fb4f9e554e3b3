import { useTranslation } from 'react-i18next';

import { useConfirm } from './useChoice';

/**
 * Returns a function that asks whether to discard unsaved input. Call it before unmounting a form
 * whose route stays open, which `useDiscardGuard` cannot intercept.
 */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    });
}
