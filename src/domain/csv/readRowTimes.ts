import { getUtcOffsetMinutes } from '../time/days';
import type { TimeRange } from '../time/ranges';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';
import { getCell, type CsvLayout } from './csvLayout';
import { isRowFailure, type DateOrder, type EntryCsvRow, type RowFailure } from './csvRows';
import { parseDateCell } from './dateCells';
import type { CsvRecord } from './readRecords';
import { parseDurationCell, parseTimeCell } from './timeCells';

const DURATION_COLUMNS = [
  { name: 'durationSeconds', unitMs: MS_PER_SECOND },
  { name: 'durationHours', unitMs: MS_PER_HOUR },
  { name: 'duration', unitMs: null },
] as const;

const TIME_SUFFIX_PATTERN = /(?:T|,? )(\d{1,2}:\d{2}.{0,24})$/;

type RowTimes = Pick<EntryCsvRow, 'start' | 'end' | 'utcOffsetMinutes' | 'hasClockTimes'>;

interface DateTimeText {
  date: string;
  time: string;
}

interface LocalDateTime {
  /** The date and clock time, as if they were in UTC. */
  wallClockMs: number;
  utcOffsetMinutes: number | null;
}

function splitDateTime(cell: string): DateTimeText | null {
  const match = TIME_SUFFIX_PATTERN.exec(cell);
  return match && { date: cell.slice(0, match.index).trim(), time: match[1] ?? '' };
}

/** Returns the date and time of one `edge` of a row, whether they share a cell or not. */
export function getDateTimeText(
  record: CsvRecord,
  layout: CsvLayout,
  edge: 'start' | 'end',
): DateTimeText {
  const timeCell = getCell(record, layout, `${edge}Time`);
  const timeCellParts = splitDateTime(timeCell);
  if (timeCellParts) return timeCellParts;

  const dateCell = getCell(record, layout, `${edge}Date`);
  const { date, time } = splitDateTime(dateCell) ?? { date: dateCell, time: '' };
  if (layout.columns.has(`${edge}Time`)) return { date, time: timeCell };
  // Spreadsheets add midnight to a plain date.
  const isPlainDate = !layout.columns.has('endDate') && parseTimeCell(time)?.sinceMidnightMs === 0;
  return { date, time: isPlainDate ? '' : time };
}

function parseDateTime(text: DateTimeText, dateOrder: DateOrder): LocalDateTime | RowFailure {
  if (text.date === '') return { reason: 'dateMissing' };
  const dateMs = parseDateCell(text.date, dateOrder);
  if (dateMs === null) return { reason: 'dateInvalid', value: text.date };
  const time = parseTimeCell(text.time || '0:00');
  if (!time) return { reason: 'timeInvalid', value: text.time };
  return { wallClockMs: dateMs + time.sinceMidnightMs, utcOffsetMinutes: time.utcOffsetMinutes };
}

function getTimestamp({ wallClockMs, utcOffsetMinutes }: LocalDateTime): number {
  if (utcOffsetMinutes !== null) return wallClockMs - utcOffsetMinutes * MS_PER_MINUTE;
  const clock = new Date(wallClockMs);
  return new Date(
    clock.getUTCFullYear(),
    clock.getUTCMonth(),
    clock.getUTCDate(),
    clock.getUTCHours(),
    clock.getUTCMinutes(),
    clock.getUTCSeconds(),
    clock.getUTCMilliseconds(),
  ).getTime();
}

function readDuration(record: CsvRecord, layout: CsvLayout) {
  for (const { name, unitMs } of DURATION_COLUMNS) {
    const text = getCell(record, layout, name);
    if (text) return { text, durationMs: parseDurationCell(text, unitMs) };
  }
  return { text: '', durationMs: null };
}

function getDurationFailure(text: string): RowFailure {
  if (text === '') return { reason: 'endMissing' };
  return {
    reason: /^[-−(][\d.,]/.test(text) ? 'durationNegative' : 'durationInvalid',
    value: text,
  };
}

/**
 * Clock times can omit seconds, and name two instants in the hour that repeats when clocks go
 * back. Returns the range of `durationMs` that shows the same clock times, if there is one.
 */
function fitDuration(start: LocalDateTime, end: LocalDateTime, durationMs: number) {
  const hasSeconds = [start, end].some(({ wallClockMs }) => wallClockMs % MS_PER_MINUTE !== 0);
  const toleranceMs = hasSeconds ? MS_PER_SECOND : MS_PER_MINUTE;
  const showsClockTime = (timestamp: number, { wallClockMs }: LocalDateTime) =>
    Math.abs(timestamp + getUtcOffsetMinutes(timestamp) * MS_PER_MINUTE - wallClockMs) <
    toleranceMs;

  const earliestStart = getTimestamp(start);
  return [earliestStart, earliestStart + MS_PER_HOUR]
    .map((timestamp): TimeRange => ({ start: timestamp, end: timestamp + durationMs }))
    .find((range) => showsClockTime(range.start, start) && showsClockTime(range.end, end));
}

/** Reads the span of a row. Without clock times it starts at midnight, until it is scheduled. */
export function readRowTimes(
  record: CsvRecord,
  layout: CsvLayout,
  dateOrder: DateOrder,
): RowTimes | RowFailure {
  const startText = getDateTimeText(record, layout, 'start');
  const endText = getDateTimeText(record, layout, 'end');
  const localStart = parseDateTime(startText, dateOrder);
  if (isRowFailure(localStart)) return localStart;

  const start = getTimestamp(localStart);
  const { utcOffsetMinutes } = localStart;
  const hasClockTimes = startText.time !== '';
  const { text: durationText, durationMs } = readDuration(record, layout);
  if (!hasClockTimes || endText.time === '') {
    if (durationMs === null) return getDurationFailure(durationText);
    return { start, end: start + durationMs, utcOffsetMinutes, hasClockTimes };
  }

  const localEnd = parseDateTime({ ...endText, date: endText.date || startText.date }, dateOrder);
  if (isRowFailure(localEnd)) return localEnd;
  if (endText.date === '' && localEnd.wallClockMs < localStart.wallClockMs)
    localEnd.wallClockMs += MS_PER_DAY;

  // A decimal duration is rounded, so it cannot refine the clock times.
  const canRefine = utcOffsetMinutes === null && durationMs !== null && durationText.includes(':');
  const refinedRange = canRefine ? fitDuration(localStart, localEnd, durationMs) : undefined;
  return { start, end: getTimestamp(localEnd), ...refinedRange, utcOffsetMinutes, hasClockTimes };
}
