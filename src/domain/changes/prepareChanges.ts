import { buildEdits } from './buildEdits';
import type { Change, DocumentEdit, Refusal } from './change';
import type { ChangeContext } from './changeContext';
import { checkIntegrity } from './checkIntegrity';
import { checkPermissions } from './checkPermissions';
import { checkPlan } from './checkPlan';

/** Validates `changes` as a whole against schema, role, plan and integrity. Alters nothing. */
export function prepareChanges(
  changes: readonly Change[],
  context: ChangeContext,
): { status: 'ok'; edits: DocumentEdit[] } | Refusal {
  const result = buildEdits(changes, context);
  if (result.status !== 'ok') return result;
  return (
    checkPermissions(result.edits, context) ??
    checkPlan(result.edits, context) ??
    checkIntegrity(result.edits, context) ??
    result
  );
}
