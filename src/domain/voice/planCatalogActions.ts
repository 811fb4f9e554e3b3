import type { Change } from '../changes/change';
import { listAfterEdits } from '../changes/listAfterEdits';
import { buildClientCreation } from '../clients/clientChanges';
import { findClientByName, findProjectByName } from '../projects/findByName';
import { buildProjectUpdate } from '../projects/projectChanges';
import { getPresetRange } from '../reports/dateRanges';
import { formatIsoDate } from '../time/days';
import { buildTodoCreation, buildTodoUpdate } from '../todos/todoChanges';
import type { PlanScope } from './catalog';
import type { NameOption, Proposal, ProposalEffect } from './proposal';
import { resolveName } from './resolveName';
import { buildNewProject, resolveClient, resolveTarget } from './resolveTarget';
import type { ActionOfType } from './voiceAction';

function appendChange(effect: ProposalEffect, change: Change): ProposalEffect {
  return { ...effect, changes: [...effect.changes, change] };
}

export function planCreateClient(
  proposal: Proposal,
  { clientName }: ActionOfType<'createClient'>,
  scope: PlanScope,
): ProposalEffect {
  return findClientByName(scope.clients, clientName)
    ? { changes: [], questions: [], note: 'alreadyExists' }
    : { changes: [buildClientCreation(proposal.id, { name: clientName })], questions: [] };
}

export function planCreateProject(
  proposal: Proposal,
  { clientName, projectName }: ActionOfType<'createProject'>,
  scope: PlanScope,
): ProposalEffect {
  const { clientId, effect } = resolveClient(proposal, clientName, true, scope);
  if (effect.error) return effect;
  return findProjectByName(scope.projects, projectName, clientId)
    ? { ...effect, note: 'alreadyExists' }
    : appendChange(effect, buildNewProject(proposal.id, projectName, clientId, scope));
}

export function planProjectStatus(
  proposal: Proposal,
  action: ActionOfType<'setProjectStatus'>,
  scope: PlanScope,
): ProposalEffect {
  const rules = { canCreate: false, project: 'required' } as const;
  const { projectId, effect } = resolveTarget(proposal, action, rules, scope);
  if (projectId === null) return effect;
  return appendChange(effect, buildProjectUpdate(projectId, { status: action.status }));
}

export function planAddTodo(
  proposal: Proposal,
  action: ActionOfType<'addTodo'>,
  scope: PlanScope,
): ProposalEffect {
  const rules = { canCreate: true, project: 'required' } as const;
  const { projectId, effect } = resolveTarget(proposal, action, rules, scope);
  if (projectId === null) return effect;
  const creation = buildTodoCreation(proposal.id, {
    project_id: projectId,
    title: action.title,
    estimate_min: action.estimateMinutes,
    source: 'ai',
    // The offset keeps the todos of one command in their spoken order.
    created_at: scope.now + scope.edits.length,
  });
  return appendChange(effect, creation);
}

function listOpenTodoCandidates(
  clientId: string | null,
  projectId: string | null,
  scope: PlanScope,
): NameOption[] {
  const todos = listAfterEdits('todos', scope.tables.todos.list(), scope.edits);
  return scope.projects
    .filter((project) => projectId === null || project.id === projectId)
    .filter((project) => clientId === null || project.client_id === clientId)
    .flatMap((project) =>
      todos
        .filter((todo) => todo.project_id === project.id && todo.status === 'open')
        .map(({ id, title }) => ({ kind: 'existing', id, name: title, parentName: project.name })),
    );
}

export function planCompleteTodo(
  proposal: Proposal,
  action: ActionOfType<'completeTodo'>,
  scope: PlanScope,
): ProposalEffect {
  const rules = { canCreate: false, project: 'filter' } as const;
  const { clientId, projectId, effect } = resolveTarget(proposal, action, rules, scope);
  if (effect.error) return effect;
  const { option, questions } = resolveName(proposal, {
    subject: 'todo',
    spokenName: action.title,
    candidates: listOpenTodoCandidates(clientId, projectId, scope),
    newName: null,
    isOptional: false,
  });
  return {
    changes: option ? [buildTodoUpdate(option.id, { status: 'done' })] : [],
    questions: [...effect.questions, ...questions],
    names: option ? { project: option.parentName, todo: option.name } : effect.names,
    error: option ? undefined : { status: 'unanswered' },
  };
}

export function planReport(
  proposal: Proposal,
  action: ActionOfType<'showReport'>,
  scope: PlanScope,
): ProposalEffect {
  const rules = { canCreate: false, project: 'filter' } as const;
  const { clientId, projectId, effect } = resolveTarget(proposal, action, rules, scope);
  const range =
    typeof action.period === 'string'
      ? getPresetRange(action.period, formatIsoDate(scope.now), scope.workspace.week_start)
      : action.period;
  return {
    ...effect,
    report: { ...range, clientId: clientId ?? undefined, projectId: projectId ?? undefined },
  };
}
