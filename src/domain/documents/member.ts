import type { SyncFields } from './fields';

export const ROLES = ['owner', 'admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

/** Written only by the server. */
export interface Member extends SyncFields {
  user_id: string;
  role: Role;
  status: (typeof MEMBER_STATUSES)[number];
  invite_email: string;
  /** The user who ended the membership: `user_id` when the member left. */
  removed_by: string | null;
}

export function getMemberId(workspaceId: string, userId: string): string {
  return `${workspaceId}_${userId}`;
}

/** The workspace's owner counts as an admin. */
export function isAdminRole(role: Role): boolean {
  return role !== 'member';
}
