import { useEffect } from 'react';

import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { selectRunningEntry } from '../../store/selectors';
import { watchTimerStarts } from '../../store/timerActivity';
import { useInactivityPrompt } from './useInactivityPrompt';
import { useReminderSchedule } from './useReminderSchedule';

/** Detects inactivity and keeps the timer's notifications scheduled. */
export function TimerMonitor() {
  const store = useAppStoreApi();
  const entryId = useAppStore((state) => selectRunningEntry(state)?.id);
  useEffect(() => watchTimerStarts(store), [store]);
  useReminderSchedule();
  return entryId ? <InactivityMonitor key={entryId} entryId={entryId} /> : null;
}

/** Mounted only while a timer runs, because it checks the clock every second. */
function InactivityMonitor({ entryId }: { entryId: string }) {
  useInactivityPrompt(entryId);
  return null;
}
