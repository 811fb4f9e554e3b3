import type { Member } from '../../src/domain/documents/member';
import { buildMember, buildWorkspace } from './documents';

const STUDIO = buildWorkspace({
  id: 'studio',
  name: 'Studio',
  owner_id: 'ada',
  plan: 'team',
});

/** Builds the membership of `TEST_USER` in a workspace that someone else owns. */
export function buildStudioMembership(memberFields: Partial<Member> = {}) {
  return {
    workspace: STUDIO,
    member: buildMember({ workspace_id: STUDIO.id, role: 'member', ...memberFields }),
  };
}

/** Builds a reply of `listWorkspaces`. */
export function buildListingReply(fields = {}) {
  return {
    status: 'ok' as const,
    data: { memberships: [], invitations: [], lastInvitedAt: null, ...fields },
  };
}
