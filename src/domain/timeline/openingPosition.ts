import type { TimeEntry } from '../documents/timeEntry';
import { clampNumber } from '../drag/snapping';
import { getEntryRange } from '../entries/segments';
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

/** Returns the clock time inside `entries` that is closest to `now`, or null without entries. */
export function findNearestTrackedClockTimeMs(
  entries: readonly TimeEntry[],
  now: number,
): number | null {
  const [nearestTime] = entries
    .map((entry) => getEntryRange(entry, now))
    .map(({ start, end }) => clampNumber(now, start, end))
    .sort((first, second) => Math.abs(first - now) - Math.abs(second - now));
  return nearestTime === undefined ? null : getClockTimeMs(nearestTime);
}
