import type { Change } from '../../domain/changes/change';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useConfirm } from '../../hooks/useChoice';
import { describeRevenueImpact } from '../Rate/describeImpact';

interface ChangeConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
  undoMessage: string;
  isDestructive?: boolean;
}

/**
 * Returns a function that says what `changes` do to revenue, and applies them with Undo once the
 * user agrees. It resolves to whether they were applied.
 */
export function useConfirmChanges() {
  const context = useChangeContext();
  const confirm = useConfirm();
  const applyChanges = useApplyChanges();

  return async (
    changes: readonly Change[],
    { message, undoMessage, ...request }: ChangeConfirmation,
  ): Promise<boolean> => {
    const impact = describeRevenueImpact(changes, context);
    const isConfirmed = await confirm({ ...request, message: `${message}\n\n${impact.message}` });
    return isConfirmed && applyChanges(changes, { undoMessage });
  };
}
