import { useTranslation } from 'react-i18next';

import { listRefusedRecords } from '../../domain/sync/pendingRecords';
import { findUploadRestriction } from '../../domain/sync/refusals';
import { countAwaitedUploads } from '../../domain/teams/workspaceDirectory';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useChoice';
import { useSyncEngine } from '../../hooks/useSyncEngine';
import { useTimerActions } from '../../hooks/useTimerActions';
import { raceWithTimeout } from '../../services/timeout';
import type { AppStore } from '../../store/appState';
import { selectRunningEntry } from '../../store/selectors';

const UPLOAD_TIMEOUT_MS = 8000;

type CloseReason = 'switch' | 'leave';

/** Resolves when `store` has nothing left to upload, or after `UPLOAD_TIMEOUT_MS`. */
async function waitForUploads(store: AppStore): Promise<void> {
  if (countAwaitedUploads(store.getState()) === 0) return;
  let unsubscribe = () => {};
  const completion = new Promise<void>((resolve) => {
    unsubscribe = store.subscribe((state) => {
      if (countAwaitedUploads(state) === 0) resolve();
    });
  });
  await raceWithTimeout(completion, undefined, UPLOAD_TIMEOUT_MS);
  unsubscribe();
}

/**
 * Returns the steps that precede closing the open workspace, which then no longer syncs: stop the
 * timer, and upload pending documents or warn about them. It resolves to whether to go on.
 */
export function usePrepareToClose(): (reason: CloseReason) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const { syncStore } = useSyncEngine();
  const confirm = useConfirm();
  const { stopTimer } = useTimerActions();
  const isTimerRunning = () => selectRunningEntry(store.getState()) !== undefined;

  async function confirmTimerStop(reason: CloseReason): Promise<boolean> {
    if (!isTimerRunning()) return true;
    const isConfirmed = await confirm({
      title: t('closeWorkspace.timerTitle'),
      message: t('closeWorkspace.timerMessage', { name: store.getState().workspace.name }),
      confirmLabel: t(`closeWorkspace.${reason}.stopTimer`),
      cancelLabel: t('closeWorkspace.stay'),
    });
    // Another device may have stopped the timer while the prompt was open.
    return isConfirmed && (!isTimerRunning() || stopTimer());
  }

  async function finishUploads(reason: CloseReason): Promise<boolean> {
    if (!syncStore.getState().isOffline && findUploadRestriction(store.getState()) === null)
      await waitForUploads(store);

    const state = store.getState();
    // After a switch the user can return and fix a refused document; after leaving they cannot.
    const refusedCount = reason === 'leave' ? listRefusedRecords(state.tables).length : 0;
    const count = countAwaitedUploads(state) + refusedCount;
    if (count === 0) return true;
    const { name } = state.workspace;
    return confirm({
      title: t('closeWorkspace.pendingTitle', { count }),
      message: t(`closeWorkspace.${reason}.pendingMessage`, { name }),
      confirmLabel: t(`closeWorkspace.${reason}.proceed`),
      cancelLabel: t('closeWorkspace.stay'),
      isDestructive: reason === 'leave',
    });
  }

  return async function prepareToClose(reason): Promise<boolean> {
    if (!(await confirmTimerStop(reason)) || !(await finishUploads(reason))) return false;
    // The Continue action of the stop's toast can start another timer meanwhile.
    return !isTimerRunning() || prepareToClose(reason);
  };
}
