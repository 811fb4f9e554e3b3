import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import type { VoiceCommand } from '../../domain/documents/voiceCommand';
import { planProposals } from '../../domain/voice/planProposals';
import type { Proposal } from '../../domain/voice/proposal';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { useServices } from '../../hooks/useServices';
import { pickProjectColor } from '../../theme/projectColors';
import type { ParsedCommand } from './useCommandInput';

function buildStatusChange(id: string, status: VoiceCommand['status']): Change {
  return { type: 'update', collection: 'voiceCommands', id, fields: { status } };
}

/** Holds the proposals of `command` during review. Unmounting before they apply rejects `command`. */
export function useProposals({ command, sentAt }: ParsedCommand) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const [proposals, setProposals] = useState<Proposal[]>(() =>
    command.actions.map((action) => ({ id: createId(), action, answers: {} })),
  );
  const plans = useDerivedState(
    useCallback(
      (state) =>
        planProposals(proposals, { ...state, isHistoryLoaded, now: sentAt, pickProjectColor }),
      [proposals, isHistoryLoaded, sentAt],
    ),
  );
  const getStatus = useCallback(
    () => store.getState().tables.voiceCommands.get(command.id)?.status,
    [store, command.id],
  );

  useEffect(() => {
    // The listener may not have delivered the document yet.
    if (!getStatus())
      void store.getState().putDocuments([{ collection: 'voiceCommands', document: command }]);
    return () => {
      if (getStatus() === 'proposed')
        store.getState().applyChanges([buildStatusChange(command.id, 'rejected')]);
    };
  }, [store, command, getStatus]);

  return {
    plans,
    updateProposal(id: string, update: (proposal: Proposal) => Proposal) {
      setProposals((current) =>
        current.map((proposal) => (proposal.id === id ? update(proposal) : proposal)),
      );
    },
    removeProposal(id: string) {
      setProposals((current) => current.filter((proposal) => proposal.id !== id));
    },
    /** The status changes in the same list of changes, so a second call applies nothing. */
    async applyProposals(): Promise<boolean> {
      if (getStatus() !== 'proposed') return false;
      const count = plans.filter((plan) => plan.changes.length > 0).length;
      return applyChanges(
        [...plans.flatMap((plan) => plan.changes), buildStatusChange(command.id, 'applied')],
        { undoMessage: count > 0 ? t('voice.applied', { count }) : undefined },
      );
    },
  };
}
