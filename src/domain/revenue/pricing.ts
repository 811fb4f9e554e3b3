import type { Client } from '../documents/client';
import type { Project } from '../documents/project';
import { getRateId, isDeletedWithSubject, type Rate, type RateFields } from '../documents/rate';
import type { TimeEntry } from '../documents/timeEntry';
import type { Workspace } from '../documents/workspace';
import { convertToExactAmount, convertToMinorUnits, type ExactAmount } from '../money/exactAmount';
import { getRateAt } from './getRateAt';

/**
 * The documents that decide what time is worth, by id. The maps include tombstones, because a
 * device can delete a project before it receives an entry on it, and that entry keeps its value.
 */
export interface Pricing {
  workspace: Pick<Workspace, 'id' | 'currency'>;
  clients: ReadonlyMap<string, Client>;
  projects: ReadonlyMap<string, Project>;
  rates: ReadonlyMap<string, Rate>;
}

export interface ResolvedRate {
  /** For one hour, in major units. */
  amount: number;
  source: 'project' | 'client' | 'none';
}

const EMPTY_RATE_FIELDS: RateFields = { hourly_rate: [], fixed_price: null };

/** Returns the rate history and fixed price of `subjectId`, a client, project or user id. */
export function getRateFields(pricing: Pricing, subjectId: string | null): RateFields {
  if (subjectId === null) return EMPTY_RATE_FIELDS;
  const rate = pricing.rates.get(getRateId(pricing.workspace.id, subjectId));
  if (!rate) return EMPTY_RATE_FIELDS;
  if (rate.deleted_at === null) return rate;
  const subject = pricing.projects.get(subjectId) ?? pricing.clients.get(subjectId);
  return isDeletedWithSubject(rate, subject) ? rate : EMPTY_RATE_FIELDS;
}

export function findPricedProject(pricing: Pricing, projectId: string | null): Project | undefined {
  return projectId === null ? undefined : pricing.projects.get(projectId);
}

/** Returns the hourly rate of `projectId` at `timestamp`: its own, else its client's, else 0. */
export function resolveRate(
  pricing: Pricing,
  projectId: string | null,
  timestamp: number,
): ResolvedRate {
  const projectAmount = getRateAt(getRateFields(pricing, projectId).hourly_rate, timestamp);
  if (projectAmount !== null) return { amount: projectAmount, source: 'project' };

  const clientId = findPricedProject(pricing, projectId)?.client_id ?? null;
  const clientAmount = getRateAt(getRateFields(pricing, clientId).hourly_rate, timestamp);
  if (clientAmount !== null) return { amount: clientAmount, source: 'client' };
  return { amount: 0, source: 'none' };
}

/** Returns whether `project` is billed by the hour and has no own or inherited rate at any time. */
export function isRateMissing(pricing: Pricing, project: Project): boolean {
  const isBilledHourly = project.billable && project.billing === 'hourly';
  const hasAnyRate = (subjectId: string | null) =>
    getRateFields(pricing, subjectId).hourly_rate.some(({ amount }) => amount !== null);
  return isBilledHourly && !hasAnyRate(project.id) && !hasAnyRate(project.client_id);
}

export function getFixedPrice(pricing: Pricing, projectId: string): ExactAmount {
  const price = getRateFields(pricing, projectId).fixed_price ?? 0;
  return convertToExactAmount(price, pricing.workspace.currency);
}

/** Returns the part of `price` that `durationMs` earns, out of a project's `lifetimeMs` of work. */
export function getPriceShare(
  price: ExactAmount,
  durationMs: number,
  lifetimeMs: number,
): ExactAmount {
  return lifetimeMs === 0 ? 0n : (price * BigInt(durationMs)) / BigInt(lifetimeMs);
}

/**
 * Returns the hourly value of `durationMs` of `entry`, at the rate in force at its start. Breaks,
 * non-billable entries and entries of a fixed-price project have none.
 */
export function getHourlyValue(
  pricing: Pricing,
  entry: Pick<TimeEntry, 'project_id' | 'start' | 'billable' | 'is_break'>,
  durationMs: number,
): ExactAmount {
  const isFixedPrice = findPricedProject(pricing, entry.project_id)?.billing === 'fixed';
  if (entry.is_break || !entry.billable || isFixedPrice) return 0n;
  const { amount } = resolveRate(pricing, entry.project_id, entry.start);
  return BigInt(convertToMinorUnits(amount, pricing.workspace.currency)) * BigInt(durationMs);
}
