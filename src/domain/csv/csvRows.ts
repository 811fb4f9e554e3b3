import type { EntryRangeError } from '../entries/findRangeError';
import type { TimeRange } from '../time/ranges';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** One entry as a file states it. A name is empty where the row has none. */
export interface EntryCsvRow extends TimeRange {
  /** As a spreadsheet numbers it: from 1, counting the header and empty rows. */
  rowNumber: number;
  description: string;
  /** Null when the file has no client column. */
  clientName: string | null;
  projectName: string;
  taskName: string;
  /** An e-mail address, or else a name. */
  person: string;
  /** Null when the file does not say. */
  isBillable: boolean | null;
  isBreak: boolean;
  /** Not parsed here, because an unreadable rate must not cost the row its time. */
  hourlyRateText: string;
  currency: string;
  /** Null when the times are in the device's zone. */
  utcOffsetMinutes: number | null;
  /** False when the file gives only a date and a duration. */
  hasClockTimes: boolean;
}

type SkipReason =
  | EntryRangeError
  | 'dateInvalid'
  | 'dateMissing'
  | 'timeInvalid'
  | 'durationInvalid'
  | 'durationNegative'
  | 'endMissing'
  | 'flagInvalid'
  | 'extraCells'
  | 'descriptionTooLong'
  | 'nameTooLong'
  | 'taskTooLong'
  | 'projectUnavailable';

export interface RowFailure {
  reason: SkipReason;
  /** The cell that caused the failure. */
  value?: string;
}

export interface SkippedRow extends RowFailure {
  rowNumber: number;
  person?: string;
}

export interface CsvFailure {
  status: 'error';
  reason:
    | 'fileEmpty'
    | 'fileTooLarge'
    | 'fileUnreadable'
    | 'encodingNotUtf8'
    | 'headerMissing'
    | 'detailedReportRequired'
    | 'durationColumnMissing'
    | 'quoteMalformed'
    | 'dateOrderAmbiguous'
    | 'dateOrderMixed';
  rowNumber?: number;
  value?: string;
}

export interface ParsedEntryCsv {
  status: 'ok';
  rows: EntryCsvRow[];
  skippedRows: SkippedRow[];
}

export function isRowFailure(result: object): result is RowFailure {
  return 'reason' in result;
}
