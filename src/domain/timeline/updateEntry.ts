import type { Change } from '../changes/change';
import type { TimeEntryFields } from '../documents/timeEntry';

export function buildEntryUpdate(id: string, fields: Partial<TimeEntryFields>): Change {
  return { type: 'update', collection: 'timeEntries', id, fields };
}
