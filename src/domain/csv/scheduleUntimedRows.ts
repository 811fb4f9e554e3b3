import { getOrCreate } from '../maps/getOrCreate';
import { formatIsoDate, getDayRange } from '../time/days';
import type { EntryCsvRow } from './csvRows';
import { visitInBatches, type IncrementalTask } from './incrementalTask';

const WORKDAY_START_HOUR = 9;

interface PersonDay {
  dayStart: number;
  rows: EntryCsvRow[];
}

function scheduleDay({ dayStart, rows }: PersonDay): void {
  const totalMs = rows.reduce((sum, row) => sum + row.end - row.start, 0);
  const workdayStart = new Date(dayStart).setHours(WORKDAY_START_HOUR);
  const dayEnd = getDayRange(formatIsoDate(dayStart)).end;
  let nextStart = Math.max(dayStart, Math.min(workdayStart, dayEnd - totalMs));
  for (const row of rows) {
    const durationMs = row.end - row.start;
    // More than a day of work overlaps, so that it stays on its date.
    if (nextStart + durationMs > dayEnd) nextStart = dayStart;
    row.start = nextStart;
    row.end = nextStart + durationMs;
    nextStart = row.end;
  }
}

/**
 * Moves each person's rows that have no clock times end to end from 09:00, or from earlier when
 * they would pass midnight. Mutates `rows`.
 */
export function* scheduleUntimedRows(rows: readonly EntryCsvRow[]): IncrementalTask<void> {
  const days = new Map<string, PersonDay>();
  for (const row of rows) {
    if (row.hasClockTimes) continue;
    const key = `${row.start} ${row.person}`;
    const day = getOrCreate(days, key, () => ({ dayStart: row.start, rows: [] }));
    day.rows.push(row);
  }
  yield* visitInBatches([...days.values()], scheduleDay);
}
