import {
  FIELD_SCHEMAS,
  OWNER_FIELDS,
  getDocumentPath,
  type WritableCollection,
} from '../documents/collections';
import type { SyncFields } from '../documents/fields';
import { getUtcOffsetMinutes } from '../time/days';
import type { Change, DocumentEdit, Refusal } from './change';
import type { ChangeContext } from './changeContext';
import { getChangedFields, pickEditableFields } from './editableFields';

interface DraftEdit {
  collection: WritableCollection;
  before: SyncFields | undefined;
  after: SyncFields;
}

function createBlankDocument(change: Change, context: ChangeContext): SyncFields {
  return {
    id: change.id,
    workspace_id: context.workspace.id,
    [OWNER_FIELDS[change.collection]]: context.member.user_id,
    updated_at: 0,
    deleted_at: null,
    synced_at: null,
    sync_error: null,
  };
}

/** A spread can put any key in `change.fields`, and the rules refuse a document with an unknown one. */
function getAssignedFields(change: Change, now: number): object {
  switch (change.type) {
    case 'create':
      return { deleted_at: null, ...pickEditableFields(change.collection, change.fields) };
    case 'update': {
      const fields = pickEditableFields(change.collection, change.fields);
      return change.collection === 'timeEntries' && change.fields.start !== undefined
        ? { utc_offset_min: getUtcOffsetMinutes(change.fields.start), ...fields }
        : fields;
    }
    case 'stop':
      return { end: change.end };
    case 'delete':
      return { deleted_at: now };
    case 'restore':
      return { deleted_at: null };
  }
}

function hasEffect({ collection, before, after }: DraftEdit): boolean {
  if (!before || (before.deleted_at === null) !== (after.deleted_at === null)) return true;
  const changedFields = getChangedFields(
    pickEditableFields(collection, before),
    pickEditableFields(collection, after),
  );
  return Object.keys(changedFields).length > 0;
}

/** Turns `changes` into one stamped, schema-valid edit for each document that they alter. */
export function buildEdits(
  changes: readonly Change[],
  context: ChangeContext,
): { status: 'ok'; edits: DocumentEdit[] } | Refusal {
  const drafts = new Map<string, DraftEdit>();

  for (const change of changes) {
    const path = getDocumentPath(change.collection, change.id);
    const before = context.tables[change.collection].getIncludingTombstone(change.id);
    const current = drafts.get(path)?.after ?? before;
    const isEditOfTombstone =
      current?.deleted_at !== null && (change.type === 'update' || change.type === 'stop');
    if (change.type !== 'create' && (!current || isEditOfTombstone)) {
      return { status: 'invalid', reason: 'documentMissing', field: null };
    }

    const base = current ?? createBlankDocument(change, context);
    const updatedAt =
      change.type === 'stop' ? base.updated_at : Math.max(context.now, base.updated_at + 1);
    // With spreads, V8 takes several times as long to add the fields of a new document.
    const after = Object.assign({}, base, getAssignedFields(change, context.now), {
      updated_at: updatedAt,
      synced_at: null,
      sync_error: null,
    });
    drafts.set(path, { collection: change.collection, before, after });
  }

  for (const draft of drafts.values()) {
    const parsed = FIELD_SCHEMAS[draft.collection].safeParse(
      pickEditableFields(draft.collection, draft.after),
    );
    const issue = parsed.error?.issues[0];
    if (issue)
      return { status: 'invalid', reason: issue.message, field: issue.path[0]?.toString() ?? null };
    // Parsing also normalises: it trims names.
    Object.assign(draft.after, parsed.data);
  }

  // Each draft has passed its collection's schema, which the compiler cannot follow.
  return { status: 'ok', edits: [...drafts.values()].filter(hasEffect) as DocumentEdit[] };
}
