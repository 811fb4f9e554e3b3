import type { Change, DocumentEdit } from '../changes/change';
import { prepareChanges } from '../changes/prepareChanges';
import { getCatalog, type PlanContext, type PlanScope } from './catalog';
import {
  planAddTodo,
  planCompleteTodo,
  planCreateClient,
  planCreateProject,
  planProjectStatus,
  planReport,
} from './planCatalogActions';
import { planLogTime, planStartTimer, planStopTimer } from './planTimeActions';
import type { Proposal, ProposalEffect, ProposalPlan } from './proposal';

function planAction(
  proposal: Proposal,
  scope: PlanScope,
  laterProposals: readonly Proposal[],
): ProposalEffect {
  const { action } = proposal;
  switch (action.type) {
    case 'createClient':
      return planCreateClient(proposal, action, scope);
    case 'createProject':
      return planCreateProject(proposal, action, scope);
    case 'logTime':
      return planLogTime(proposal, action, scope, laterProposals);
    case 'startTimer':
      return planStartTimer(proposal, action, scope);
    case 'stopTimer':
      return planStopTimer(scope);
    case 'addTodo':
      return planAddTodo(proposal, action, scope);
    case 'completeTodo':
      return planCompleteTodo(proposal, action, scope);
    case 'setProjectStatus':
      return planProjectStatus(proposal, action, scope);
    case 'showReport':
      return planReport(proposal, action, scope);
  }
}

/**
 * Returns the changes of each of `proposals`, or the error that blocks it. Each one is validated
 * together with the valid ones before it, and can use the documents that they create.
 */
export function planProposals(
  proposals: readonly Proposal[],
  context: PlanContext,
): ProposalPlan[] {
  const validChanges: Change[] = [];
  let edits: readonly DocumentEdit[] = [];

  return proposals.map((proposal, index) => {
    const scope = { ...context, ...getCatalog(context, edits), edits };
    const plan = { ...proposal, ...planAction(proposal, scope, proposals.slice(index + 1)) };
    if (plan.error) return plan;

    const result = prepareChanges([...validChanges, ...plan.changes], context);
    if (result.status !== 'ok') return { ...plan, error: result };
    validChanges.push(...plan.changes);
    edits = result.edits;
    return plan;
  });
}
