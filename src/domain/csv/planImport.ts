import type { Change } from '../changes/change';
import { canUseProject } from '../changes/checkPermissions';
import { getEntryId } from '../documents/timeEntry';
import { buildEntryFields } from '../entries/entryFields';
import { getUtcOffsetMinutes } from '../time/days';
import type { EntryCsvRow, ParsedEntryCsv, SkippedRow } from './csvRows';
import { excludeExistingRows } from './excludeExistingRows';
import { ImportCatalog, type ImportContext, type NewCatalogItem } from './ImportCatalog';
import { scaleProgress, visitInBatches, type IncrementalTask } from './incrementalTask';

export interface ImportPlan {
  /** The rows that become entries, latest first. */
  rows: EntryCsvRow[];
  newItems: NewCatalogItem[];
  /** By row number. */
  skippedRows: SkippedRow[];
  /** The rows that are already among the user's entries. */
  existingCount: number;
  /** Parents before children. */
  changes: Change[];
}

function buildEntryChange(
  row: EntryCsvRow,
  catalog: ImportCatalog,
  context: ImportContext,
): Change {
  const projectId = catalog.resolveProjectId(row);
  return {
    type: 'create',
    collection: 'timeEntries',
    id: getEntryId(context.member.user_id, context.createId()),
    fields: buildEntryFields({
      start: row.start,
      end: row.end,
      description: row.description,
      project_id: projectId,
      task_id: catalog.resolveTaskId(row, projectId),
      billable: row.isBillable ?? catalog.findExistingProject(row)?.billable ?? true,
      is_break: row.isBreak,
      utc_offset_min: row.utcOffsetMinutes ?? getUtcOffsetMinutes(row.start),
    }),
  };
}

/** Works out what importing `parsed` as the user's own entries would add. Writes nothing. */
export function* planImport(
  parsed: ParsedEntryCsv,
  context: ImportContext,
): IncrementalTask<ImportPlan> {
  const catalog = new ImportCatalog(context);
  const newRows = yield* scaleProgress(excludeExistingRows(parsed.rows, catalog, context), 0, 0.5);
  // Latest first, so that the clients and projects used last stay within the Free limits.
  newRows.sort((first, second) => second.start - first.start);

  const rows: EntryCsvRow[] = [];
  const skippedRows = [...parsed.skippedRows];
  const entryChanges: Change[] = [];
  const creationPass = visitInBatches(newRows, (row) => {
    const project = catalog.findExistingProject(row) ?? undefined;
    if (row.projectName === '' || canUseProject(context.member, project)) {
      rows.push(row);
      entryChanges.push(buildEntryChange(row, catalog, context));
    } else {
      const { rowNumber, projectName } = row;
      skippedRows.push({ rowNumber, reason: 'projectUnavailable', value: projectName });
    }
  });
  yield* scaleProgress(creationPass, 0.5, 1);

  return {
    rows,
    newItems: catalog.newItems,
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    existingCount: parsed.rows.length - newRows.length,
    changes: catalog.changes.concat(entryChanges),
  };
}
