import type { z } from 'zod';

import {
  membershipSchema,
  type ENSURE_WORKSPACE,
  type Membership,
} from '../../../src/domain/callables/ensureWorkspace';
import { getMemberId, type Member, type Role } from '../../../src/domain/documents/member';
import {
  DEFAULT_WORKSPACE_SETTINGS,
  type Workspace,
} from '../../../src/domain/documents/workspace';
import type { Caller } from '../platform/callers';
import { buildSyncFields, getCollection } from '../platform/documents';

export function getMemberReference(workspaceId: string, userId: string) {
  return getCollection('members').doc(getMemberId(workspaceId, userId));
}

export function buildNewWorkspace(
  id: string,
  fields: z.output<typeof ENSURE_WORKSPACE.request> & Pick<Workspace, 'owner_id' | 'plan'>,
): Workspace {
  return { ...buildSyncFields(id, id), ...DEFAULT_WORKSPACE_SETTINGS, ...fields };
}

export function buildActiveMember(workspaceId: string, user: Caller, role: Role): Member {
  return {
    ...buildSyncFields(getMemberId(workspaceId, user.id), workspaceId),
    user_id: user.id,
    role,
    status: 'active',
    invite_email: user.email,
    removed_by: null,
  };
}

/** Returns the member document of `userId` in each workspace that they are an active member of. */
export async function readActiveMembers(userId: string): Promise<Member[]> {
  const { docs } = await getCollection('members')
    .where('user_id', '==', userId)
    .where('status', '==', 'active')
    .get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readMemberships(userId: string): Promise<Membership[]> {
  const members = await readActiveMembers(userId);
  const memberships = await Promise.all(
    members.map(async (member) => {
      const workspace = (await getCollection('workspaces').doc(member.workspace_id).get()).data();
      return workspace ? [membershipSchema.parse({ workspace, member })] : [];
    }),
  );
  return memberships.flat();
}
