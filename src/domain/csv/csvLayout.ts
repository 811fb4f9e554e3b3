import { matchColumns, type ColumnIndexes, type ColumnName } from './columns';
import type { CsvFailure } from './csvRows';
import { readRecords, type CsvRecord } from './readRecords';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32_768;
const HEADER_SEARCH_ROW_COUNT = 100;
const MIN_HEADER_COLUMN_COUNT = 2;

const START_COLUMNS: ColumnName[] = ['startDate', 'startTime'];
const END_COLUMNS: ColumnName[] = [
  'endDate',
  'endTime',
  'duration',
  'durationHours',
  'durationSeconds',
];

export interface CsvLayout {
  status: 'ok';
  delimiter: string;
  header: CsvRecord;
  columns: ColumnIndexes;
}

/** Returns the delimiter and the row, near the top of `text`, that name the most known columns. */
function findBestHeader(text: string): CsvLayout | null {
  let bestLayout: CsvLayout | null = null;
  for (const delimiter of DELIMITERS) {
    for (const header of readRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
      if (header.rowNumber > HEADER_SEARCH_ROW_COUNT) break;
      const columns = matchColumns(header.cells);
      if (columns.size > (bestLayout?.columns.size ?? MIN_HEADER_COLUMN_COUNT - 1))
        bestLayout = { status: 'ok', delimiter, header, columns };
    }
  }
  return bestLayout;
}

export function findLayout(text: string): CsvLayout | CsvFailure {
  if (!/\S/.test(text)) return { status: 'error', reason: 'fileEmpty' };
  const layout = findBestHeader(text);
  const hasStart = START_COLUMNS.some((name) => layout?.columns.has(name));
  const hasEnd = END_COLUMNS.some((name) => layout?.columns.has(name));

  if (!layout || (!hasStart && !hasEnd)) return { status: 'error', reason: 'headerMissing' };
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL beside each letter.
  if (layout.header.cells.join('').includes('\0'))
    return { status: 'error', reason: 'encodingNotUtf8' };
  if (!hasStart) return { status: 'error', reason: 'detailedReportRequired' };
  if (!hasEnd) return { status: 'error', reason: 'durationColumnMissing' };
  return layout;
}

export function getRawCell(record: CsvRecord, layout: CsvLayout, name: ColumnName): string {
  const index = layout.columns.get(name);
  return index === undefined ? '' : (record.cells[index] ?? '');
}

/** Returns the trimmed cell, or '' for a missing one. Toggl Track writes an empty cell as `-`. */
export function getCell(record: CsvRecord, layout: CsvLayout, name: ColumnName): string {
  const cell = getRawCell(record, layout, name).trim();
  return cell === '-' ? '' : cell;
}

/** Returns false for a title, an empty row, and the header, which joined files repeat. */
export function isDataRecord({ cells, rowNumber }: CsvRecord, { header }: CsvLayout): boolean {
  return (
    rowNumber > header.rowNumber &&
    cells.some((cell, index) => cell.trim() !== '' && cell.trim() !== header.cells[index]?.trim())
  );
}
