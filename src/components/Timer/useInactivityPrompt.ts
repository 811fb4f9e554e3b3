import { NavigationContainerRefContext } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { MS_PER_SECOND } from '../../domain/time/units';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useClockValue } from '../../hooks/useClock';
import { useHasFeature } from '../../hooks/useFeature';
import { usePrompt } from '../../hooks/usePrompt';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useSyncState } from '../../hooks/useSyncEngine';
import { useTimerActions } from '../../hooks/useTimerActions';
import { selectRunningEntry } from '../../store/selectors';
import { recordInteraction, resetInactivity, selectIdleSchedule } from '../../store/timerActivity';

/** Opens the inactivity prompt when it is due for the timer `entryId`, and applies the answer. */
export function useInactivityPrompt(entryId: string): void {
  const store = useAppStoreApi();
  const container = useRequiredContext(
    NavigationContainerRefContext,
    'NavigationContainerRefContext',
  );
  const openPrompt = usePrompt();
  const { stopTimer, restartTimer } = useTimerActions();
  const promptAt = useAppStore((state) => selectIdleSchedule(state)?.promptAt ?? Infinity);
  const isDue = useClockValue(MS_PER_SECOND, (now) => now >= promptAt);
  const hasSync = useHasFeature('sync');
  // Until sync has connected or failed, another device may already have stopped the timer.
  const isAwaitingSync = useSyncState((state) => hasSync && state.isConnecting);
  const isOpenRef = useRef(false);

  // Closing the workspace also closes the prompt, which must not count as an answer.
  useEffect(
    () => () => {
      isOpenRef.current = false;
    },
    [],
  );

  // A screen reader activates controls without touches, so navigation counts as interaction too.
  useEffect(
    () => container.addListener('state', () => recordInteraction(store)),
    [container, store],
  );

  useEffect(() => {
    async function askAboutIdleTime() {
      isOpenRef.current = true;
      const answer = await openPrompt('Inactivity', { entryId });
      if (!isOpenRef.current) return;
      isOpenRef.current = false;
      const entry = selectRunningEntry(store.getState());
      const schedule = selectIdleSchedule(store.getState());
      if (entry?.id !== entryId || !schedule) return;

      resetInactivity(store, entryId);
      if (answer === 'discard') await stopTimer(schedule.idleStart);
      if (answer === 'discardAndContinue') await restartTimer(entry, schedule.idleStart);
    }

    if (!isDue || isAwaitingSync || isOpenRef.current) return undefined;
    // At launch this effect runs before the navigator accepts actions.
    const timer = setTimeout(askAboutIdleTime);
    return () => clearTimeout(timer);
  }, [isDue, isAwaitingSync, entryId, store, openPrompt, stopTimer, restartTimer]);
}
