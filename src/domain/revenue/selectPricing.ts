import type { DocumentTables } from '../tables/documentTables';
import type { Pricing } from './pricing';

/** Returns a new object whose fields keep their identity until the documents change. */
export function selectPricing(state: {
  workspace: Pricing['workspace'];
  tables: DocumentTables;
}): Pricing {
  const { workspace, tables } = state;
  return {
    workspace,
    clients: tables.clients.toMapIncludingTombstones(),
    projects: tables.projects.toMapIncludingTombstones(),
    rates: tables.rates.toMapIncludingTombstones(),
  };
}
