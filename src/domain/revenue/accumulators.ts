import type { RateHistory } from '../documents/rate';
import { convertToMinorUnits } from '../money/exactAmount';
import { findPricedProject, getRateFields, type Pricing } from './pricing';

/**
 * The running sums of one project in one period. Money is in the unit of `ExactAmount`. It is
 * summed as a number while that is exact, since BigInt arithmetic allocates.
 */
export interface PeriodAccumulator {
  workMs: number;
  billableMs: number;
  breakMs: number;
  revenue: number;
  revenueOverflow: bigint;
  cost: number;
  costOverflow: bigint;
}

export interface ProjectAccumulator {
  /** Whether the project passes the query's client and project filters. */
  isIncluded: boolean;
  /** In minor units, as is `clientRates`. */
  projectRates: RateHistory;
  clientRates: RateHistory;
  /** Everyone's work at any time. */
  lifetimeMs: number;
  /** The work that passes the filters and precedes the first period. */
  earlierMs: number;
  /** By period index; undefined for a period without time. */
  periods: (PeriodAccumulator | undefined)[];
}

/** Returns the rate history of `subjectId` with its amounts in minor units. */
export function getMinorUnitHistory(pricing: Pricing, subjectId: string | null): RateHistory {
  return getRateFields(pricing, subjectId).hourly_rate.map(({ effective_from, amount }) => ({
    effective_from,
    amount: amount === null ? null : convertToMinorUnits(amount, pricing.workspace.currency),
  }));
}

export function createProjectAccumulator(
  pricing: Pricing,
  projectId: string | null,
  filter: { clientId?: string | null; projectId?: string | null },
): ProjectAccumulator {
  const clientId = findPricedProject(pricing, projectId)?.client_id ?? null;
  return {
    isIncluded:
      (filter.projectId === undefined || filter.projectId === projectId) &&
      (filter.clientId === undefined || filter.clientId === clientId),
    projectRates: getMinorUnitHistory(pricing, projectId),
    clientRates: getMinorUnitHistory(pricing, clientId),
    lifetimeMs: 0,
    earlierMs: 0,
    periods: [],
  };
}

export function createPeriodAccumulator(): PeriodAccumulator {
  return {
    workMs: 0,
    billableMs: 0,
    breakMs: 0,
    revenue: 0,
    revenueOverflow: 0n,
    cost: 0,
    costOverflow: 0n,
  };
}

const { MAX_SAFE_INTEGER } = Number;

/** Both rates are in minor units. `hourlyRate` is null for non-billable work. */
export function accumulateWork(
  sums: PeriodAccumulator,
  durationMs: number,
  hourlyRate: number | null,
  hourlyCost: number,
): void {
  sums.workMs += durationMs;
  const cost = sums.cost + hourlyCost * durationMs;
  if (cost <= MAX_SAFE_INTEGER) sums.cost = cost;
  else sums.costOverflow += BigInt(hourlyCost) * BigInt(durationMs);
  if (hourlyRate === null) return;

  sums.billableMs += durationMs;
  const revenue = sums.revenue + hourlyRate * durationMs;
  if (revenue <= MAX_SAFE_INTEGER) sums.revenue = revenue;
  else sums.revenueOverflow += BigInt(hourlyRate) * BigInt(durationMs);
}
