import { timeEntryFieldsSchema, type TimeEntry } from '../documents/timeEntry';
import type { Change, DocumentEdit } from './change';
import { getChangedFields, pickEditableFields } from './editableFields';

export function getTimerCopyId(timerId: string): string {
  return `${timerId}-r`;
}

/** Sync never clears an `end`, so a stopped timer is replaced by a running copy with another id. */
function restartTimer(timer: TimeEntry): Change[] {
  const fields = timeEntryFieldsSchema.parse(pickEditableFields('timeEntries', timer));
  return [
    { type: 'delete', collection: 'timeEntries', id: timer.id },
    { type: 'create', collection: 'timeEntries', id: getTimerCopyId(timer.id), fields },
  ];
}

function invertEdit({ collection, before, after }: DocumentEdit): Change[] {
  const { id } = after;
  if (!before || before.deleted_at !== null) return [{ type: 'delete', collection, id }];
  if (collection === 'timeEntries' && before.end === null && after.end !== null)
    return restartTimer(before);

  const fields = getChangedFields(
    pickEditableFields(collection, after),
    pickEditableFields(collection, before),
  );
  // A lock is final: the server accepts only locked events from a device.
  delete fields.locked;
  if ('start' in fields && 'utc_offset_min' in before)
    fields.utc_offset_min = before.utc_offset_min;

  const update: Change = { type: 'update', collection, id, fields };
  return after.deleted_at === null ? [update] : [{ type: 'restore', collection, id }, update];
}

/** Returns the changes that undo `edits`. They set only the fields that `edits` changed. */
export function invertEdits(edits: readonly DocumentEdit[]): Change[] {
  return edits.flatMap(invertEdit);
}
