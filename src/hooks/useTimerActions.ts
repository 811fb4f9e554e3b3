import { useMemo } from 'react';

import { canUseProject } from '../domain/changes/checkPermissions';
import { MAX_ENTRY_DURATION_MS } from '../domain/documents/limits';
import { getEntryId } from '../domain/documents/timeEntry';
import { formatHoursMinutes } from '../domain/time/formatHoursMinutes';
import {
  buildStartChange,
  buildStopChange,
  clampTimerEnd,
  isRepeatedStart,
  pickTimerFields,
  type TimerFields,
} from '../domain/timer/timerChanges';
import { translator } from '../locales/translator';
import { selectRunningEntry } from '../store/selectors';
import { useApplyChanges } from './useApplyChanges';
import { useAppStoreApi } from './useAppStore';
import { usePrompt } from './usePrompt';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Each action resolves to whether it was applied. */
interface TimerActions {
  /** Starts a timer now, after stopping the running one. */
  startTimer(fields?: Partial<TimerFields>): Promise<boolean>;
  /** Starts a timer with the project, task, description and flags of `entry`. */
  continueEntry(entry: TimerFields): Promise<boolean>;
  /** Stops the running timer at `end`, by default now. Past 24 hours it asks for the real end. */
  stopTimer(end?: number): Promise<boolean>;
  /** Stops the running `entry` at `end`, and continues it from now. */
  restartTimer(entry: TimerFields, end: number): Promise<boolean>;
}

function getStopMessage(start: number, end: number): string {
  return clampTimerEnd(start, end) > end
    ? translator.t('timer.savedMinimum')
    : translator.t('timer.saved', { duration: formatHoursMinutes(end - start) });
}

export function useTimerActions(): TimerActions {
  const { createId } = useServices();
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const openPrompt = usePrompt();
  const showToast = useToast();

  return useMemo(() => {
    async function stopRunningEntry(end: number, canContinue: boolean): Promise<boolean> {
      const entry = selectRunningEntry(store.getState());
      if (!entry) return false;
      if (end - entry.start > MAX_ENTRY_DURATION_MS) {
        const reply = await openPrompt('TimerEnd', { start: entry.start });
        // Another device may have replaced the timer while the prompt was open.
        const isSameTimer = selectRunningEntry(store.getState())?.id === entry.id;
        return reply !== undefined && isSameTimer && stopRunningEntry(reply.end, canContinue);
      }

      if (!(await applyChanges([buildStopChange(entry, end)]))) return false;
      const action = {
        label: translator.t('timer.continue'),
        onPress: () => void continueEntry(entry),
      };
      showToast({
        message: getStopMessage(entry.start, end),
        action: canContinue ? action : undefined,
      });
      return true;
    }

    async function startTimer(fields: Partial<TimerFields> = {}): Promise<boolean> {
      const now = Date.now();
      const runningEntry = selectRunningEntry(store.getState());
      if (runningEntry && isRepeatedStart(runningEntry, fields, now)) return true;
      if (runningEntry && !(await stopRunningEntry(now, false))) return false;
      const id = getEntryId(store.getState().user.id, createId());
      return applyChanges([buildStartChange(id, now, fields)]);
    }

    function continueEntry(entry: TimerFields): Promise<boolean> {
      const { member, tables } = store.getState();
      const fields = pickTimerFields(entry);
      const project = tables.projects.get(fields.project_id);
      if (fields.project_id === null || (project && canUseProject(member, project)))
        return startTimer(fields);
      showToast({ message: translator.t('timer.projectUnavailable'), isWarning: true });
      return startTimer({ ...fields, project_id: null, task_id: null });
    }

    return {
      startTimer,
      continueEntry,
      stopTimer: (end = Date.now()) => stopRunningEntry(end, true),
      restartTimer: async (entry, end) =>
        (await stopRunningEntry(end, false)) && continueEntry(entry),
    };
  }, [createId, store, applyChanges, openPrompt, showToast]);
}
