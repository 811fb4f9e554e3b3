import type { ExactAmount } from '../money/exactAmount';

export interface Totals {
  /** Billable or not, without breaks. */
  workMs: number;
  billableMs: number;
  breakMs: number;
  revenue: ExactAmount;
  cost: ExactAmount;
  /** Whether `revenue` includes a share of the fixed price of a project that is still active. */
  isProvisional: boolean;
}

export function createTotals(): Totals {
  return { workMs: 0, billableMs: 0, breakMs: 0, revenue: 0n, cost: 0n, isProvisional: false };
}

export const EMPTY_TOTALS: Readonly<Totals> = createTotals();

/** Adds `addend` to `target` in place. */
export function addTotals(target: Totals, addend: Readonly<Totals>): void {
  target.workMs += addend.workMs;
  target.billableMs += addend.billableMs;
  target.breakMs += addend.breakMs;
  target.revenue += addend.revenue;
  target.cost += addend.cost;
  target.isProvisional ||= addend.isProvisional;
}

export function sumTotals(addends: readonly Readonly<Totals>[]): Totals {
  const sum = createTotals();
  for (const addend of addends) addTotals(sum, addend);
  return sum;
}
