import type { DateRange } from '../reports/dateRanges';
import { formatIsoDate } from '../time/days';
import type { EntryCsvRow } from './csvRows';

/** Returns the work in `rows`, without breaks, and the dates that they span, if there are any. */
export function summarizeRows(rows: readonly EntryCsvRow[]): {
  workMs: number;
  dateRange?: DateRange;
} {
  if (rows.length === 0) return { workMs: 0 };
  let workMs = 0;
  let start = Infinity;
  let end = -Infinity;
  for (const row of rows) {
    if (!row.isBreak) workMs += row.end - row.start;
    start = Math.min(start, row.start);
    end = Math.max(end, row.end);
  }
  return { workMs, dateRange: { from: formatIsoDate(start), to: formatIsoDate(end - 1) } };
}
