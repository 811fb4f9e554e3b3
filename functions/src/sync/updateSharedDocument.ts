import { getFirestore } from 'firebase-admin/firestore';

import {
  UPDATE_CONTRACTS,
  type SharedCollection,
} from '../../../src/domain/callables/updateSharedDocument';
import type { DocumentEdit } from '../../../src/domain/changes/change';
import { checkPermissions } from '../../../src/domain/changes/checkPermissions';
import { checkPlan } from '../../../src/domain/changes/checkPlan';
import { mergeWrite } from '../../../src/domain/sync/mergeVersions';
import {
  createDocumentTables,
  type DocumentTables,
} from '../../../src/domain/tables/documentTables';
import { authorizeMember } from '../platform/authorization';
import { createUserCallable } from '../platform/callables';
import { getCollection } from '../platform/documents';
import { createFailure } from '../platform/failures';

/** Reads the projects that a todo belongs to before and after `edit`, if they are in its workspace. */
async function readTodoProjects(edit: DocumentEdit): Promise<DocumentTables> {
  const tables = createDocumentTables();
  if (edit.collection !== 'todos') return tables;
  const { before = edit.after, after } = edit;
  for (const projectId of new Set([before.project_id, after.project_id])) {
    const project = (await getCollection('projects').doc(projectId).get()).data();
    if (project?.workspace_id === after.workspace_id) tables.projects.put(project);
  }
  return tables;
}

/** Applies the role and plan checks that the app applies, in the stored document's workspace. */
async function authorizeEdit(userId: string, edit: DocumentEdit): Promise<void> {
  const { id, workspace_id: workspaceId } = edit.after;
  const access = await authorizeMember(userId, workspaceId, { feature: 'sync' });
  const tables = await readTodoProjects(edit);
  const context = { ...access, tables, isHistoryLoaded: false, now: Date.now() };

  // The inverse edit covers the project that a todo leaves.
  const inverseEdit = { ...edit, before: edit.after, after: edit.before } as DocumentEdit;
  if (checkPermissions([edit, inverseEdit], context))
    throw createFailure(
      'forbidden',
      `Role ${access.member.role} cannot edit ${edit.collection}/${id}`,
    );
  if (checkPlan([edit], context))
    throw createFailure(
      'planRequired',
      `Plan ${access.workspace.plan} does not allow this edit of ${edit.collection}/${id}`,
    );
}

/** Returns the callable that lets a colleague of the owner edit a document of `collection`. */
function createUpdateCallable(collection: SharedCollection) {
  return createUserCallable(
    UPDATE_CONTRACTS[collection],
    ({ fields, ...syncFields }, { caller }) => {
      const reference = getCollection(collection).doc(syncFields.id);

      return getFirestore().runTransaction(async (transaction) => {
        const stored = (await transaction.get(reference)).data();
        if (!stored) throw createFailure('notFound', `${reference.path} does not exist`);
        const incoming = { ...stored, ...fields, ...syncFields };
        await authorizeEdit(caller.id, {
          collection,
          before: stored,
          after: incoming,
        } as DocumentEdit);

        const merged = mergeWrite(collection, stored, incoming);
        if (merged !== stored) transaction.set(reference, merged);
        return { ...merged, synced_at: Date.now(), sync_error: null };
      });
    },
  );
}

export const updateClient = createUpdateCallable('clients');
export const updateProject = createUpdateCallable('projects');
export const updateRate = createUpdateCallable('rates');
export const updateTodo = createUpdateCallable('todos');
