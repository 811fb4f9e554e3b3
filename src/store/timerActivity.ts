import { excludeTombstone } from '../domain/documents/collections';
import { MS_PER_SECOND } from '../domain/time/units';
import { getIdleSchedule, type IdleSchedule, type TimerActivity } from '../domain/timer/inactivity';
import type { AppState, AppStore } from './appState';
import { selectPreference, type Preference } from './preferences';
import { selectRunningEntry } from './selectors';

/** Interactions closer together than this share one storage write. */
const INTERACTION_RESOLUTION_MS = 5 * MS_PER_SECOND;

const TIMER_ACTIVITY_PREFERENCE: Preference<TimerActivity | null> = {
  key: 'timerActivity',
  defaultValue: null,
};

/** Overrides the workspace's threshold, in minutes, for anyone but its owner. */
export const IDLE_THRESHOLD_PREFERENCE: Preference<number | null> = {
  key: 'idleThresholdMinutes',
  defaultValue: null,
};

export function selectIdleThresholdMinutes(state: AppState): number {
  const override =
    state.member.role === 'owner' ? null : selectPreference(state, IDLE_THRESHOLD_PREFERENCE);
  return override ?? state.workspace.idle_threshold_min;
}

export function selectIdleSchedule(state: AppState): IdleSchedule | null {
  return getIdleSchedule(
    selectRunningEntry(state),
    selectPreference(state, TIMER_ACTIVITY_PREFERENCE),
    selectIdleThresholdMinutes(state),
  );
}

/** Measures the inactivity of the timer `entryId` from now. */
export function resetInactivity(store: AppStore, entryId: string): void {
  const activity = { entryId, lastInteractionAt: Date.now() };
  void store.getState().setPreference(TIMER_ACTIVITY_PREFERENCE, activity);
}

/**
 * Records that the user is active. Once the prompt is due only its answer resets inactivity, so
 * an unanswered prompt returns after a restart with the same idle start.
 */
export function recordInteraction(store: AppStore): void {
  const state = store.getState();
  const activity = selectPreference(state, TIMER_ACTIVITY_PREFERENCE);
  if (!activity || activity.entryId !== selectRunningEntry(state)?.id) return;

  const now = Date.now();
  const isPromptDue = now >= (selectIdleSchedule(state)?.promptAt ?? Infinity);
  const isRecorded = Math.abs(now - activity.lastInteractionAt) < INTERACTION_RESOLUTION_MS;
  if (!isPromptDue && !isRecorded) resetInactivity(store, activity.entryId);
}

/** Starts measuring inactivity whenever a local edit starts a timer. Returns the unsubscriber. */
export function watchTimerStarts(store: AppStore): () => void {
  return store.subscribe((state, previousState) => {
    if (state.lastEdits === previousState.lastEdits) return;
    const startEdit = state.lastEdits.find(
      ({ collection, before, after }) =>
        collection === 'timeEntries' && !excludeTombstone(before) && after.end === null,
    );
    if (startEdit) resetInactivity(store, startEdit.after.id);
  });
}
