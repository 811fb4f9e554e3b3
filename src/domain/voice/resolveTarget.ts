import { buildClientCreation } from '../clients/clientChanges';
import { isAdminRole } from '../documents/member';
import { buildProjectCreation } from '../projects/projectChanges';
import type { PlanScope } from './catalog';
import type { NameOption, Proposal, ProposalEffect } from './proposal';
import { NO_SELECTION, resolveName } from './resolveName';
import type { SpokenNames } from './voiceAction';

/** The client and project of an action. `effect` creates those that are new. */
interface Target {
  clientId: string | null;
  projectId: string | null;
  effect: ProposalEffect;
}

interface TargetRules {
  canCreate: boolean;
  /** With `optional`, naming only a client asks for one of its projects. With `filter`, it does not. */
  project: 'required' | 'optional' | 'filter';
}

function getDocumentId(option: NameOption | undefined): string | null {
  return option && option.kind !== 'none' ? option.id : null;
}

export function buildNewProject(
  id: string,
  name: string,
  clientId: string | null,
  scope: PlanScope,
) {
  const color = scope.pickProjectColor(scope.projects.map((project) => project.color));
  return buildProjectCreation(id, { name, color, client_id: clientId });
}

export function resolveClient(
  proposal: Proposal,
  spokenName: string | null,
  canCreate: boolean,
  { clients, member }: PlanScope,
): Target {
  const { option, questions } =
    spokenName === null
      ? NO_SELECTION
      : resolveName(proposal, {
          subject: 'client',
          spokenName,
          candidates: clients.map(({ id, name, archived }) => ({
            kind: 'existing',
            id,
            name,
            isArchived: archived,
          })),
          newName: canCreate && isAdminRole(member.role) ? spokenName : null,
          isOptional: false,
        });
  return {
    clientId: getDocumentId(option),
    projectId: null,
    effect: {
      changes:
        option?.kind === 'new' ? [buildClientCreation(option.id, { name: option.name })] : [],
      questions,
      names: { client: option?.name },
      error: option ? undefined : { status: 'unanswered' },
    },
  };
}

function listProjectCandidates(
  clientId: string | null,
  { clients, projects }: PlanScope,
): NameOption[] {
  return projects
    .filter((project) => clientId === null || project.client_id === clientId)
    .map(({ id, name, status, client_id }) => ({
      kind: 'existing',
      id,
      name,
      parentName: clients.find((client) => client.id === client_id)?.name,
      isArchived: status === 'archived',
    }));
}

/** Returns the name of the project that earlier proposals created for `clientId`, if there is only one. */
function findCreatedProjectName(
  clientId: string | null,
  { projects, tables }: PlanScope,
): string | null {
  const [project, ...otherProjects] = projects.filter(
    ({ id, client_id }) => client_id === clientId && !tables.projects.get(id),
  );
  return project && otherProjects.length === 0 ? project.name : null;
}

/** Resolves `clientName`, and then `projectName` among that client's projects. */
export function resolveTarget(
  proposal: Proposal,
  { clientName, projectName }: SpokenNames,
  rules: TargetRules,
  scope: PlanScope,
): Target {
  const clientTarget = resolveClient(proposal, clientName, rules.canCreate, scope);
  const { clientId, effect } = clientTarget;
  const needsProject =
    projectName !== null ||
    rules.project === 'required' ||
    (rules.project === 'optional' && clientId !== null);
  if (effect.error || !needsProject) return clientTarget;

  const canCreate = rules.canCreate && isAdminRole(scope.member.role);
  const { option, questions } = resolveName(proposal, {
    subject: 'project',
    spokenName: projectName ?? findCreatedProjectName(clientId, scope),
    candidates: listProjectCandidates(clientId, scope),
    // Time reaches a client only through a project, so the client's name serves as a default.
    newName: canCreate ? projectName || effect.names?.client || null : null,
    isOptional: rules.project === 'optional',
  });
  const creations =
    option?.kind === 'new' ? [buildNewProject(option.id, option.name, clientId, scope)] : [];
  return {
    clientId,
    projectId: getDocumentId(option),
    effect: {
      changes: [...effect.changes, ...creations],
      questions: [...effect.questions, ...questions],
      names: {
        client: option && option.kind !== 'new' ? option.parentName : effect.names?.client,
        project: option?.name,
      },
      error: option ? undefined : { status: 'unanswered' },
    },
  };
}
