import type { Project } from '../documents/project';
import type { TimeEntryFields } from '../documents/timeEntry';
import { getUtcOffsetMinutes } from '../time/days';

export type NewEntryInput = Pick<TimeEntryFields, 'start' | 'end'> & Partial<TimeEntryFields>;

/** Completes `input` with the defaults of a new entry. */
export function buildEntryFields(input: NewEntryInput): TimeEntryFields {
  return {
    project_id: null,
    task_id: null,
    description: '',
    billable: true,
    is_break: false,
    source: 'manual',
    external_event_id: null,
    utc_offset_min: getUtcOffsetMinutes(input.start),
    ...input,
  };
}

/** Returns the fields that an entry takes when it is created in, or moved to, `project`. */
export function getProjectAssignmentFields(
  project: Pick<Project, 'id' | 'billable'> | null,
): Pick<TimeEntryFields, 'project_id' | 'task_id' | 'billable'> {
  return { project_id: project?.id ?? null, task_id: null, billable: project?.billable ?? true };
}
