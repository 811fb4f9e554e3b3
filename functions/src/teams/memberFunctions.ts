import {
  CHANGE_MEMBER_ROLE,
  LEAVE_WORKSPACE,
  REMOVE_MEMBER,
} from '../../../src/domain/callables/teams';
import { hasFeature } from '../../../src/domain/plans/entitlements';
import { createWorkspaceCallable } from '../platform/callables';
import { createFailure } from '../platform/failures';
import { endMembership, updateMember } from './updateMember';

// Reducing someone's access works on every plan.

export const changeMemberRole = createWorkspaceCallable(
  CHANGE_MEMBER_ROLE,
  { role: 'admin' },
  ({ userId, role }, { workspace, caller }) => {
    if (role === 'admin' && !hasFeature(workspace.plan, 'members'))
      throw createFailure('planRequired', `Plan ${workspace.plan} does not allow a promotion`);
    return updateMember({ workspaceId: workspace.id, userId, callerId: caller.id }, { role });
  },
);

export const removeMember = createWorkspaceCallable(
  REMOVE_MEMBER,
  { role: 'admin' },
  ({ workspaceId, userId }, { caller }) =>
    endMembership({ workspaceId, userId, callerId: caller.id }),
);

export const leaveWorkspace = createWorkspaceCallable(
  LEAVE_WORKSPACE,
  {},
  ({ workspaceId }, { caller }) =>
    endMembership({ workspaceId, userId: caller.id, callerId: caller.id }),
);
