import { MS_PER_MINUTE } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';

/** Returns now, rounded to whole minutes since `start` as totals are, and follows the clock. */
export function useRunningEnd(start: number): number {
  return useClockValue(
    MS_PER_MINUTE,
    (now) => start + Math.round((now - start) / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}
