import { isFinishedEntry } from '../documents/timeEntry';
import type { TimeRange } from '../time/ranges';
import type { EntryCsvRow } from './csvRows';
import type { ImportCatalog, ImportContext } from './ImportCatalog';
import { scaleProgress, visitInBatches, type IncrementalTask } from './incrementalTask';

type Content = TimeRange & { description: string };
/** The project ids of the user's entries that no row has matched yet, by content key. */
type ContentIndex = Map<string, (string | null)[]>;

function getDayStart(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

function getDescriptionKey({ description }: Content): string {
  return description.trim().replace(/\s+/g, ' ');
}

/** The times of an untimed row depend on the file's other rows, so only its day and length count. */
function getContentKey(content: Content, hasClockTimes: boolean): string {
  const position = hasClockTimes ? content.start : `day ${getDayStart(content.start)}`;
  return `${position}/${content.end - content.start}/${getDescriptionKey(content)}`;
}

function* indexEntries(
  rows: readonly EntryCsvRow[],
  { tables, member }: ImportContext,
): IncrementalTask<ContentIndex> {
  const keyKinds = new Set(rows.map((row) => row.hasClockTimes));
  const index: ContentIndex = new Map();
  yield* visitInBatches(tables.timeEntries.list(), (entry) => {
    if (entry.user_id !== member.user_id || !isFinishedEntry(entry)) return;
    for (const hasClockTimes of keyKinds) {
      const key = getContentKey(entry, hasClockTimes);
      const projectIds = index.get(key) ?? [];
      projectIds.push(entry.project_id);
      index.set(key, projectIds);
    }
  });
  return index;
}

/** An export cuts an entry at the midnight where its range starts or ends. */
function isSegmentOfEntry(
  row: EntryCsvRow,
  projectId: string | null,
  { tables, member }: ImportContext,
): boolean {
  const isCutAtMidnight = [row.start, row.end].some((time) => time === getDayStart(time));
  if (row.utcOffsetMinutes === null || !isCutAtMidnight) return false;
  return tables.timeEntries
    .listInRange(row)
    .filter(isFinishedEntry)
    .some(
      (entry) =>
        entry.user_id === member.user_id &&
        entry.project_id === projectId &&
        entry.start <= row.start &&
        entry.end >= row.end &&
        entry.end - entry.start > row.end - row.start &&
        getDescriptionKey(entry) === getDescriptionKey(row),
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
  const index = yield* scaleProgress(indexEntries(rows, context), 0, 0.3);
  const getCandidates = (row: EntryCsvRow) =>
    index.get(getContentKey(row, row.hasClockTimes)) ?? [];

  const unmatchedRows: EntryCsvRow[] = [];
  const sameProjectPass = visitInBatches(rows, (row) => {
    const projectId = catalog.findExistingProject(row)?.id ?? null;
    const candidates = getCandidates(row);
    const isProjectKnown = projectId !== null || row.projectName === '';
    const matchIndex = isProjectKnown ? candidates.lastIndexOf(projectId) : -1;
    if (matchIndex >= 0) candidates.splice(matchIndex, 1);
    else if (!isSegmentOfEntry(row, projectId, context)) unmatchedRows.push(row);
  });
  yield* scaleProgress(sameProjectPass, 0.3, 0.7);

  // The same clock times and description in another project: it was renamed, or the entry moved.
  const newRows: EntryCsvRow[] = [];
  const anyProjectPass = visitInBatches(unmatchedRows, (row) => {
    const isMatched = row.hasClockTimes && getCandidates(row).pop() !== undefined;
    if (!isMatched) newRows.push(row);
  });
  yield* scaleProgress(anyProjectPass, 0.7, 1);
  return newRows;
}
