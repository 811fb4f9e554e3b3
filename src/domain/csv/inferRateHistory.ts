import { rateFieldsSchema, type RateHistory } from '../documents/rate';
import { formatIsoDate, getDayRange } from '../time/days';
import type { EntryCsvRow } from './csvRows';

/**
 * Returns the history that gives each of one project's `rows` the rate that it states. It is empty
 * when no row states one, or when no valid history fits them.
 */
export function inferRateHistory(rows: readonly EntryCsvRow[]): RateHistory {
  const billableRows = rows
    .filter((row) => row.isBillable !== false && !row.isBreak)
    .sort((first, second) => first.start - second.start);

  const history: RateHistory = [];
  billableRows.forEach(({ start, hourlyRate: amount }, index) => {
    const previousRow = billableRows[index - 1];
    if (amount === (previousRow?.hourlyRate ?? null)) return;
    const effectiveFrom = previousRow ? getChangeTimestamp(previousRow.start, start) : null;
    history.push({ effective_from: effectiveFrom, amount });
  });
  return rateFieldsSchema.shape.hourly_rate.safeParse(history).data ?? [];
}

/** A rate starts at midnight, unless an entry at the previous rate started later that day. */
function getChangeTimestamp(previousStart: number, start: number): number {
  const dayStart = getDayRange(formatIsoDate(start)).start;
  return dayStart > previousStart ? dayStart : start;
}
