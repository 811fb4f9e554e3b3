import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TODO_TITLE_LENGTH,
} from '../documents/limits';
import { findRangeError } from '../entries/findRangeError';
import type { ColumnName } from './columns';
import { getCell, getRawCell, type CsvLayout } from './csvLayout';
import { isRowFailure, type DateOrder, type EntryCsvRow, type RowFailure } from './csvRows';
import { unescapeFormula } from './formulaEscaping';
import type { CsvRecord } from './readRecords';
import { readRowTimes } from './readRowTimes';

const TRUE_PATTERN = /^(?:yes|y|true|1|billable)$/i;
const FALSE_PATTERN = /^(?:no|n|false|0|non-billable)$/i;

function parseFlag(cell: string): boolean | null {
  if (TRUE_PATTERN.test(cell)) return true;
  return FALSE_PATTERN.test(cell) ? false : null;
}

/** Only Daystint writes the break column; padding in the header means another program saved it. */
function isUnmodifiedExport(layout: CsvLayout): boolean {
  return (
    layout.columns.has('isBreak') &&
    getRawCell(layout.header, layout, 'description') === 'Description'
  );
}

/** Daystint's own descriptions are restored with their white space; others are trimmed. */
function readDescription(record: CsvRecord, layout: CsvLayout): string {
  return unescapeFormula(
    isUnmodifiedExport(layout)
      ? getRawCell(record, layout, 'description')
      : getCell(record, layout, 'description').replace(/\r\n?/g, '\n'),
  );
}

export function readPerson(record: CsvRecord, layout: CsvLayout): string {
  const readCell = (name: ColumnName) => getCell(record, layout, name);
  return (
    readCell('email').toLowerCase() ||
    readCell('user') ||
    `${readCell('firstName')} ${readCell('lastName')}`.trim()
  );
}

function findLimitFailure(row: EntryCsvRow): RowFailure | null {
  const rangeError = row.start === row.end ? 'entryTooShort' : findRangeError(row);
  if (rangeError) return { reason: rangeError };
  if (row.description.length > MAX_DESCRIPTION_LENGTH) return { reason: 'descriptionTooLong' };
  if (Math.max(row.projectName.length, row.clientName?.length ?? 0) > MAX_NAME_LENGTH)
    return { reason: 'nameTooLong' };
  return row.taskName.length > MAX_TODO_TITLE_LENGTH ? { reason: 'taskTooLong' } : null;
}

export function readEntryRow(
  record: CsvRecord,
  layout: CsvLayout,
  dateOrder: DateOrder,
): EntryCsvRow | RowFailure {
  // An unquoted delimiter has shifted this row's cells into the wrong columns.
  if (record.cells.slice(layout.header.cells.length).some((cell) => cell.trim() !== ''))
    return { reason: 'extraCells' };

  const times = readRowTimes(record, layout, dateOrder);
  if (isRowFailure(times)) return times;

  const readText = (name: ColumnName) => unescapeFormula(getCell(record, layout, name)).trim();
  const billableText = readText('billable');
  const breakText = readText('isBreak');
  const invalidFlag = [billableText, breakText].find((text) => text && parseFlag(text) === null);
  if (invalidFlag) return { reason: 'flagInvalid', value: invalidFlag };

  const row: EntryCsvRow = {
    rowNumber: record.rowNumber,
    description: readDescription(record, layout),
    clientName: layout.columns.has('client') ? readText('client') : null,
    // An entry reaches its client only through a project, so one is named after the client.
    projectName: readText('project') || readText('client'),
    taskName: readText('task'),
    person: readPerson(record, layout),
    isBillable: parseFlag(billableText),
    isBreak: parseFlag(breakText) ?? false,
    hourlyRateText: readText('hourlyRate'),
    currency: readText('currency').toUpperCase(),
    ...times,
  };
  return findLimitFailure(row) ?? row;
}
