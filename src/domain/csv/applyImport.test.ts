import { importCsvText, planCsvImport, readCsvFixture } from '../../../test/support/csv';
import { buildEntry, listRecords } from '../../../test/support/documents';
import { createTestStore } from '../../../test/support/testStore';
import { applyImport, revertImport } from './applyImport';
import { runToCompletion } from './incrementalTask';

const HEADER = 'Date,Start,End,Client,Project,Description\n';
const ROW = '2027-01-13,09:00,10:00,Northwind,Website,review\n';

test.each(['timeEntries', 'todos', 'projects', 'clients'])(
  'revertImport removes the imported %s',
  async (collection) => {
    const { store, tables } = await createTestStore();
    const inverse = importCsvText(store, readCsvFixture('toggl-classic'));

    runToCompletion(revertImport(inverse, store.getState()));

    expect(tables[collection].list()).toEqual([]);
  },
);

test('revertImport keeps an imported project that another entry has come to use', async () => {
  const { store, tables } = await createTestStore();
  const inverse = importCsvText(store, HEADER + ROW);
  const entry = buildEntry({ project_id: tables.projects.list()[0].id });
  await store.getState().putDocuments(listRecords({ timeEntries: [entry] }));

  runToCompletion(revertImport(inverse, store.getState()));

  expect(tables.projects.list()).toMatchObject([{ name: 'Website' }]);
});

test('applyImport reverts earlier batches when a later one is refused', async () => {
  const { store, tables } = await createTestStore();
  const { changes } = planCsvImport(store, HEADER + ROW.repeat(1200));
  const invalidChange = { type: 'delete', collection: 'todos', id: 'missing' };

  runToCompletion(applyImport([...changes, invalidChange], store.getState()));

  expect(tables.timeEntries.list()).toEqual([]);
});
