import type { RateHistory } from '../documents/rate';
import type { TimeEntry } from '../documents/timeEntry';
import type { TimeRange } from '../time/ranges';
import {
  accumulateWork,
  createPeriodAccumulator,
  createProjectAccumulator,
  getMinorUnitHistory,
  type ProjectAccumulator,
} from './accumulators';
import { getRateAt } from './getRateAt';
import { findPricedProject, getFixedPrice, getPriceShare, type Pricing } from './pricing';
import { EMPTY_TOTALS, addTotals, createTotals, sumTotals, type Totals } from './totals';

export const ALL_TIME: TimeRange = { start: -Infinity, end: Infinity };

export type AggregatedEntry = Pick<
  TimeEntry,
  'start' | 'end' | 'project_id' | 'user_id' | 'billable' | 'is_break' | 'deleted_at'
>;

/** An omitted filter matches everything; null matches "No client" or "No project". */
export interface AggregationQuery {
  /** Ascending, and without overlaps. */
  periods: readonly TimeRange[];
  clientId?: string | null;
  projectId?: string | null;
  userId?: string;
  /** Everyone's work on each project at any time. Required when `entries` is only part of it. */
  lifetimeMsByProject?: ReadonlyMap<string | null, number>;
}

export interface PeriodTotals {
  total: Readonly<Totals>;
  /** One item for each period of the query. */
  byPeriod: Readonly<Totals>[];
}

export interface Aggregation extends PeriodTotals {
  /** The projects with work or breaks in the periods. The key null is "No project". */
  byProject: Map<string | null, PeriodTotals>;
}

/** Returns the index of the first period that ends after `timestamp`, or `periods.length`. */
function findPeriodIndex(periods: readonly TimeRange[], timestamp: number): number {
  let low = 0;
  let high = periods.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((periods[middle]?.end ?? Infinity) > timestamp) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The one pass over `entries`. It allocates for each project, user and period, not for each entry. */
function accumulateEntries(
  entries: readonly AggregatedEntry[],
  pricing: Pricing,
  query: AggregationQuery,
): Map<string | null, ProjectAccumulator> {
  const { periods, userId } = query;
  const firstStart = periods[0]?.start ?? Infinity;
  const projects = new Map<string | null, ProjectAccumulator>();
  const costsByUser = new Map<string, RateHistory>();
  let startIndex = 0;

  entries.forEach((entry) => {
    const { start, end, is_break: isBreak } = entry;
    if (end === null || entry.deleted_at !== null) return;

    let project = projects.get(entry.project_id);
    if (!project) {
      project = createProjectAccumulator(pricing, entry.project_id, query);
      projects.set(entry.project_id, project);
    }
    if (!isBreak) project.lifetimeMs += end - start;
    if (!project.isIncluded || (userId !== undefined && userId !== entry.user_id)) return;
    if (start < firstStart && !isBreak) project.earlierMs += Math.min(end, firstStart) - start;
    if (end <= firstStart) return;

    let costs = costsByUser.get(entry.user_id);
    if (!costs) {
      costs = getMinorUnitHistory(pricing, entry.user_id);
      costsByUser.set(entry.user_id, costs);
    }
    const hourlyCost = getRateAt(costs, start) ?? 0;
    const hourlyRate = entry.billable
      ? (getRateAt(project.projectRates, start) ?? getRateAt(project.clientRates, start) ?? 0)
      : null;

    // Entries come roughly in time order, so most start in the same period as the previous one.
    let period = periods[startIndex];
    if (!period || start < period.start || start >= period.end) {
      startIndex = findPeriodIndex(periods, start);
      period = periods[startIndex];
    }
    for (let index = startIndex; period && period.start < end; index += 1) {
      const durationMs =
        (end < period.end ? end : period.end) - (start > period.start ? start : period.start);
      const sums = (project.periods[index] ??= createPeriodAccumulator());
      if (isBreak) sums.breakMs += durationMs;
      else accumulateWork(sums, durationMs, hourlyRate, hourlyCost);
      period = periods[index + 1];
    }
  });
  return projects;
}

function listPeriodTotals(
  projectId: string | null,
  accumulator: ProjectAccumulator,
  pricing: Pricing,
  query: AggregationQuery,
): Readonly<Totals>[] {
  const project = findPricedProject(pricing, projectId);
  const price = project?.billing === 'fixed' ? getFixedPrice(pricing, project.id) : null;
  const lifetimeMs = query.lifetimeMsByProject?.get(projectId) ?? accumulator.lifetimeMs;
  let cumulativeMs = accumulator.earlierMs;

  return query.periods.map((_, index) => {
    const sums = accumulator.periods[index];
    if (!sums) return EMPTY_TOTALS;
    const { workMs, billableMs, breakMs } = sums;
    cumulativeMs += workMs;
    // A difference of cumulative shares, so that the periods add up to exactly the price.
    const revenue =
      price === null
        ? BigInt(sums.revenue) + sums.revenueOverflow
        : getPriceShare(price, cumulativeMs, lifetimeMs) -
          getPriceShare(price, cumulativeMs - workMs, lifetimeMs);
    const cost = BigInt(sums.cost) + sums.costOverflow;
    const isProvisional = price !== null && revenue > 0n && project?.status === 'active';
    return { workMs, billableMs, breakMs, revenue, cost, isProvisional };
  });
}

/**
 * Sums hours, revenue and cost by project and by period. Running timers and tombstones are left
 * out. An entry that crosses a boundary counts on each side, at the rate in force at its start.
 * A fixed price is shared in proportion to all the work on its project, so `entries` must hold all
 * of that work unless `query.lifetimeMsByProject` is given.
 */
export function aggregateEntries(
  entries: readonly AggregatedEntry[],
  pricing: Pricing,
  query: AggregationQuery,
): Aggregation {
  const byProject = new Map<string | null, PeriodTotals>();
  const byPeriod = query.periods.map(createTotals);

  accumulateEntries(entries, pricing, query).forEach((accumulator, projectId) => {
    if (accumulator.periods.length === 0) return;
    const projectPeriods = listPeriodTotals(projectId, accumulator, pricing, query);
    const total = createTotals();
    byPeriod.forEach((periodTotal, index) => {
      const totals = projectPeriods[index];
      if (!totals || totals === EMPTY_TOTALS) return;
      addTotals(total, totals);
      addTotals(periodTotal, totals);
    });
    byProject.set(projectId, { total, byPeriod: projectPeriods });
  });
  return { total: sumTotals(byPeriod), byPeriod, byProject };
}
