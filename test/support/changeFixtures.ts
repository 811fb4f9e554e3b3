import { buildEntryFields } from '../../src/domain/entries/entryFields';
import { buildProjectCreation } from '../../src/domain/projects/projectChanges';
import { buildEntry, parseTime } from './documents';
import { createTestStore } from './testStore';

export const ENTRY_ID = 'user1_entry';

export function buildEntryCreate(fields = {}) {
  return {
    type: 'create',
    collection: 'timeEntries',
    id: 'user1_new',
    fields: buildEntryFields({ start: parseTime('11:00'), end: parseTime('12:00'), ...fields }),
  };
}

export function buildEntryUpdate(fields) {
  return { type: 'update', collection: 'timeEntries', id: ENTRY_ID, fields };
}

export function buildProjectCreate(fields = {}) {
  return buildProjectCreation('new', { name: 'Launch', color: '#3b82f6', ...fields });
}

/** Returns the state of a store that holds the entry `ENTRY_ID`, unless `options` lists others. */
export async function createState(options = {}) {
  const { store } = await createTestStore({
    timeEntries: [buildEntry({ id: ENTRY_ID })],
    ...options,
  });
  return store.getState();
}
