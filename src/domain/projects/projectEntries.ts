import { isFinishedEntry, type FinishedEntry, type TimeEntry } from '../documents/timeEntry';
import type { DocumentTables } from '../tables/documentTables';

type WorkByProject = ReadonlyMap<string | null, number>;

// A week's array keeps its identity until that week changes, so an edit recomputes one week.
const workByWeek = new WeakMap<readonly TimeEntry[], WorkByProject>();

/** Returns the duration of `entry` as work: 0 for a break or a running timer. */
export function getWorkMs(entry: TimeEntry): number {
  return entry.is_break || entry.end === null ? 0 : entry.end - entry.start;
}

function getWeekWork(weekEntries: readonly TimeEntry[]): WorkByProject {
  const cachedWork = workByWeek.get(weekEntries);
  if (cachedWork) return cachedWork;

  const work = new Map<string | null, number>();
  for (const entry of weekEntries) {
    work.set(entry.project_id, (work.get(entry.project_id) ?? 0) + getWorkMs(entry));
  }
  workByWeek.set(weekEntries, work);
  return work;
}

/** Returns everyone's finished work at any time, in milliseconds by project id. */
export function getLifetimeMsByProject(tables: DocumentTables): WorkByProject {
  const work = new Map<string | null, number>();
  for (const weekEntries of tables.timeEntries.listWeeks()) {
    getWeekWork(weekEntries).forEach((workMs, projectId) => {
      work.set(projectId, (work.get(projectId) ?? 0) + workMs);
    });
  }
  return work;
}

export function getLifetimeMs(tables: DocumentTables, projectId: string): number {
  return tables.timeEntries
    .listWeeks()
    .reduce((sum, weekEntries) => sum + (getWeekWork(weekEntries).get(projectId) ?? 0), 0);
}

/** Returns everyone's finished entries of `projectIds`, unsorted. */
export function listProjectEntries(
  tables: DocumentTables,
  projectIds: readonly (string | null)[],
): FinishedEntry[] {
  const idSet = new Set(projectIds);
  return tables.timeEntries
    .listWeeks()
    .flatMap((weekEntries) => weekEntries.filter((entry) => idSet.has(entry.project_id)))
    .filter(isFinishedEntry);
}

/** Divides the entries of `projectId`, running timers included, into those of `userId` and the rest. */
export function partitionProjectEntries(
  tables: DocumentTables,
  projectId: string,
  userId: string,
): { ownEntries: TimeEntry[]; otherEntryCount: number } {
  const entries = tables.timeEntries.list().filter((entry) => entry.project_id === projectId);
  const ownEntries = entries.filter((entry) => entry.user_id === userId);
  return { ownEntries, otherEntryCount: entries.length - ownEntries.length };
}
