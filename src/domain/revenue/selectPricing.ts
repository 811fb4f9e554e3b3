import type { DocumentTables } from '../tables/documentTables';
import type { Pricing } from './pricing';

/** Returns a new object whose fields keep their identity until the documents change. */
export function selectPricing(state: {
  workspace: Pricing['workspace'];
  tables: DocumentTables;
}): Pricing {
  const { workspace, tables } = state;
  return { workspace, projects: tables.projects.toMap(), rates: tables.rates.toMap() };
}
