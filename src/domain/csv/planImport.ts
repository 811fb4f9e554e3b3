import type { Change } from '../changes/change';
import { canUseProject } from '../changes/checkPermissions';
import { getEntryId } from '../documents/timeEntry';
import { buildEntryFields } from '../entries/entryFields';
import { getOrCreate } from '../maps/getOrCreate';
import { buildRateUpdate } from '../rates/rateChanges';
import { selectPricing } from '../revenue/selectPricing';
import { getUtcOffsetMinutes } from '../time/days';
import type { EntryCsvRow, ParsedEntryCsv, SkippedRow } from './csvRows';
import { excludeExistingRows } from './excludeExistingRows';
import { ImportCatalog, type ImportContext, type NewCatalogItem } from './ImportCatalog';
import { scaleProgress, visitInBatches, type IncrementalTask } from './incrementalTask';
import { inferRateHistory } from './inferRateHistory';

export interface ImportPlan {
  /** The rows that become entries, latest first. */
  rows: EntryCsvRow[];
  newItems: NewCatalogItem[];
  /** The new projects that get their hourly rates from the file. */
  ratedProjectCount: number;
  /** By row number. */
  skippedRows: SkippedRow[];
  /** The rows that are already among the user's entries. */
  existingCount: number;
  /** Parents before children. */
  changes: Change[];
}

function buildEntryChange(
  row: EntryCsvRow,
  projectId: string | null,
  catalog: ImportCatalog,
  context: ImportContext,
): Change {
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

/** Amounts are never converted, so rates in another currency are left out. */
function buildRateChanges(
  rowsByProject: ReadonlyMap<string, EntryCsvRow[]>,
  context: ImportContext,
): Change[] {
  const pricing = selectPricing(context);
  const { currency } = context.workspace;
  return [...rowsByProject]
    .filter(([, rows]) => rows.every((row) => row.currency === currency))
    .flatMap(([id, rows]) =>
      buildRateUpdate(pricing, id, { hourly_rate: inferRateHistory(rows, currency) }),
    );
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
  const rowsByNewProject = new Map<string, EntryCsvRow[]>();
  const creationPass = visitInBatches(newRows, (row) => {
    const project = catalog.findExistingProject(row) ?? undefined;
    if (row.projectName === '' || canUseProject(context.member, project)) {
      rows.push(row);
      const projectId = catalog.resolveProjectId(row);
      entryChanges.push(buildEntryChange(row, projectId, catalog, context));
      if (projectId && !project) getOrCreate(rowsByNewProject, projectId, () => []).push(row);
    } else {
      const { rowNumber, projectName } = row;
      skippedRows.push({ rowNumber, reason: 'projectUnavailable', value: projectName });
    }
  });
  yield* scaleProgress(creationPass, 0.5, 1);

  const rateChanges = buildRateChanges(rowsByNewProject, context);
  return {
    rows,
    newItems: catalog.newItems,
    ratedProjectCount: rateChanges.length,
    skippedRows: skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
    existingCount: parsed.rows.length - newRows.length,
    changes: catalog.changes.concat(rateChanges, entryChanges),
  };
}
