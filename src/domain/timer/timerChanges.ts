import type { Change } from '../changes/change';
import { getChangedFields } from '../changes/editableFields';
import { MAX_ENTRY_DURATION_MS, MIN_ENTRY_DURATION_MS } from '../documents/limits';
import type { TimeEntry, TimeEntryFields } from '../documents/timeEntry';
import { buildEntryFields } from '../entries/entryFields';

type RunningEntry = Pick<TimeEntry, 'id' | 'start'>;

/** What a timer tracks, without its times. */
export type TimerFields = Pick<
  TimeEntryFields,
  'project_id' | 'task_id' | 'description' | 'billable' | 'is_break'
>;

export function pickTimerFields(entry: TimerFields): TimerFields {
  const { project_id, task_id, description, billable, is_break } = entry;
  return { project_id, task_id, description, billable, is_break };
}

/** Returns the nearest value to `end` that gives a duration of 1 minute to 24 hours. */
export function clampTimerEnd(start: number, end: number): number {
  return Math.min(Math.max(end, start + MIN_ENTRY_DURATION_MS), start + MAX_ENTRY_DURATION_MS);
}

/** Stops `entry` at `end`, clamped so that the result is always a valid entry. */
export function buildStopChange(entry: RunningEntry, end: number): Change {
  return {
    type: 'stop',
    collection: 'timeEntries',
    id: entry.id,
    end: clampTimerEnd(entry.start, end),
  };
}

/** Whether starting `fields` at `now` only repeats the start of `entry`, as a double tap does. */
export function isRepeatedStart(
  entry: TimeEntry,
  fields: Partial<TimerFields>,
  now: number,
): boolean {
  const newFields = pickTimerFields(buildEntryFields({ ...fields, start: now, end: null }));
  const isSameWork = Object.keys(getChangedFields(pickTimerFields(entry), newFields)).length === 0;
  return isSameWork && now - entry.start < MIN_ENTRY_DURATION_MS;
}

/** Starts the timer `id`. A running timer needs a `buildStopChange` in the same list of changes. */
export function buildStartChange(
  id: string,
  start: number,
  fields: Partial<TimerFields & Pick<TimeEntryFields, 'source'>> = {},
): Change {
  return {
    type: 'create',
    collection: 'timeEntries',
    id,
    fields: buildEntryFields({ source: 'timer', ...fields, start, end: null }),
  };
}
