import { findLayout, isDataRecord, type CsvLayout } from './csvLayout';
import { isRowFailure, type CsvFailure, type DateOrder, type ParsedEntryCsv } from './csvRows';
import { inferDateOrder } from './dateCells';
import {
  BATCH_SIZE,
  runToCompletion,
  scaleProgress,
  type IncrementalTask,
} from './incrementalTask';
import { readEntryRow, readPerson } from './readEntryRow';
import { readRecords } from './readRecords';
import { getDateTimeText } from './readRowTimes';
import { scheduleUntimedRows } from './scheduleUntimedRows';

interface ParseOptions {
  /** Applies when no date in the file shows whether the day or the month comes first. */
  dateOrder?: DateOrder;
}

/** The first date in a file that proves each order, and the first that fits both. */
type DateExamples = Partial<Record<DateOrder | 'ambiguous', { rowNumber: number; value: string }>>;

function* findDateExamples(text: string, layout: CsvLayout): IncrementalTask<DateExamples> {
  const examples: DateExamples = {};
  for (const record of readRecords(text, layout.delimiter)) {
    if (record.rowNumber % BATCH_SIZE === 0) yield record.endIndex / text.length;
    if (!isDataRecord(record, layout)) continue;
    for (const edge of ['start', 'end'] as const) {
      const value = getDateTimeText(record, layout, edge).date;
      const order = inferDateOrder(value);
      if (order) examples[order] ??= { rowNumber: record.rowNumber, value };
    }
  }
  return examples;
}

function resolveDateOrder(
  { dayFirst, monthFirst, ambiguous }: DateExamples,
  { dateOrder }: ParseOptions,
): DateOrder | CsvFailure {
  if (dayFirst && monthFirst) {
    const conflict = dayFirst.rowNumber > monthFirst.rowNumber ? dayFirst : monthFirst;
    return { status: 'error', reason: 'dateOrderMixed', ...conflict };
  }
  if (monthFirst) return 'monthFirst';
  // Without an ambiguous date, both orders give the same result.
  if (dayFirst || !ambiguous) return 'dayFirst';
  return dateOrder ?? { status: 'error', reason: 'dateOrderAmbiguous', ...ambiguous };
}

function* readEntryRows(
  text: string,
  layout: CsvLayout,
  dateOrder: DateOrder,
): IncrementalTask<ParsedEntryCsv | CsvFailure> {
  const result: ParsedEntryCsv = { status: 'ok', rows: [], skippedRows: [] };
  for (const record of readRecords(text, layout.delimiter)) {
    const { rowNumber } = record;
    if (rowNumber % BATCH_SIZE === 0) yield record.endIndex / text.length;
    // An unclosed quote absorbs the rows after it, so skipping one row would hide their loss.
    if (record.hasMalformedQuote) return { status: 'error', reason: 'quoteMalformed', rowNumber };
    if (!isDataRecord(record, layout)) continue;

    const row = readEntryRow(record, layout, dateOrder);
    if (isRowFailure(row))
      result.skippedRows.push({ rowNumber, person: readPerson(record, layout), ...row });
    else result.rows.push(row);
  }
  return result;
}

export function* parseEntryCsvIncrementally(
  text: string,
  options: ParseOptions = {},
): IncrementalTask<ParsedEntryCsv | CsvFailure> {
  const content = text.replace(/^\uFEFF+/, '');
  const layout = findLayout(content);
  if (layout.status === 'error') return layout;

  const dateExamples = yield* scaleProgress(findDateExamples(content, layout), 0, 0.3);
  const dateOrder = resolveDateOrder(dateExamples, options);
  if (typeof dateOrder !== 'string') return dateOrder;

  const result = yield* scaleProgress(readEntryRows(content, layout, dateOrder), 0.3, 0.9);
  if (result.status === 'ok') yield* scaleProgress(scheduleUntimedRows(result.rows), 0.9, 1);
  return result;
}

/** Reads an export of Daystint, Toggl Track, Clockify or Harvest. Never throws. */
export function parseEntryCsv(text: string, options?: ParseOptions): ParsedEntryCsv | CsvFailure {
  return runToCompletion(parseEntryCsvIncrementally(text, options));
}
