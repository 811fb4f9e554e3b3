import type { ProjectFields } from '../documents/project';
import { MS_PER_HOUR } from '../time/units';

const WARNING_PERCENT = 80;

/** In ascending order: below 80%, from 80%, and from 100%. */
export const BUDGET_LEVELS = ['normal', 'warning', 'exhausted'] as const;
export type BudgetLevel = (typeof BUDGET_LEVELS)[number];

export interface BudgetUse {
  period: ProjectFields['budget_period'];
  budgetMs: number;
  usedMs: number;
  /** Negative once the budget is overrun. */
  remainingMs: number;
  /** Rounded down, so that it reads 80 or 100 only at that level. It can exceed 100. */
  percent: number;
  level: BudgetLevel;
}

function getBudgetLevel(percent: number): BudgetLevel {
  if (percent >= 100) return 'exhausted';
  return percent >= WARNING_PERCENT ? 'warning' : 'normal';
}

/**
 * Returns how much of its budget `project` has used, or null when it has none. `work` is everyone's
 * work on it, billable or not: at any time, and in the calendar month of interest.
 */
export function getBudgetUse(
  project: Pick<ProjectFields, 'budget_hours' | 'budget_period'>,
  work: { lifetimeMs: number; monthMs: number },
): BudgetUse | null {
  if (project.budget_hours === null) return null;
  const budgetMs = Math.max(1, Math.round(project.budget_hours * MS_PER_HOUR));
  const usedMs = project.budget_period === 'monthly' ? work.monthMs : work.lifetimeMs;
  const percent = Math.floor((usedMs * 100) / budgetMs);
  return {
    period: project.budget_period,
    budgetMs,
    usedMs,
    remainingMs: budgetMs - usedMs,
    percent,
    level: getBudgetLevel(percent),
  };
}
