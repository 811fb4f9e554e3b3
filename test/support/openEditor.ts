import { act } from '@testing-library/react-native';

import { buildEntry, listRecords } from './documents';
import { navigateTo, renderApp } from './renderApp';

/** Opens the editor of an entry from 09:00 to 10:00. */
export async function openEditor(entryOverrides = {}, { timeEntries = [], ...options } = {}) {
  const entry = buildEntry(entryOverrides);
  const { store, tables } = await renderApp({ timeEntries: [entry, ...timeEntries], ...options });
  await navigateTo('EntryEditor', { entryId: entry.id });
  return {
    tables,
    getEntry: () => tables.timeEntries.get(entry.id),
    editRemotely: (fields) =>
      act(() =>
        store.getState().putDocuments(listRecords({ timeEntries: [{ ...entry, ...fields }] })),
      ),
  };
}
