import type { Change } from '../changes/change';
import { buildEntryUpdate } from '../entries/entryUpdates';
import type { DocumentTables } from '../tables/documentTables';

export interface DescriptionReplacement {
  entryId: string;
  expectedText: string;
  newText: string;
}

/** False when the entry was deleted, or its description edited, after `expectedText` was read. */
export function isReplacementCurrent(
  tables: DocumentTables,
  { entryId, expectedText }: DescriptionReplacement,
): boolean {
  return tables.timeEntries.get(entryId)?.description === expectedText;
}

export function buildDescriptionChange({ entryId, newText }: DescriptionReplacement): Change {
  return buildEntryUpdate(entryId, { description: newText });
}
