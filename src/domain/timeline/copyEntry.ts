import type { Change } from '../changes/change';
import type { TimeEntry } from '../documents/timeEntry';
import { buildEntryFields } from '../entries/entryFields';
import type { TimeRange } from '../time/ranges';

/** Creates the entry `copyId` over `range`, with the work details of `entry` but no calendar link. */
export function buildCopyChange(entry: TimeEntry, range: TimeRange, copyId: string): Change {
  const { project_id, task_id, description, billable, is_break } = entry;
  const { start, end } = range;
  return {
    type: 'create',
    collection: 'timeEntries',
    id: copyId,
    fields: buildEntryFields({ project_id, task_id, description, billable, is_break, start, end }),
  };
}
