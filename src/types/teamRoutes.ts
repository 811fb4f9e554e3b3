import type { Membership } from '../domain/callables/ensureWorkspace';
import type { PromptParams } from './prompt';

export type TeamRoutes = {
  Workspaces: undefined;
  NewWorkspace: PromptParams;
  RenameWorkspace: PromptParams & { isForInvitation?: boolean };
  Team: undefined;
  TeamMember: { userId: string };
  InviteMember: undefined;
  ProjectMembers: { projectId: string };
};

export type TeamResults = {
  NewWorkspace: Membership;
  RenameWorkspace: true;
};
