import type { TimeEntry } from '../documents/timeEntry';
import { compareByStart, type TimedDocumentTable } from '../tables/TimedDocumentTable';

/** Suggestions and recent projects come from this many entries, so their cost is bounded. */
const RECENT_ENTRY_COUNT = 2000;

const sortedWeeks = new WeakMap<readonly TimeEntry[], readonly TimeEntry[]>();

/** Sorts one array of `listWeeks()`. The result keeps its identity until that week changes. */
export function sortWeekNewestFirst(week: readonly TimeEntry[]): readonly TimeEntry[] {
  const entries = sortedWeeks.get(week) ?? [...week].sort(compareByStart).reverse();
  sortedWeeks.set(week, entries);
  return entries;
}

/** Returns the latest finished entries of `userId`, newest first. */
export function listRecentEntries(
  table: TimedDocumentTable<TimeEntry>,
  userId: string,
): TimeEntry[] {
  const entries: TimeEntry[] = [];
  for (const week of [...table.listWeeks()].reverse()) {
    for (const entry of sortWeekNewestFirst(week)) {
      if (entry.user_id === userId) entries.push(entry);
      if (entries.length === RECENT_ENTRY_COUNT) return entries;
    }
  }
  return entries;
}
