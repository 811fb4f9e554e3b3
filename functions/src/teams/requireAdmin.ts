import type { Transaction } from 'firebase-admin/firestore';

import { getAccessLevel } from '../../../src/domain/sync/syncQueries';
import { createFailure } from '../platform/failures';
import { getMemberReference } from '../workspaces/memberships';

/**
 * Repeats a callable's role check inside `transaction`. Otherwise a request that is in flight during
 * the demotion or removal of `userId` could still grant access, to that user too.
 */
export async function requireAdmin(
  transaction: Transaction,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const member = (await transaction.get(getMemberReference(workspaceId, userId))).data();
  if (!member || getAccessLevel(member) !== 'admin')
    throw createFailure('forbidden', `User ${userId} is not an admin of workspace ${workspaceId}`);
}
