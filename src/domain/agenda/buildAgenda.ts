import { MAX_ENTRY_DURATION_MS } from '../documents/limits';
import type { TimeEntry } from '../documents/timeEntry';
import { getOrCreate } from '../maps/getOrCreate';
import type { DocumentTables } from '../tables/documentTables';
import { compareByStart } from '../tables/TimedDocumentTable';
import { addDays, formatIsoDate, getDayRange } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { createEntryFilter } from './createEntryFilter';

export interface AgendaDay {
  isoDate: string;
  range: TimeRange;
  /** Every matching entry that has a segment on this day, newest first. */
  entries: TimeEntry[];
}

interface AgendaRequest {
  userId: string;
  query: string;
  today: string;
  /** Older days are left out once this many entries are listed. */
  minEntryCount: number;
}

/**
 * Reads weeks from the newest, and stops as soon as the days from `cutoff` on are complete.
 * `cutoff` is the start of the day of the last required entry, or -Infinity without one.
 */
function collectEntries(tables: DocumentTables, { userId, query, minEntryCount }: AgendaRequest) {
  const filterEntries = createEntryFilter(tables, userId, query);
  const entries = filterEntries(tables.timeEntries.listRunning());
  let cutoff = -Infinity;

  for (const week of [...tables.timeEntries.listWeeks()].reverse()) {
    for (const entry of filterEntries(week)) {
      if (entry.start + MAX_ENTRY_DURATION_MS <= cutoff) return { entries, cutoff };
      entries.push(entry);
      if (cutoff === -Infinity && entries.length >= minEntryCount)
        cutoff = getDayRange(formatIsoDate(entry.start)).start;
    }
  }
  return { entries, cutoff: -Infinity };
}

function listEntryDates(entry: TimeEntry, today: string): string[] {
  const lastDate = entry.end === null ? today : formatIsoDate(entry.end - 1);
  let date = formatIsoDate(entry.start);
  const dates = [date];
  while (date < lastDate) {
    date = addDays(date, 1);
    dates.push(date);
  }
  return dates;
}

/** Returns the newest days that have matching entries. Each day is complete, so its total is right. */
export function buildAgenda(
  tables: DocumentTables,
  request: AgendaRequest,
): { days: AgendaDay[]; hasOlderDays: boolean } {
  const { entries, cutoff } = collectEntries(tables, request);
  const daysByDate = new Map<string, AgendaDay>();
  for (const entry of entries.sort(compareByStart).reverse()) {
    for (const isoDate of listEntryDates(entry, request.today)) {
      const day = getOrCreate(daysByDate, isoDate, () => ({
        isoDate,
        range: getDayRange(isoDate),
        entries: [],
      }));
      day.entries.push(entry);
    }
  }

  const days = [...daysByDate.values()]
    .filter((day) => day.range.start >= cutoff)
    .sort((first, second) => second.range.start - first.range.start);
  return { days, hasOlderDays: cutoff !== -Infinity };
}
