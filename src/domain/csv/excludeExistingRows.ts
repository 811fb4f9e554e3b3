import { isFinishedEntry, type FinishedEntry } from '../documents/timeEntry';
import { getOrCreate } from '../maps/getOrCreate';
import type { TimeRange } from '../time/ranges';
import type { EntryCsvRow } from './csvRows';
import type { ImportCatalog, ImportContext } from './ImportCatalog';
import { scaleProgress, visitInBatches, type IncrementalTask } from './incrementalTask';

interface Content extends TimeRange {
  description: string;
  /** Undefined for a project that the import would create. */
  project_id: string | null | undefined;
}

/** Returns a key that is equal for a row and the entry that it repeats. */
type GetMatchKey = (content: Content) => string;

function getDayStart(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

function getDescriptionKey({ description }: Content): string {
  return description.trim().replace(/\s+/g, ' ');
}

/** The ways in which a row can repeat an entry, the most certain first. */
const MATCH_RULES: { hasClockTimes: boolean; getKey: GetMatchKey }[] = [
  // Unchanged.
  {
    hasClockTimes: true,
    getKey: (item) => `${item.start}/${item.end}/${item.project_id}/${getDescriptionKey(item)}`,
  },
  // The times of an untimed row depend on the file's other rows, so only its day and length count.
  {
    hasClockTimes: false,
    getKey: (item) =>
      `${getDayStart(item.start)}/${item.end - item.start}/${item.project_id}/${getDescriptionKey(item)}`,
  },
  // The project was renamed, or the entry moved.
  { hasClockTimes: true, getKey: (item) => `${item.start}/${item.end}/${getDescriptionKey(item)}` },
  // The description was edited or rewritten.
  { hasClockTimes: true, getKey: (item) => `${item.start}/${item.end}/${item.project_id}` },
];

/** Pairs each of `rows` with one of `unmatched.entries` at most, and removes both from `unmatched`. */
function* removeMatches(
  rows: readonly EntryCsvRow[],
  unmatched: { rows: Set<EntryCsvRow>; entries: Set<FinishedEntry> },
  catalog: ImportCatalog,
  getKey: GetMatchKey,
): IncrementalTask<void> {
  if (rows.length === 0 || unmatched.entries.size === 0) return;

  const entriesByKey = new Map<string, FinishedEntry[]>();
  const indexPass = visitInBatches([...unmatched.entries], (entry) => {
    getOrCreate(entriesByKey, getKey(entry), () => []).push(entry);
  });
  yield* scaleProgress(indexPass, 0, 0.5);

  const matchPass = visitInBatches(rows, (row) => {
    const { start, end, description } = row;
    const key = getKey({ start, end, description, project_id: findProjectId(row, catalog) });
    const entry = entriesByKey.get(key)?.pop();
    if (!entry) return;
    unmatched.entries.delete(entry);
    unmatched.rows.delete(row);
  });
  yield* scaleProgress(matchPass, 0.5, 1);
}

function findProjectId(row: EntryCsvRow, catalog: ImportCatalog): Content['project_id'] {
  return row.projectName === '' ? null : catalog.findExistingProject(row)?.id;
}

/** An export cuts an entry at the midnight where its range starts or ends. */
function isSegmentOfEntry(
  row: EntryCsvRow,
  catalog: ImportCatalog,
  { tables, member }: ImportContext,
): boolean {
  const isMidnight = (timestamp: number) => timestamp === getDayStart(timestamp);
  if (row.utcOffsetMinutes === null || ![row.start, row.end].some(isMidnight)) return false;

  const projectId = findProjectId(row, catalog);
  return tables.timeEntries
    .listInRange(row)
    .filter(isFinishedEntry)
    .some(
      (entry) =>
        entry.user_id === member.user_id &&
        entry.project_id === projectId &&
        entry.start <= row.start &&
        entry.end >= row.end &&
        entry.end - entry.start > row.end - row.start,
    );
}

/**
 * Returns the `rows` that are not yet among the user's entries. An entry matches one row at most,
 * so identical rows in one file are all imported the first time, and none the second time.
 */
export function* excludeExistingRows(
  rows: readonly EntryCsvRow[],
  catalog: ImportCatalog,
  context: ImportContext,
): IncrementalTask<EntryCsvRow[]> {
  const ownEntries = context.tables.timeEntries
    .list()
    .filter(isFinishedEntry)
    .filter((entry) => entry.user_id === context.member.user_id);
  const unmatched = { rows: new Set(rows), entries: new Set(ownEntries) };

  const segmentPass = visitInBatches(rows, (row) => {
    if (isSegmentOfEntry(row, catalog, context)) unmatched.rows.delete(row);
  });
  const passCount = MATCH_RULES.length + 1;
  yield* scaleProgress(segmentPass, 0, 1 / passCount);

  for (const [index, { hasClockTimes, getKey }] of MATCH_RULES.entries()) {
    const candidates = [...unmatched.rows].filter((row) => row.hasClockTimes === hasClockTimes);
    yield* scaleProgress(
      removeMatches(candidates, unmatched, catalog, getKey),
      (index + 1) / passCount,
      (index + 2) / passCount,
    );
  }
  return [...unmatched.rows];
}
