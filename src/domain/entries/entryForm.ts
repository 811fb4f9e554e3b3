import type { Change } from '../changes/change';
import { getChangedFields } from '../changes/editableFields';
import { formatHoursMinutes } from '../time/formatHoursMinutes';
import type { TimeRange } from '../time/ranges';
import { pickTimerFields, type TimerFields } from '../timer/timerChanges';
import { buildEntryFields } from './entryFields';
import { buildEntryUpdate } from './entryUpdates';
import { findRangeError, type EntryRangeError } from './findRangeError';
import { parseDurationMs } from './parseDurationMs';

export interface EntryFormValues extends TimerFields, TimeRange {
  /** As typed. `end` follows it only while it is a valid duration. */
  durationText: string;
}

/** Returns the form's three time values for `range`. */
export function getTimeValues({ start, end }: TimeRange) {
  return { start, end, durationText: formatHoursMinutes(end - start) };
}

export function getEntryFormValues(entry: TimerFields & TimeRange): EntryFormValues {
  return { ...pickTimerFields(entry), ...getTimeValues(entry) };
}

export function findDurationError(text: string): EntryRangeError | 'durationUnreadable' | null {
  const durationMs = parseDurationMs(text);
  if (durationMs === null) return 'durationUnreadable';
  return durationMs === 0 ? 'entryTooShort' : findRangeError({ start: 0, end: durationMs });
}

/** Returns the values that change when `durationText` is typed. */
export function getDurationValues(range: TimeRange, durationText: string) {
  const durationMs = findDurationError(durationText) ? null : parseDurationMs(durationText);
  return { durationText, end: durationMs === null ? range.end : range.start + durationMs };
}

/** Creates the entry `id` from `values`; with `savedValues`, updates only what differs from them. */
export function buildEntryFormChange(
  id: string,
  values: EntryFormValues,
  savedValues: EntryFormValues | null,
): Change {
  const { durationText, ...fields } = values;
  return savedValues
    ? buildEntryUpdate(id, getChangedFields(savedValues, fields))
    : { type: 'create', collection: 'timeEntries', id, fields: buildEntryFields(fields) };
}
