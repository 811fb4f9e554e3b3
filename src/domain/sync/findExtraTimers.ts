import type { TimeEntry } from '../documents/timeEntry';
import { compareByStart } from '../tables/TimedDocumentTable';

/** Returns each timer of `userId` but the latest, with the start of the timer that follows it. */
export function findExtraTimers(
  runningEntries: readonly TimeEntry[],
  userId: string,
): { entry: TimeEntry; nextStart: number }[] {
  const timers = runningEntries.filter((entry) => entry.user_id === userId).sort(compareByStart);
  return timers.flatMap((entry, index) => {
    const nextTimer = timers[index + 1];
    return nextTimer ? [{ entry, nextStart: nextTimer.start }] : [];
  });
}
