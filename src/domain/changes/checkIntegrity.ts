import { excludeTombstone } from '../documents/collections';
import type { DocumentEdit, Refusal } from './change';
import type { ChangeContext } from './changeContext';
import { listAfterEdits } from './listAfterEdits';

type Edits = readonly DocumentEdit[];

function findSecondTimer(edits: Edits, { member, tables }: ChangeContext): string | null {
  const startsTimer = edits.some(
    ({ collection, before, after }) =>
      collection === 'timeEntries' &&
      excludeTombstone(after)?.end === null &&
      excludeTombstone(before)?.end !== null,
  );
  if (!startsTimer) return null;
  const runningEntries = listAfterEdits(
    'timeEntries',
    tables.timeEntries.listRunning(),
    edits,
  ).filter((entry) => entry.end === null && entry.user_id === member.user_id);
  return runningEntries.length > 1 ? 'timerAlreadyRunning' : null;
}

function getDeletedIds(collection: 'clients' | 'projects', edits: Edits): Set<string | null> {
  const deletions = edits.filter(
    (edit) => edit.collection === collection && edit.after.deleted_at !== null,
  );
  return new Set(deletions.map((edit) => edit.after.id));
}

/** Deleting never deletes time, so a parent can go only when nothing refers to it. */
function findReferencedDeletion(
  edits: Edits,
  { tables, isHistoryLoaded }: ChangeContext,
): string | null {
  const deletedProjectIds = getDeletedIds('projects', edits);
  if (deletedProjectIds.size > 0) {
    if (!isHistoryLoaded) return 'historyLoading';
    const entries = listAfterEdits('timeEntries', tables.timeEntries.list(), edits);
    if (entries.some((entry) => deletedProjectIds.has(entry.project_id)))
      return 'projectHasEntries';
  }

  const deletedClientIds = getDeletedIds('clients', edits);
  if (deletedClientIds.size > 0) {
    const projects = listAfterEdits('projects', tables.projects.list(), edits);
    if (projects.some((project) => deletedClientIds.has(project.client_id)))
      return 'clientHasProjects';
  }
  return null;
}

function findMissingParent(edits: Edits, { tables }: ChangeContext): string | null {
  const editedIds = new Set(
    edits.filter(({ after }) => after.deleted_at === null).map(({ after }) => after.id),
  );
  const isMissing = (collection: 'clients' | 'projects', id: string | null) =>
    id !== null && !editedIds.has(id) && !tables[collection].get(id);

  for (const { collection, before, after } of edits) {
    if (after.deleted_at !== null) continue;
    if (collection === 'timeEntries' || collection === 'todos') {
      const isNewReference = after.project_id !== excludeTombstone(before)?.project_id;
      if (isNewReference && isMissing('projects', after.project_id)) return 'projectMissing';
    }
    if (collection === 'projects') {
      const isNewReference = after.client_id !== excludeTombstone(before)?.client_id;
      if (isNewReference && isMissing('clients', after.client_id)) return 'clientMissing';
    }
  }
  return null;
}

/** Checks the rules that span several documents. */
export function checkIntegrity(edits: Edits, context: ChangeContext): Refusal | null {
  const reason =
    findSecondTimer(edits, context) ??
    findReferencedDeletion(edits, context) ??
    findMissingParent(edits, context);
  return reason ? { status: 'invalid', reason, field: null } : null;
}
