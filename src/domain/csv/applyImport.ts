import type { Change, ChangeResult } from '../changes/change';
import { getRateId } from '../documents/rate';
import type { DocumentTables } from '../tables/documentTables';
import { splitIntoBatches, type IncrementalTask } from './incrementalTask';

/** The part of the store that an import writes through. */
interface ImportTarget {
  workspace: { id: string };
  tables: DocumentTables;
  applyChanges(changes: readonly Change[]): ChangeResult;
}

/** Each after the collections that keep its documents in use. */
const CATALOG_COLLECTIONS = ['todos', 'projects', 'rates', 'clients'] as const;

function listReferencedIds(
  collection: (typeof CATALOG_COLLECTIONS)[number],
  { workspace, tables }: ImportTarget,
): (string | null)[] {
  const { timeEntries, todos, projects } = tables;
  switch (collection) {
    case 'todos':
      return timeEntries.list().map((entry) => entry.task_id);
    case 'projects':
      return [...timeEntries.list(), ...todos.list()].map((document) => document.project_id);
    case 'rates':
      return projects.list().map((project) => getRateId(workspace.id, project.id));
    case 'clients':
      return projects.list().map((project) => project.client_id);
  }
}

/** Applies `changes` until a batch is refused. Returns the inverse of the applied batches. */
function* applyInBatches(
  changes: readonly Change[],
  target: ImportTarget,
): IncrementalTask<{ isComplete: boolean; inverse: Change[] }> {
  const inverse: Change[] = [];
  const batches = splitIntoBatches(changes);
  for (const [index, batch] of batches.entries()) {
    const result = target.applyChanges(batch);
    if (result.status !== 'applied') return { isComplete: false, inverse };
    inverse.push(...result.inverse);
    yield (index + 1) / batches.length;
  }
  return { isComplete: true, inverse };
}

/**
 * Deletes what an import created, and returns whether that was accepted. A todo, project or client
 * that something else has come to use stays.
 */
export function* revertImport(
  inverse: readonly Change[],
  target: ImportTarget,
): IncrementalTask<boolean> {
  const entryDeletions = inverse.filter((change) => change.collection === 'timeEntries');
  const { isComplete } = yield* applyInBatches(entryDeletions, target);
  if (!isComplete) return false;

  for (const collection of CATALOG_COLLECTIONS) {
    const referencedIds = new Set(listReferencedIds(collection, target));
    const deletions = inverse.filter(
      (change) => change.collection === collection && !referencedIds.has(change.id),
    );
    if (target.applyChanges(deletions).status !== 'applied') return false;
    yield 1;
  }
  return true;
}

/** Applies all of `changes` and returns their inverse. After a refusal it reverts and returns null. */
export function* applyImport(
  changes: readonly Change[],
  target: ImportTarget,
): IncrementalTask<Change[] | null> {
  const { isComplete, inverse } = yield* applyInBatches(changes, target);
  if (isComplete) return inverse;
  yield* revertImport(inverse, target);
  return null;
}
