import { isFinishedEntry, type FinishedEntry, type TimeEntry } from '../documents/timeEntry';
import type { WorkspaceFields } from '../documents/workspace';
import { getOrCreate } from '../maps/getOrCreate';
import type { TimeRange } from '../time/ranges';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

export type BreakRule = Pick<
  WorkspaceFields,
  'break_rule_after_hours' | 'break_rule_min_break_min'
>;

export interface BreakViolation {
  userId: string;
  /** The worker's own date. */
  isoDate: string;
  workedMs: number;
  breakMs: number;
}

interface WorkerDay {
  userId: string;
  /** Days since 1970-01-01 on the worker's clock. */
  dayIndex: number;
  segments: (TimeRange & { isBreak: boolean })[];
}

/** Returns the time that at least one of `ranges` covers. */
function getUnionDurationMs(ranges: readonly TimeRange[]): number {
  let durationMs = 0;
  let coveredUntil = -Infinity;
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    durationMs += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return durationMs;
}

function groupByWorkerDay(entries: readonly FinishedEntry[]): WorkerDay[] {
  const days = new Map<string, WorkerDay>();
  for (const entry of entries) {
    const offsetMs = entry.utc_offset_min * MS_PER_MINUTE;
    let { start } = entry;
    while (start < entry.end) {
      const dayIndex = Math.floor((start + offsetMs) / MS_PER_DAY);
      const end = Math.min(entry.end, (dayIndex + 1) * MS_PER_DAY - offsetMs);
      const key = `${entry.user_id}/${dayIndex}`;
      const day = getOrCreate(days, key, () => ({ userId: entry.user_id, dayIndex, segments: [] }));
      day.segments.push({ start, end, isBreak: entry.is_break });
      start = end;
    }
  }
  return [...days.values()];
}

function sumWorkerDay({ userId, dayIndex, segments }: WorkerDay): BreakViolation {
  const breakMs = getUnionDurationMs(segments.filter((segment) => segment.isBreak));
  return {
    userId,
    isoDate: new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10),
    workedMs: getUnionDurationMs(segments) - breakMs,
    breakMs,
  };
}

/** Returns the days on which the finished `entries` of a worker violate `rule`, latest first. */
export function findBreakViolations(
  entries: readonly TimeEntry[],
  rule: BreakRule,
): BreakViolation[] {
  const maxWorkedMs = Math.round(rule.break_rule_after_hours * MS_PER_HOUR);
  const minBreakMs = rule.break_rule_min_break_min * MS_PER_MINUTE;
  return groupByWorkerDay(entries.filter(isFinishedEntry))
    .sort((first, second) => second.dayIndex - first.dayIndex)
    .map(sumWorkerDay)
    .filter(({ workedMs, breakMs }) => workedMs > maxWorkedMs && breakMs < minBreakMs);
}
