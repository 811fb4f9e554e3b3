import type { Change } from '../changes/change';
import { ROLES, type Member } from '../documents/member';
import type { Project } from '../documents/project';

/** Returns the active ones of `members`: the owner, then admins, then members, each by address. */
export function listActiveMembers(members: readonly Member[]): Member[] {
  return members
    .filter((member) => member.status === 'active')
    .sort(
      (first, second) =>
        ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
        first.invite_email.localeCompare(second.invite_email),
    );
}

/** Admins can use every project, so only members are assigned. */
export function listAssignableMembers(members: readonly Member[]): Member[] {
  return listActiveMembers(members).filter((member) => member.role === 'member');
}

export function listAssignableProjects(projects: readonly Project[]): Project[] {
  return projects
    .filter((project) => project.status !== 'archived')
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Assigns `userId` to `project`, or unassigns them if they are assigned. */
export function buildAssignmentToggle(project: Project, userId: string): Change {
  const memberIds = project.member_ids.includes(userId)
    ? project.member_ids.filter((id) => id !== userId)
    : [...project.member_ids, userId];
  return {
    type: 'update',
    collection: 'projects',
    id: project.id,
    fields: { member_ids: memberIds },
  };
}
