import { buildEdits } from '../changes/buildEdits';
import type { Change, DocumentEdit } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { listAfterEdits } from '../changes/listAfterEdits';
import { groupEntriesByClient } from '../clients/clientEntries';
import { getUnbilledTime } from '../clients/unbilledTime';
import { excludeTombstone } from '../documents/collections';
import { getRateId } from '../documents/rate';
import type { TimeEntry } from '../documents/timeEntry';
import type { ExactAmount } from '../money/exactAmount';
import { listProjectEntries } from '../projects/projectEntries';
import { ALL_TIME, aggregateEntries } from './aggregateEntries';
import type { Pricing } from './pricing';
import { getProjectFigures } from './projectFigures';
import { selectPricing } from './selectPricing';
import { EMPTY_TOTALS } from './totals';

export interface AmountPreview {
  before: ExactAmount;
  after: ExactAmount;
}

/** Changes that would be refused alter nothing, so they have no edits. */
function listEdits(changes: readonly Change[], context: ChangeContext): DocumentEdit[] {
  const result = buildEdits(changes, context);
  return result.status === 'ok' ? result.edits : [];
}

function getPricingAfter(edits: DocumentEdit[], context: ChangeContext): Pricing {
  const pricing = selectPricing(context);
  const projects = new Map(pricing.projects);
  const rates = new Map(pricing.rates);
  for (const { collection, after } of edits) {
    if (collection === 'projects') projects.set(after.id, after);
    if (collection === 'rates') rates.set(after.id, after);
  }
  return { ...pricing, projects, rates };
}

function listAffectedProjectIds(edits: DocumentEdit[], context: ChangeContext): string[] {
  const affectedIds = new Set(
    edits.flatMap(({ collection, before, after }) =>
      collection === 'timeEntries' ? [before?.project_id, after.project_id] : [after.id],
    ),
  );
  const hasEditedRate = (subjectId: string | null) =>
    subjectId !== null && affectedIds.has(getRateId(context.workspace.id, subjectId));
  return context.tables.projects
    .list()
    .filter(
      ({ id, client_id }) => affectedIds.has(id) || hasEditedRate(id) || hasEditedRate(client_id),
    )
    .map((project) => project.id);
}

function sumRevenue(entries: TimeEntry[], pricing: Pricing, projectIds: string[]): ExactAmount {
  const { byProject } = aggregateEntries(entries, pricing, { periods: [ALL_TIME] });
  let revenue = 0n;
  for (const projectId of projectIds) {
    const project = excludeTombstone(pricing.projects.get(projectId));
    const totals = byProject.get(projectId)?.total ?? EMPTY_TOTALS;
    if (project) revenue += getProjectFigures(pricing, project, totals).revenue;
  }
  return revenue;
}

function sumUnbilled(entries: TimeEntry[], pricing: Pricing, context: ChangeContext): ExactAmount {
  let unbilled = 0n;
  groupEntriesByClient(entries, pricing).forEach((clientEntries, clientId) => {
    const billedThrough = context.tables.clients.get(clientId)?.billed_through ?? null;
    unbilled += getUnbilledTime(clientEntries, pricing, billedThrough).total.revenue;
  });
  return unbilled;
}

/**
 * Returns the whole-life revenue and the unbilled value of the projects that `changes` affect,
 * without applying them.
 */
export function previewRevenue(
  changes: readonly Change[],
  context: ChangeContext,
): { revenue: AmountPreview; unbilled: AmountPreview } {
  const edits = listEdits(changes, context);
  const projectIds = listAffectedProjectIds(edits, context);
  const entries = listProjectEntries(context.tables, projectIds);
  const entriesAfter = listAfterEdits('timeEntries', entries, edits);
  const pricing = selectPricing(context);
  const pricingAfter = getPricingAfter(edits, context);
  return {
    revenue: {
      before: sumRevenue(entries, pricing, projectIds),
      after: sumRevenue(entriesAfter, pricingAfter, projectIds),
    },
    unbilled: {
      before: sumUnbilled(entries, pricing, context),
      after: sumUnbilled(entriesAfter, pricingAfter, context),
    },
  };
}

/** Returns the cost of all the work of `userId`, without applying the rate `changes`. */
export function previewCost(
  changes: readonly Change[],
  context: ChangeContext,
  userId: string,
): AmountPreview {
  const entries = context.tables.timeEntries.list();
  const sumCost = (pricing: Pricing) =>
    aggregateEntries(entries, pricing, { periods: [ALL_TIME], userId }).total.cost;
  return {
    before: sumCost(selectPricing(context)),
    after: sumCost(getPricingAfter(listEdits(changes, context), context)),
  };
}
