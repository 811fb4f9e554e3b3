import type { TimeEntry } from '../documents/timeEntry';
import type { TimeRange } from '../time/ranges';
import { MS_PER_HOUR } from '../time/units';
import { getClockTimeMs } from './layoutBlocks';

const EMPTY_PAGE_CLOCK_TIME_MS = 8 * MS_PER_HOUR;

/**
 * Returns the clock time to show when the day or week `range` opens: now on today's page and in an
 * empty current week, else the earliest start of `entries`, else the morning.
 */
export function getOpeningPosition(entries: readonly TimeEntry[], range: TimeRange, now: number) {
  const entryClockTimesMs = entries.map(({ start }) =>
    getClockTimeMs(Math.max(start, range.start)),
  );
  const isSingleDay = range.end - range.start <= 25 * MS_PER_HOUR;
  const isNow = now >= range.start && now < range.end && (isSingleDay || entries.length === 0);
  const firstTimeMs =
    entries.length > 0 ? Math.min(...entryClockTimesMs) : EMPTY_PAGE_CLOCK_TIME_MS;
  return { clockTimeMs: isNow ? getClockTimeMs(now) : firstTimeMs, isNow, entryClockTimesMs };
}
