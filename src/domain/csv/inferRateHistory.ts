import { rateFieldsSchema, type RateHistory } from '../documents/rate';
import { getOrCreate } from '../maps/getOrCreate';
import { formatAmountText, parseAmount } from '../money/amountText';
import { formatIsoDate, getDayRange } from '../time/days';
import type { EntryCsvRow } from './csvRows';

/**
 * Returns the amount in `text`, null for an empty cell, and undefined for an unreadable one. A
 * spreadsheet may have reformatted the cell in any locale, so `1,250` is ambiguous and unreadable.
 */
function parseRateCell(text: string, currency: string): number | null | undefined {
  const amounts = new Set<number | null>();
  for (const decimalSeparator of ['.', ','] as const) {
    const format = { currency, decimalSeparator };
    const parsed = parseAmount(text, format);
    if (parsed.status !== 'ok') continue;
    const isExportNotation = formatAmountText(parsed.amount, format) === text;
    if (isExportNotation) return parsed.amount;
    amounts.add(parsed.amount);
  }
  return amounts.size === 1 ? [...amounts][0] : undefined;
}

/**
 * Returns the history that gives each of one project's `rows` the rate that it states. It is empty
 * when no row states one, when a rate is unreadable, or when no valid history fits them.
 */
export function inferRateHistory(rows: readonly EntryCsvRow[], currency: string): RateHistory {
  const billableRows = rows
    .filter((row) => row.isBillable !== false && !row.isBreak)
    .sort((first, second) => first.start - second.start);

  const amountsByText = new Map<string, ReturnType<typeof parseRateCell>>();
  const history: RateHistory = [];
  let previousRow: EntryCsvRow | undefined;
  for (const row of billableRows) {
    const text = row.hourlyRateText;
    const amount = getOrCreate(amountsByText, text, () => parseRateCell(text, currency));
    if (amount === undefined) return [];
    if (amount !== (history.at(-1)?.amount ?? null)) {
      const effectiveFrom = previousRow ? getChangeTimestamp(previousRow.start, row.start) : null;
      history.push({ effective_from: effectiveFrom, amount });
    }
    previousRow = row;
  }
  return rateFieldsSchema.shape.hourly_rate.safeParse(history).data ?? [];
}

/** A rate starts at midnight, unless an entry at the previous rate started later that day. */
function getChangeTimestamp(previousStart: number, start: number): number {
  const dayStart = getDayRange(formatIsoDate(start)).start;
  return dayStart > previousStart ? dayStart : start;
}
