import type { TimeEntry } from '../documents/timeEntry';
import { convertToExactAmount, type ExactAmount } from '../money/exactAmount';
import type { Aggregation } from '../revenue/aggregateEntries';
import { findPricedProject, getHourlyValue, getPriceShare, type Pricing } from '../revenue/pricing';
import { EMPTY_TOTALS } from '../revenue/totals';

const DECIMAL_PLACES = 6;
const DECIMAL_SCALE = BigInt(10 ** DECIMAL_PLACES);

function formatScaledAmount(scaledAmount: bigint): string {
  const fraction = String(scaledAmount % DECIMAL_SCALE).padStart(DECIMAL_PLACES, '0');
  return `${scaledAmount / DECIMAL_SCALE}.${fraction.replace(/0{1,4}$/, '')}`;
}

/**
 * Returns a function that formats the amount of each exported row, to be called once for each.
 * A cell is the difference of two running totals, so the column adds up to `report`'s revenue.
 */
export function createAmountFormatter(pricing: Pricing, report: Aggregation) {
  const majorUnit = convertToExactAmount(1, pricing.workspace.currency);
  const scaleAmount = (amount: ExactAmount) => (amount * DECIMAL_SCALE) / majorUnit;
  const exportedMsByProject = new Map<string, number>();
  let runningTotal: ExactAmount = 0n;

  function takePriceShare(projectId: string, durationMs: number): ExactAmount {
    const { revenue, workMs } = report.byProject.get(projectId)?.total ?? EMPTY_TOTALS;
    const exportedMs = exportedMsByProject.get(projectId) ?? 0;
    exportedMsByProject.set(projectId, exportedMs + durationMs);
    return (
      getPriceShare(revenue, exportedMs + durationMs, workMs) -
      getPriceShare(revenue, exportedMs, workMs)
    );
  }

  return function formatAmount(entry: TimeEntry, durationMs: number): string {
    const project = findPricedProject(pricing, entry.project_id);
    const previousTotal = runningTotal;
    runningTotal +=
      project?.billing === 'fixed' && !entry.is_break
        ? takePriceShare(project.id, durationMs)
        : getHourlyValue(pricing, entry, durationMs);
    return formatScaledAmount(scaleAmount(runningTotal) - scaleAmount(previousTotal));
  };
}
