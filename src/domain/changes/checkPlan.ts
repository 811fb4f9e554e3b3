import type { Client } from '../documents/client';
import type { Project } from '../documents/project';
import { FREE_LIMITS, hasFeature, type PaidFeature } from '../plans/entitlements';
import type { DocumentEdit, Refusal } from './change';
import type { ChangeContext } from './changeContext';
import { listAfterEdits } from './listAfterEdits';

export function isClientCounted(client: Client | undefined): boolean {
  return client?.deleted_at === null && !client.archived;
}

export function isProjectCounted(project: Project | undefined): boolean {
  return project?.deleted_at === null && project.status !== 'archived';
}

/** Returns the feature that `edit` starts to use. Data that already uses one stays editable. */
function getUsedFeature({ collection, before, after }: DocumentEdit): PaidFeature | null {
  if (after.deleted_at !== null) return null;
  switch (collection) {
    case 'projects':
      return after.billing === 'fixed' && before?.billing !== 'fixed' ? 'fixedPrice' : null;
    case 'rates':
      return after.fixed_price !== null && after.fixed_price !== before?.fixed_price
        ? 'fixedPrice'
        : null;
    case 'externalCalendars':
    case 'externalEvents':
      return 'calendars';
    default:
      return null;
  }
}

function findExceededLimit(
  edits: readonly DocumentEdit[],
  { tables }: ChangeContext,
): PaidFeature | null {
  const addsClient = edits.some(
    ({ collection, before, after }) =>
      collection === 'clients' && isClientCounted(after) && !isClientCounted(before),
  );
  if (addsClient) {
    const clients = listAfterEdits('clients', tables.clients.list(), edits);
    if (clients.filter(isClientCounted).length > FREE_LIMITS.activeClientCount)
      return 'unlimitedClients';
  }

  const addsProject = edits.some(
    ({ collection, before, after }) =>
      collection === 'projects' && isProjectCounted(after) && !isProjectCounted(before),
  );
  if (addsProject) {
    const projects = listAfterEdits('projects', tables.projects.list(), edits);
    if (projects.filter(isProjectCounted).length > FREE_LIMITS.activeProjectCount)
      return 'unlimitedProjects';
  }
  return null;
}

export function checkPlan(edits: readonly DocumentEdit[], context: ChangeContext): Refusal | null {
  const feature = [...edits.map(getUsedFeature), findExceededLimit(edits, context)].find(
    (candidate) => candidate !== null && !hasFeature(context.workspace.plan, candidate),
  );
  return feature ? { status: 'planRequired', feature } : null;
}
