import { sumSegments, type TimeTotals } from '../../domain/entries/segments';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';
import { useOwnEntries } from '../../hooks/useOwnEntries';

export const ZERO_TOTAL = formatHoursMinutes(0);

/** Returns the user's totals in `range` as h:mm, with the running timer; null until it is loaded. */
export function useRangeTotals(range: TimeRange) {
  const { entries, isLoaded } = useOwnEntries(range);
  const formatTotal = (kind: keyof TimeTotals, now: number) =>
    isLoaded ? formatHoursMinutes(sumSegments(entries, range, now)[kind]) : null;
  return {
    workTotal: useClockValue(MS_PER_MINUTE, (now) => formatTotal('workMs', now)),
    breakTotal: useClockValue(MS_PER_MINUTE, (now) => formatTotal('breakMs', now)),
  };
}
