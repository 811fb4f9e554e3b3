import dayjs from 'dayjs';

import type { Change } from '../changes/change';
import type { FinishedEntry, TimeEntry } from '../documents/timeEntry';
import { getDraggedRange, getPressedRange, type DragMode } from '../drag/draggedRange';
import { SNAP_STEP_MS, roundToStep } from '../drag/snapping';
import { buildEntryUpdate } from '../entries/entryUpdates';
import { findRangeError } from '../entries/findRangeError';
import { getEntryRange } from '../entries/segments';
import type { TimeRange } from '../time/ranges';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { getDayNumber } from './calendarDates';
import { buildCopyChange } from './copyEntry';

const WORKDAY_START_HOUR = 9;

export type EditMode = Exclude<DragMode, 'create'>;

/** Writes only the dragged edges, so that a remote change to the other edge survives a resize. */
export function buildDragChange(entryId: string, mode: EditMode, range: TimeRange): Change {
  const { start, end } = range;
  const fields = { move: { start, end }, resizeStart: { start }, resizeEnd: { end } };
  return buildEntryUpdate(entryId, fields[mode]);
}

/** Returns the range of `entry` after a drag of `stepCount` steps, negative for earlier. */
export function getSteppedRange(
  entry: TimeEntry,
  { mode, stepCount }: { mode: EditMode; stepCount: number },
  day: TimeRange,
  now: number,
): TimeRange {
  const original = getEntryRange(entry, now);
  const isRunning = entry.end === null;
  return getDraggedRange(
    { mode, original, isRunning, day, edges: [], edgeToleranceMs: 0 },
    stepCount * SNAP_STEP_MS,
  );
}

/** The copy starts where `entry` ends. */
export function buildDuplicateChange(entry: FinishedEntry, copyId: string): Change {
  const durationMs = entry.end - entry.start;
  return buildCopyChange(entry, { start: entry.end, end: entry.end + durationMs }, copyId);
}

export function canSplitAt({ start, end }: TimeRange, splitTime: number): boolean {
  return !findRangeError({ start, end: splitTime }) && !findRangeError({ start: splitTime, end });
}

/** Returns the roundest valid time near the middle of `range`, or null when it is too short. */
export function findDefaultSplitTime(range: TimeRange): number | null {
  const middle = Math.round((range.start + range.end) / 2);
  const middleMinute = Math.round(middle / MS_PER_MINUTE) * MS_PER_MINUTE;
  return (
    [roundToStep(middle), middleMinute, middle].find((time) => canSplitAt(range, time)) ?? null
  );
}

/** A picker gives only a clock time. Returns its occurrence inside `range`, if there is one. */
export function resolveSplitTime(range: TimeRange, pickedTime: number): number {
  const occurrences = [0, 1, -1].map((dayCount) =>
    dayjs(pickedTime).add(dayCount, 'day').valueOf(),
  );
  return occurrences.find((time) => canSplitAt(range, time)) ?? pickedTime;
}

export function buildSplitChanges(
  entry: FinishedEntry,
  splitTime: number,
  secondPartId: string,
): Change[] {
  return [
    buildEntryUpdate(entry.id, { end: splitTime }),
    buildCopyChange(entry, { start: splitTime, end: entry.end }, secondPartId),
  ];
}

/** Moves the block of `entry` on `fromDate` to `toDate`, and keeps its clock time and duration. */
export function buildDayMoveChange(entry: FinishedEntry, fromDate: string, toDate: string): Change {
  const dayCount = getDayNumber(toDate) - getDayNumber(fromDate);
  const start = dayjs(entry.start).add(dayCount, 'day').valueOf();
  return buildEntryUpdate(entry.id, { start, end: start + entry.end - entry.start });
}

/** Returns the times that "Add entry" proposes: after the last entry, before now, or at 09:00. */
export function suggestEntryRange(
  entries: readonly TimeEntry[],
  day: TimeRange,
  now: number,
): TimeRange {
  const ranges = entries.map((entry) => getEntryRange(entry, now));
  const isToday = now >= day.start && now < day.end;
  const emptyDayStart = isToday
    ? now - MS_PER_HOUR / 2
    : new Date(day.start).setHours(WORKDAY_START_HOUR);
  const start = ranges.length > 0 ? Math.max(...ranges.map(({ end }) => end)) : emptyDayStart;
  return getPressedRange(start, ranges, day);
}
