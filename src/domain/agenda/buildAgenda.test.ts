import fc from 'fast-check';

import {
  TEST_DATE,
  TEST_NOW,
  buildClient,
  buildEntry,
  buildProject,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import { setTimeZone } from '../../../test/support/timeZone';
import { createDocumentTables } from '../tables/documentTables';
import { MS_PER_HOUR } from '../time/units';
import { buildAgenda } from './buildAgenda';

const REQUEST = { userId: 'user1', query: '', today: TEST_DATE, minEntryCount: 100 };

const createTables = (documents) => createDocumentTables(listRecords(documents));
const getDates = (agenda) => agenda.days.map((day) => day.isoDate);
const buildEntryOn = (isoDate, overrides = {}) =>
  buildEntry({
    start: parseTime('09:00', isoDate),
    end: parseTime('10:00', isoDate),
    ...overrides,
  });

test('buildAgenda lists the newest days first and stops after minEntryCount entries', () => {
  const timeEntries = [
    buildEntryOn('2027-01-04'),
    buildEntryOn('2020-05-01'),
    buildEntryOn('2027-01-12'),
  ];

  const agenda = buildAgenda(createTables({ timeEntries }), { ...REQUEST, minEntryCount: 2 });

  expect(agenda).toMatchObject({
    days: [{ isoDate: '2027-01-12' }, { isoDate: '2027-01-04' }],
    hasOlderDays: true,
  });
});

test('buildAgenda lists an entry that ends at midnight on one day', () => {
  const timeEntries = [buildEntryOn('2027-01-12', { end: parseTime('00:00', '2027-01-13') })];

  expect(getDates(buildAgenda(createTables({ timeEntries }), REQUEST))).toEqual(['2027-01-12']);
});

test('buildAgenda lists a running timer on each day up to today', () => {
  const timeEntries = [buildEntryOn('2027-01-11', { end: null })];

  expect(getDates(buildAgenda(createTables({ timeEntries }), REQUEST))).toEqual([
    '2027-01-13',
    '2027-01-12',
    '2027-01-11',
  ]);
});

test("buildAgenda omits other members' entries", () => {
  const timeEntries = [buildEntry({ user_id: 'user2' })];

  expect(buildAgenda(createTables({ timeEntries }), REQUEST).days).toEqual([]);
});

test.each(['CAFE', 'webs', 'northwind', 'northwind menu'])(
  'buildAgenda finds an old entry by "%s"',
  (query) => {
    const tables = createTables({
      clients: [buildClient()],
      projects: [buildProject({ client_id: 'client1' })],
      timeEntries: [
        buildEntry(),
        buildEntryOn('2020-05-01', { description: 'Café menu', project_id: 'project1' }),
      ],
    });

    expect(getDates(buildAgenda(tables, { ...REQUEST, query }))).toEqual(['2020-05-01']);
  },
);

test('buildAgenda finds a description that was edited after an earlier search', () => {
  const entry = buildEntry({ description: 'Call' });
  const tables = createTables({ timeEntries: [entry] });
  buildAgenda(tables, { ...REQUEST, query: 'call' });

  tables.timeEntries.put({ ...entry, description: 'Workshop' });

  expect(getDates(buildAgenda(tables, { ...REQUEST, query: 'workshop' }))).toEqual([TEST_DATE]);
});

test('buildAgenda lists every entry of each day that it returns, for any page size', () => {
  setTimeZone('America/Los_Angeles');
  const entryArbitrary = fc
    .tuple(fc.nat(500), fc.integer({ min: 1, max: 24 }))
    .map(([ageHours, durationHours]) => {
      const start = TEST_NOW - ageHours * MS_PER_HOUR;
      return buildEntry({ start, end: start + durationHours * MS_PER_HOUR });
    });

  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 20 }),
      fc.integer({ min: 1, max: 30 }),
      (timeEntries, minEntryCount) => {
        const tables = createTables({ timeEntries });

        const { days } = buildAgenda(tables, { ...REQUEST, minEntryCount });

        expect(days.map((day) => day.entries)).toEqual(
          days.map((day) => tables.timeEntries.listInRange(day.range).reverse()),
        );
      },
    ),
    { seed: 1 },
  );
});
