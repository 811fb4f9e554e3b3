import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  buildDescriptionChange,
  isReplacementCurrent,
} from '../../domain/rewrite/descriptionChanges';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import type { AppState } from '../../store/appState';
import { createRewriteBatch, type RewriteBatchItem } from '../../store/createRewriteBatch';
import { buildRewriteInput } from '../../store/rewriteInput';
import { useRequestRewrite } from './useRequestRewrite';

function listBatchSources(state: AppState, entryIds: readonly string[]) {
  return entryIds
    .flatMap((entryId) => state.tables.timeEntries.get(entryId) ?? [])
    .map(({ id, start, description, project_id, task_id }) => ({
      entryId: id,
      start,
      input: buildRewriteInput(state, description, project_id, task_id),
    }));
}

/**
 * Requests proposals for `entryIds` while mounted. An accepted proposal is saved at once, and
 * unmounting shows one Undo for all of them.
 */
export function useRewriteBatch(entryIds: readonly string[]) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const requestRewrite = useRequestRewrite();
  const applyChanges = useApplyChanges();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [batch] = useState(() =>
    createRewriteBatch(listBatchSources(store.getState(), entryIds), requestRewrite),
  );
  const { items, isPaused, startRequests, cancelRequests, setOutcome } = useStore(batch);

  const showUndoToast = useEffectEvent(() => {
    const reversals = batch
      .getState()
      .items.flatMap(({ entryId, input, outcome }) =>
        outcome.status === 'accepted'
          ? { entryId, expectedText: outcome.text, newText: input.text }
          : [],
      );
    if (reversals.length === 0) return;
    function handleUndo() {
      const currentReversals = reversals.filter((reversal) =>
        isReplacementCurrent(store.getState().tables, reversal),
      );
      void applyChanges(currentReversals.map(buildDescriptionChange));
    }
    showToast({
      message: t('rewrite.applied', { count: reversals.length }),
      action: { label: t('common.undo'), onPress: handleUndo },
    });
  });

  useEffect(() => {
    void startRequests();
    return () => {
      cancelRequests();
      showUndoToast();
    };
  }, [startRequests, cancelRequests]);

  useEffect(() => {
    if (!isOnline) cancelRequests();
  }, [isOnline, cancelRequests]);

  /** Resolves to the number of `proposals` that were saved. */
  async function acceptProposals(proposals: readonly { item: RewriteBatchItem; text: string }[]) {
    const replacements = [];
    for (const { item, text } of proposals) {
      const replacement = { entryId: item.entryId, expectedText: item.input.text, newText: text };
      // After a double tap, the entry already has the new text.
      const isApplied = isReplacementCurrent(store.getState().tables, {
        ...replacement,
        expectedText: text,
      });
      if (isApplied || isReplacementCurrent(store.getState().tables, replacement))
        replacements.push(replacement);
      else setOutcome(item.entryId, { status: 'outdated' });
    }
    if (!(await applyChanges(replacements.map(buildDescriptionChange)))) return 0;
    for (const { entryId, newText } of replacements)
      setOutcome(entryId, { status: 'accepted', text: newText });
    return replacements.length;
  }

  return { items, isPaused, startRequests, cancelRequests, acceptProposals };
}
