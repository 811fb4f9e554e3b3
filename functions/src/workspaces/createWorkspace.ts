import { getFirestore } from 'firebase-admin/firestore';

import { membershipSchema } from '../../../src/domain/callables/ensureWorkspace';
import {
  CREATE_WORKSPACE,
  MAX_OWNED_WORKSPACE_COUNT,
} from '../../../src/domain/callables/workspaces';
import { getHigherPlan, hasFeature } from '../../../src/domain/plans/entitlements';
import { queryOwnedWorkspaces } from '../billing/subscriptions';
import { createUserCallable } from '../platform/callables';
import { getCollection } from '../platform/documents';
import { createFailure } from '../platform/failures';
import { hashDocumentId } from '../platform/hashDocumentId';
import { buildActiveMember, buildNewWorkspace, getMemberReference } from './memberships';

const WORKSPACE_ID_LENGTH = 32;

export const createWorkspace = createUserCallable(
  CREATE_WORKSPACE,
  ({ requestId, ...settings }, { caller }) => {
    // Hashed, so that a caller cannot choose the id of another user's personal workspace.
    const workspaceId = hashDocumentId(`${caller.id}/${requestId}`).slice(0, WORKSPACE_ID_LENGTH);
    const member = buildActiveMember(workspaceId, caller, 'owner');

    return getFirestore().runTransaction(async (transaction) => {
      const { docs } = await transaction.get(queryOwnedWorkspaces(caller.id));
      const ownedWorkspaces = docs.map((snapshot) => snapshot.data());
      const plan = ownedWorkspaces.map((owned) => owned.plan).reduce(getHigherPlan, 'free');
      if (!hasFeature(plan, 'workspaces'))
        throw createFailure('planRequired', `Plan ${plan} allows only one workspace`);

      let workspace = ownedWorkspaces.find(({ id }) => id === workspaceId);
      if (!workspace) {
        if (ownedWorkspaces.length >= MAX_OWNED_WORKSPACE_COUNT)
          return { status: 'workspaceLimit' as const };
        workspace = buildNewWorkspace(workspaceId, { ...settings, owner_id: caller.id, plan });
        transaction.create(getCollection('workspaces').doc(workspaceId), workspace);
        transaction.create(getMemberReference(workspaceId, caller.id), member);
      }
      return {
        status: 'created' as const,
        membership: membershipSchema.parse({ workspace, member }),
      };
    });
  },
);
