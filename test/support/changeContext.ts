import type { ChangeContext } from '../../src/domain/changes/changeContext';
import type { FinishedEntry, TimeEntry } from '../../src/domain/documents/timeEntry';
import type { Pricing } from '../../src/domain/revenue/pricing';
import { selectPricing } from '../../src/domain/revenue/selectPricing';
import { createDocumentTables } from '../../src/domain/tables/documentTables';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import {
  TEST_NOW,
  buildEntry,
  buildMember,
  buildWorkspace,
  listRecords,
  type DocumentLists,
} from './documents';

/** Returns the context of the owner of a EUR workspace that holds `documents`, at `TEST_NOW`. */
export function buildChangeContext(documents: DocumentLists): ChangeContext {
  return {
    workspace: buildWorkspace(),
    member: buildMember(),
    tables: createDocumentTables(listRecords(documents)),
    isHistoryLoaded: true,
    now: TEST_NOW,
  };
}

export function buildPricing(documents: DocumentLists, currency = 'EUR'): Pricing {
  return selectPricing({
    ...buildChangeContext(documents),
    workspace: buildWorkspace({ currency }),
  });
}

/** Builds an entry of `project1` that lasts `hours` from `localStart` (YYYY-MM-DDTHH:mm). */
export function buildProjectEntry(
  localStart: string,
  hours: number,
  overrides: Partial<TimeEntry> = {},
): FinishedEntry {
  const start = new Date(localStart).getTime();
  const end = start + Math.round(hours * MS_PER_HOUR);
  return { ...buildEntry({ project_id: 'project1', start, ...overrides }), end };
}
