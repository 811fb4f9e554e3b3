import type { Change } from '../changes/change';
import type { Project } from '../documents/project';
import type { TimeEntry } from '../documents/timeEntry';
import { getProjectAssignmentFields } from '../entries/entryFields';
import { buildEntryUpdates } from '../entries/entryUpdates';

/** Moves `entries` to `project`. One that is already there keeps its task and billable flag. */
export function buildProjectAssignments(
  entries: readonly TimeEntry[],
  project: Project | null,
): Change[] {
  const fields = getProjectAssignmentFields(project);
  return buildEntryUpdates(
    entries.filter((entry) => entry.project_id !== fields.project_id),
    fields,
  );
}
