import Papa from 'papaparse';

import { isAdminRole, type Member } from '../documents/member';
import type { FinishedEntry } from '../documents/timeEntry';
import { roundToMinorUnit } from '../money/exactAmount';
import type { ReportSource } from '../reports/buildReport';
import { getVisibleUserId, listReportEntries, type EntryScope } from '../reports/reportFilter';
import { findMemberName } from '../reports/reportMembers';
import { aggregateEntries } from '../revenue/aggregateEntries';
import { findPricedProject, resolveRate, type Pricing } from '../revenue/pricing';
import { selectPricing } from '../revenue/selectPricing';
import { getUtcOffsetMinutes } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { MS_PER_SECOND } from '../time/units';
import { createAmountFormatter } from './exportAmounts';
import { formatDurationCell, formatTimestampCell } from './exportCells';
import { FORMULA_PATTERN } from './formulaEscaping';
import { splitIntoBatches, type IncrementalTask } from './incrementalTask';

const ENTRY_HEADERS = [
  'Date',
  'Client',
  'Project',
  'Task',
  'Description',
  'Start',
  'End',
  'Billable',
  'Is break',
  'Member',
  'Duration',
];
const SECONDS_HEADERS = ['Duration (seconds)', 'Break (seconds)'];
const MONEY_HEADERS = ['Hourly rate', 'Amount', 'Currency'];
const LINE_ENDING = '\r\n';
/** Some spreadsheets split at any of these, whichever one the file uses. */
const DELIMITER_PATTERN = /[,;\t]/;

interface ExportOptions extends EntryScope {
  range: TimeRange;
  /** Spreadsheets that use a decimal comma also expect semicolons between cells. */
  hasDecimalComma?: boolean;
}

function listEntryCells(entry: FinishedEntry, segment: TimeRange, source: ReportSource): string[] {
  const { tables } = source;
  const project = tables.projects.getIncludingTombstone(entry.project_id);
  return [
    // The date on this device, as in the report.
    formatTimestampCell(segment.start, getUtcOffsetMinutes(segment.start)).slice(0, 10),
    tables.clients.getIncludingTombstone(project?.client_id ?? null)?.name ?? '',
    project?.name ?? '',
    tables.todos.get(entry.task_id)?.title ?? '',
    entry.description,
    formatTimestampCell(segment.start, entry.utc_offset_min),
    formatTimestampCell(segment.end, entry.utc_offset_min),
    entry.billable ? 'Yes' : 'No',
    entry.is_break ? 'Yes' : 'No',
    findMemberName(source, entry.user_id) || entry.user_id,
    formatDurationCell(entry.is_break ? 0 : segment.end - segment.start),
  ];
}

function formatRateCell(entry: FinishedEntry, pricing: Pricing): string {
  const isFixedPrice = findPricedProject(pricing, entry.project_id)?.billing === 'fixed';
  if (isFixedPrice || entry.is_break || !entry.billable) return '';
  // Zero is a rate, so an entry without one has an empty cell.
  const { amount, source } = resolveRate(pricing, entry.project_id, entry.start);
  return source === 'none' ? '' : String(roundToMinorUnit(amount, pricing.workspace.currency));
}

function serializeRows(rows: string[][], delimiter: string): string {
  const text = Papa.unparse(rows, {
    delimiter,
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: string) => DELIMITER_PATTERN.test(cell),
  });
  // Unlike concatenation, join copies the text, which releases the many small strings behind it.
  return [text, LINE_ENDING].join('');
}

/**
 * Writes one row for the part of each finished entry inside `range`. A break's length has its own
 * column, so that the durations add up to the report's hours. Only admins get money columns.
 */
export function* exportEntryCsv(
  source: ReportSource & { member: Member },
  { range, hasDecimalComma, ...requestedScope }: ExportOptions,
): IncrementalTask<{ text: string; rowCount: number }> {
  const scope = {
    ...requestedScope,
    userId: getVisibleUserId(source.member, requestedScope.userId),
  };
  const hasMoney = isAdminRole(source.member.role);
  const delimiter = hasDecimalComma ? ';' : ',';
  const pricing = selectPricing(source);
  const entries = listReportEntries(source.tables, range, scope);
  const formatAmount = createAmountFormatter(
    pricing,
    aggregateEntries(source.tables.timeEntries.list(), pricing, { ...scope, periods: [range] }),
  );
  const localizeNumber = (cell: string) => (hasDecimalComma ? cell.replace('.', ',') : cell);

  function listMoneyCells(entry: FinishedEntry, durationMs: number): string[] {
    return [
      localizeNumber(formatRateCell(entry, pricing)),
      localizeNumber(formatAmount(entry, durationMs)),
      source.workspace.currency,
    ];
  }

  function buildRow(entry: FinishedEntry): string[] {
    const segment = {
      start: Math.max(entry.start, range.start),
      end: Math.min(entry.end, range.end),
    };
    const durationMs = segment.end - segment.start;
    const seconds = localizeNumber(String(durationMs / MS_PER_SECOND));
    const secondsCells = entry.is_break ? ['0', seconds] : [seconds, '0'];
    const moneyCells = hasMoney ? listMoneyCells(entry, durationMs) : [];
    return listEntryCells(entry, segment, source).concat(secondsCells, moneyCells);
  }

  const headers = [...ENTRY_HEADERS, ...SECONDS_HEADERS, ...(hasMoney ? MONEY_HEADERS : [])];
  // Without the byte order mark, Excel misreads accented letters.
  const chunks = [Papa.BYTE_ORDER_MARK, serializeRows([headers], delimiter)];
  const batches = splitIntoBatches(entries);
  for (const [index, batch] of batches.entries()) {
    chunks.push(serializeRows(batch.map(buildRow), delimiter));
    yield index / batches.length;
  }
  return { text: chunks.join(''), rowCount: entries.length };
}
