import type { DecodedIdToken } from 'firebase-admin/auth';
import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';

import { getMemberId, isAdminRole, type Member } from '../../../src/domain/documents/member';
import type { Workspace } from '../../../src/domain/documents/workspace';
import { hasFeature, type PaidFeature } from '../../../src/domain/plans/entitlements';
import { requireCaller, type Caller } from './callers';
import { getCollection } from './documents';
import { createFailure } from './failures';

export interface AccessRequirement {
  /** The lowest role allowed; without one, any active member is. */
  role?: 'admin' | 'owner';
  feature?: PaidFeature;
}

export interface WorkspaceAccess {
  workspace: Workspace;
  member: Member;
}

/** Throws unless `userId` is an active member of `workspaceId` and meets `requirement`. */
export async function authorizeMember(
  userId: string,
  workspaceId: string,
  requirement: AccessRequirement,
): Promise<WorkspaceAccess> {
  const [workspaceSnapshot, memberSnapshot] = (await getFirestore().getAll(
    getCollection('workspaces').doc(workspaceId),
    getCollection('members').doc(getMemberId(workspaceId, userId)),
  )) as [DocumentSnapshot<Workspace>, DocumentSnapshot<Member>];
  const workspace = workspaceSnapshot.data();
  const member = memberSnapshot.data();
  if (!workspace || member?.status !== 'active') {
    throw createFailure(
      'forbidden',
      `User ${userId} is not an active member of workspace ${workspaceId}`,
    );
  }

  const { role, feature } = requirement;
  if (
    (role === 'admin' && !isAdminRole(member.role)) ||
    (role === 'owner' && member.role !== 'owner')
  ) {
    throw createFailure('forbidden', `Role ${role} is required, received ${member.role}`);
  }
  // Only the Team plan extends paid features to anyone but the owner.
  const isCoveredByPlan = member.role === 'owner' || hasFeature(workspace.plan, 'members');
  if (feature && !(hasFeature(workspace.plan, feature) && isCoveredByPlan)) {
    throw createFailure(
      'planRequired',
      `Plan ${workspace.plan} does not give ${feature} to role ${member.role}`,
    );
  }
  return { workspace, member };
}

/** Checks `idToken` and the membership concurrently. A revoked token is reported first. */
export async function authorizeCaller(
  idToken: DecodedIdToken,
  workspaceId: string,
  requirement: AccessRequirement,
): Promise<WorkspaceAccess & { caller: Caller }> {
  const callerLookup = requireCaller(idToken);
  const accessLookup = authorizeMember(idToken.uid, workspaceId, requirement);
  await Promise.allSettled([callerLookup, accessLookup]);
  return { caller: await callerLookup, ...(await accessLookup) };
}
