import type { DocumentEdit } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { checkPermissions } from '../changes/checkPermissions';
import { checkPlan } from '../changes/checkPlan';
import type { SyncFields } from '../documents/fields';
import { hasFeature } from '../plans/entitlements';
import type { WritableRecord } from './pendingRecords';

/** The values of `sync_error`. */
export const REFUSAL_REASONS = ['role', 'projectNotAssigned', 'plan', 'invalid'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** Returns why the server would refuse every write, or null. Writes stay pending meanwhile. */
export function findUploadRestriction({
  workspace,
  member,
}: Pick<ChangeContext, 'workspace' | 'member'>): 'removed' | 'teamPlan' | 'syncPlan' | null {
  if (member.status !== 'active') return 'removed';
  if (member.role !== 'owner' && !hasFeature(workspace.plan, 'members')) return 'teamPlan';
  return hasFeature(workspace.plan, 'sync') ? null : 'syncPlan';
}

/** Returns why the server refused to replace `stored` with `record`; the rules give no reason. */
export function getRefusalReason(
  { collection, document }: WritableRecord,
  stored: SyncFields | undefined,
  context: ChangeContext,
): RefusalReason {
  const edits = [{ collection, before: stored, after: document } as DocumentEdit];
  if (checkPermissions(edits, context))
    return collection === 'timeEntries' || collection === 'todos' ? 'projectNotAssigned' : 'role';
  return checkPlan(edits, context) ? 'plan' : 'invalid';
}
