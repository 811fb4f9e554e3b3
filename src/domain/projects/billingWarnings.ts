import type { DocumentEdit } from '../changes/change';
import { getUnbilledStart } from '../clients/unbilledTime';
import type { Project } from '../documents/project';
import { isFinishedEntry, type FinishedEntry, type TimeEntry } from '../documents/timeEntry';
import { sumSegments } from '../entries/segments';
import { getOrCreate } from '../maps/getOrCreate';
import { ALL_TIME } from '../revenue/aggregateEntries';
import { BUDGET_LEVELS, getBudgetUse, type BudgetUse } from '../revenue/budget';
import type { DocumentTables } from '../tables/documentTables';
import { formatIsoDate, getMonthRange } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { getLifetimeMs } from './projectEntries';

const BILLING_FIELDS = [
  'start',
  'end',
  'project_id',
  'billable',
  'is_break',
  'deleted_at',
] as const;

/** The work entries of one project as they were before some edits, and as they are after. */
interface EditedWork {
  project: Project;
  before: FinishedEntry[];
  after: FinishedEntry[];
}

interface BudgetCrossing {
  project: Project;
  budget: BudgetUse;
}

interface BilledPeriod {
  clientName: string;
  billedThrough: string;
}

export interface BillingWarningSet {
  budgetCrossings: BudgetCrossing[];
  /** One for each client whose time changed on or before its `billed_through` date. */
  billedPeriods: BilledPeriod[];
}

function isFinishedWork(entry: TimeEntry | undefined): entry is FinishedEntry {
  return entry?.deleted_at === null && !entry.is_break && isFinishedEntry(entry);
}

function groupEditedWork(edits: readonly DocumentEdit[], tables: DocumentTables): EditedWork[] {
  const groups = new Map<string, EditedWork>();
  for (const edit of edits) {
    if (edit.collection !== 'timeEntries') continue;
    if (BILLING_FIELDS.every((field) => edit.before?.[field] === edit.after[field])) continue;
    for (const version of ['before', 'after'] as const) {
      const entry = edit[version];
      const project = tables.projects.get(entry?.project_id ?? null);
      if (!project || !isFinishedWork(entry)) continue;
      const group = getOrCreate(groups, project.id, () => ({ project, before: [], after: [] }));
      group[version].push(entry);
    }
  }
  return [...groups.values()];
}

function sumWorkMs(entries: readonly FinishedEntry[], range: TimeRange): number {
  return sumSegments(entries, range, range.end).workMs;
}

function findCrossingInMonth(
  { project, before, after }: EditedWork,
  month: TimeRange,
  tables: DocumentTables,
): BudgetCrossing | undefined {
  const monthEntries = tables.timeEntries
    .listInRange(month)
    .filter((entry) => entry.project_id === project.id)
    .filter(isFinishedEntry);
  const monthMs = sumWorkMs(monthEntries, month);
  const lifetimeMs = getLifetimeMs(tables, project.id);
  const getAddedMs = (range: TimeRange) => sumWorkMs(after, range) - sumWorkMs(before, range);

  const budget = getBudgetUse(project, { lifetimeMs, monthMs });
  const earlierBudget = getBudgetUse(project, {
    lifetimeMs: lifetimeMs - getAddedMs(ALL_TIME),
    monthMs: monthMs - getAddedMs(month),
  });
  if (!budget || !earlierBudget) return undefined;
  const hasLevelIncreased =
    BUDGET_LEVELS.indexOf(budget.level) > BUDGET_LEVELS.indexOf(earlierBudget.level);
  return hasLevelIncreased ? { project, budget } : undefined;
}

/** A monthly budget is checked where the latest edited entry lies, so an import checks one month. */
function findBudgetCrossing(work: EditedWork, tables: DocumentTables): BudgetCrossing | undefined {
  if (work.project.budget_hours === null || work.after.length === 0) return undefined;
  const latest = work.after.reduce((first, second) => (second.end > first.end ? second : first));
  const month = getMonthRange(formatIsoDate(latest.start));
  const crossing = findCrossingInMonth(work, month, tables);
  if (crossing || latest.end <= month.end) return crossing;
  return findCrossingInMonth(work, getMonthRange(formatIsoDate(month.end)), tables);
}

function listBilledPeriods(groups: readonly EditedWork[], tables: DocumentTables): BilledPeriod[] {
  const periodsByClient = new Map<string, BilledPeriod>();
  for (const { project, before, after } of groups) {
    const client = tables.clients.get(project.client_id);
    if (!client?.billed_through) continue;
    const billedThrough = client.billed_through;
    const unbilledStart = getUnbilledStart(billedThrough);
    if ([...before, ...after].some((entry) => entry.start < unbilledStart))
      periodsByClient.set(client.id, { clientName: client.name, billedThrough });
  }
  return [...periodsByClient.values()];
}

/** Returns what to warn about after `edits`. `tables` holds all history, with the edits applied. */
export function findBillingWarnings(
  edits: readonly DocumentEdit[],
  tables: DocumentTables,
): BillingWarningSet {
  const groups = groupEditedWork(edits, tables);
  return {
    budgetCrossings: groups.flatMap((work) => findBudgetCrossing(work, tables) ?? []),
    billedPeriods: listBilledPeriods(groups, tables),
  };
}
