import type { FinishedEntry } from '../documents/timeEntry';
import { getOrCreate } from '../maps/getOrCreate';
import { formatIsoDate, getDayRange } from '../time/days';
import type { TimeRange } from '../time/ranges';

export interface EntryGroup {
  isoDate: string;
  userId: string;
  entries: FinishedEntry[];
}

/**
 * Groups `entries`, which are sorted by start, by day and user. An entry is listed once, on the
 * first day of `range` that it touches.
 */
export function groupEntriesByDay(
  entries: readonly FinishedEntry[],
  range: TimeRange,
): EntryGroup[] {
  const groups = new Map<string, EntryGroup>();
  let isoDate = '';
  let dayEnd = -Infinity;
  for (const entry of entries) {
    if (entry.start >= dayEnd) {
      isoDate = formatIsoDate(Math.max(entry.start, range.start));
      dayEnd = getDayRange(isoDate).end;
    }
    const key = `${isoDate}/${entry.user_id}`;
    const group = getOrCreate(groups, key, () => ({ isoDate, userId: entry.user_id, entries: [] }));
    group.entries.push(entry);
  }
  return [...groups.values()];
}
