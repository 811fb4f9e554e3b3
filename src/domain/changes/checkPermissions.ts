import { isAdminRole, type Member } from '../documents/member';
import type { Project } from '../documents/project';
import type { DocumentEdit, Refusal } from './change';
import type { ChangeContext } from './changeContext';

/** Admins can use every project; a member only those assigned to them. */
export function canUseProject(member: Member, project: Project | undefined): boolean {
  return isAdminRole(member.role) || (project?.member_ids.includes(member.user_id) ?? false);
}

function isEditAllowed(edit: DocumentEdit, { member, tables }: ChangeContext): boolean {
  switch (edit.collection) {
    case 'workspaces':
      return member.role === 'owner';
    case 'clients':
    case 'projects':
    case 'rates':
      return isAdminRole(member.role);
    case 'todos':
      return canUseProject(member, tables.projects.get(edit.after.project_id));
    case 'timeEntries': {
      const projectId = edit.after.project_id;
      const isProjectAllowed =
        projectId === null ||
        projectId === edit.before?.project_id ||
        canUseProject(member, tables.projects.get(projectId));
      return edit.after.user_id === member.user_id && isProjectAllowed;
    }
    case 'externalCalendars':
    case 'externalEvents':
    case 'voiceCommands':
      return edit.after.user_id === member.user_id;
  }
}

export function checkPermissions(
  edits: readonly DocumentEdit[],
  context: ChangeContext,
): Refusal | null {
  const isAllowed =
    context.member.status === 'active' && edits.every((edit) => isEditAllowed(edit, context));
  return isAllowed ? null : { status: 'forbidden' };
}
