import { exportCsvText, readCsvColumn } from '../../../test/support/csv';
import {
  buildClient,
  buildEntry,
  buildProject,
  buildRate,
  parseTime,
} from '../../../test/support/documents';
import { createTestStore } from '../../../test/support/testStore';
import { setTimeZone } from '../../../test/support/timeZone';
import { getDayRange } from '../time/days';
import { parseEntryCsv } from './parseEntryCsv';

const CATALOG = {
  clients: [buildClient({ name: 'Müller GmbH' })],
  projects: [buildProject({ client_id: 'client1' })],
  rates: [buildRate('project1', 90.5)],
};

async function exportEntries(timeEntries, options = {}) {
  const { store } = await createTestStore({ ...CATALOG, timeEntries });
  return exportCsvText(store, options);
}

test('exportEntryCsv writes a byte order mark, UTC offsets, seconds and amounts', async () => {
  setTimeZone('Europe/Berlin');

  const text = await exportEntries([buildEntry({ project_id: 'project1', description: 'review' })]);

  expect(text.split('\r\n')).toEqual([
    '\uFEFFDate,Client,Project,Task,Description,Start,End,Billable,Is break,Member,Duration,Duration (seconds),Break (seconds),Hourly rate,Amount,Currency',
    '2027-01-13,Müller GmbH,Website,,review,2027-01-13T09:00:00+01:00,2027-01-13T10:00:00+01:00,Yes,No,user1@example.com,1:00:00,3600,0,90.5,90.50,EUR',
    '',
  ]);
});

test.each([
  ['Client', 'Northwind'],
  ['Project', 'Website'],
  ['Amount', '90.00'],
])('exportEntryCsv writes the %s of an entry on a deleted project', async (header, expected) => {
  const { store } = await createTestStore({
    clients: [buildClient({ deleted_at: 5 })],
    projects: [buildProject({ client_id: 'client1', deleted_at: 5 })],
    rates: [buildRate('project1', 90, { deleted_at: 5 })],
    timeEntries: [buildEntry({ project_id: 'project1' })],
  });

  expect(readCsvColumn(exportCsvText(store), header)).toEqual([expected]);
});

test('exportEntryCsv writes semicolons and decimal commas for spreadsheets that expect them', async () => {
  const text = await exportEntries([buildEntry({ project_id: 'project1' })], {
    hasDecimalComma: true,
  });

  expect(text).toContain(';3600;0;"90,5";"90,50";EUR');
});

test('exportEntryCsv writes the rounded rate that values an hour in a currency without decimals', async () => {
  const { store } = await createTestStore({
    ...CATALOG,
    timeEntries: [buildEntry({ project_id: 'project1' })],
  });
  store
    .getState()
    .applyChanges([
      { type: 'update', collection: 'workspaces', id: 'user1', fields: { currency: 'JPY' } },
    ]);

  expect(exportCsvText(store)).toContain(',91,91.00,JPY');
});

test('exportEntryCsv keeps separators, quotes and a line break in one cell', async () => {
  const description = 'Client; "urgent", call\nsecond line';

  const text = await exportEntries([buildEntry({ description })]);

  expect(readCsvColumn(text, 'Description')).toEqual([description]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['- call', "'- call"],
  [' @sum\nnext line', "' @sum\nnext line"],
])('exportEntryCsv writes %j as text, not as a formula', async (description, expected) => {
  const text = await exportEntries([buildEntry({ description })]);

  expect(readCsvColumn(text, 'Description')).toEqual([expected]);
});

test.each(['Client; "urgent", call\nsecond line', '=1+1', '- call', "'=1+1", "'quoted'", '-'])(
  'parseEntryCsv restores the exported description %j',
  async (description) => {
    const text = await exportEntries([buildEntry({ description })]);

    expect(parseEntryCsv(text).rows).toMatchObject([{ description }]);
  },
);

test('exportEntryCsv writes only the segment of an entry that is inside the range', async () => {
  const entry = buildEntry({ start: parseTime('22:30'), end: parseTime('06:30', '2027-01-14') });

  const text = await exportEntries([entry], { range: getDayRange('2027-01-13') });

  expect(readCsvColumn(text, 'Duration')).toEqual(['1:30:00']);
});

test('exportEntryCsv leaves a break out of the duration column', async () => {
  const text = await exportEntries([buildEntry({ is_break: true })]);

  expect(readCsvColumn(text, 'Duration (seconds)')).toEqual(['0']);
});

test('exportEntryCsv leaves out a running timer', async () => {
  const text = await exportEntries([buildEntry({ end: null })]);

  expect(readCsvColumn(text, 'Start')).toEqual([]);
});

test("exportEntryCsv gives a member their own entries when asked for someone else's", async () => {
  const { store } = await createTestStore({
    role: 'member',
    timeEntries: [buildEntry({ description: 'own' }), buildEntry({ user_id: 'user2' })],
  });

  expect(readCsvColumn(exportCsvText(store, { userId: 'user2' }), 'Description')).toEqual(['own']);
});
