import type { Project } from '../documents/project';
import { getAmountPerHour, type ExactAmount } from '../money/exactAmount';
import { getFixedPrice, type Pricing } from './pricing';
import type { Totals } from './totals';

export interface ProjectFigures {
  workMs: number;
  revenue: ExactAmount;
  cost: ExactAmount;
  profit: ExactAmount;
  /** Null for a project without hours. */
  effectiveRate: ExactAmount | null;
}

/**
 * Returns the whole-life figures of `project`. `lifetimeTotals` are its totals for everyone over
 * `ALL_TIME`. A fixed price counts in full, also before any time is tracked.
 */
export function getProjectFigures(
  pricing: Pricing,
  project: Project,
  lifetimeTotals: Readonly<Totals>,
): ProjectFigures {
  const { workMs, cost } = lifetimeTotals;
  const revenue =
    project.billing === 'fixed' ? getFixedPrice(pricing, project.id) : lifetimeTotals.revenue;
  return {
    workMs,
    revenue,
    cost,
    profit: revenue - cost,
    effectiveRate: getAmountPerHour(revenue, workMs),
  };
}
