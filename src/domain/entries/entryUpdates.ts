import type { Change } from '../changes/change';
import type { TimeEntry, TimeEntryFields } from '../documents/timeEntry';

export function buildEntryUpdate(id: string, fields: Partial<TimeEntryFields>): Change {
  return { type: 'update', collection: 'timeEntries', id, fields };
}

export function buildEntryUpdates(
  entries: readonly TimeEntry[],
  fields: Partial<TimeEntryFields>,
): Change[] {
  return entries.map(({ id }) => buildEntryUpdate(id, fields));
}
