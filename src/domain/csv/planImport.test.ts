import { buildProjectEntry } from '../../../test/support/changeContext';
import {
  exportCsvText,
  importCsvText,
  planCsvImport,
  readCsvFixture,
} from '../../../test/support/csv';
import {
  buildClient,
  buildEntry,
  buildProject,
  buildRate,
  parseTime,
} from '../../../test/support/documents';
import { createTestStore } from '../../../test/support/testStore';
import { getDayRange } from '../time/days';
import { revertImport } from './applyImport';
import { runToCompletion } from './incrementalTask';

const HEADER = 'Date,Start,End,Client,Project,Description\n';
const ROW = '2027-01-13,09:00,10:00,Northwind,Website,review\n';
const CATALOG = { clients: [buildClient()], projects: [buildProject({ client_id: 'client1' })] };

describe('duplicates', () => {
  test.each([
    'toggl-classic',
    'toggl-report',
    'clockify-day-first',
    'clockify-month-first',
    'harvest',
  ])('planImport adds nothing when %s is imported again', async (name) => {
    const { store } = await createTestStore();
    importCsvText(store, readCsvFixture(name));

    expect(planCsvImport(store, readCsvFixture(name)).changes).toEqual([]);
  });

  test('planImport keeps identical rows inside one file', async () => {
    const { store } = await createTestStore();

    expect(planCsvImport(store, HEADER + ROW + ROW).rows).toHaveLength(2);
  });

  test('planImport adds only the copies of a row that are still missing', async () => {
    const { store } = await createTestStore();
    importCsvText(store, HEADER + ROW.repeat(2));

    expect(planCsvImport(store, HEADER + ROW.repeat(3)).rows).toHaveLength(1);
  });

  test('planImport adds nothing after the imported project is renamed', async () => {
    const { store } = await createTestStore(CATALOG);
    importCsvText(store, HEADER + ROW);
    store
      .getState()
      .applyChanges([
        { type: 'update', collection: 'projects', id: 'project1', fields: { name: 'Shop' } },
      ]);

    expect(planCsvImport(store, HEADER + ROW).changes).toEqual([]);
  });

  test('planImport adds nothing after an imported description is rewritten', async () => {
    const { store } = await createTestStore({
      ...CATALOG,
      timeEntries: [buildEntry({ project_id: 'project1', description: 'Reviewed the design.' })],
    });

    expect(planCsvImport(store, HEADER + ROW).changes).toEqual([]);
  });

  test('planImport adds a row that shares only its times with an entry', async () => {
    const { store } = await createTestStore({
      ...CATALOG,
      timeEntries: [buildEntry({ description: 'bookkeeping' })],
    });

    expect(planCsvImport(store, HEADER + ROW).rows).toHaveLength(1);
  });

  test('planImport pairs an entry with its identical row before a reworded one', async () => {
    const { store } = await createTestStore();
    importCsvText(store, HEADER + ROW);

    const plan = planCsvImport(store, HEADER + ROW.replace('review', 'call') + ROW);

    expect(plan.rows).toMatchObject([{ description: 'call' }]);
  });

  test('planImport recognises an untimed row at another position in its day', async () => {
    const { store } = await createTestStore();
    importCsvText(store, 'Date,Hours,Notes\n2027-01-13,2,design');

    const plan = planCsvImport(store, 'Date,Hours,Notes\n2027-01-13,1,call\n2027-01-13,2,design');

    expect(plan.rows).toMatchObject([{ description: 'call' }]);
  });

  test('planImport adds an untimed row that differs only in its project', async () => {
    const { store } = await createTestStore();
    importCsvText(store, 'Date,Hours,Project\n2027-01-13,2,Website');

    expect(planCsvImport(store, 'Date,Hours,Project\n2027-01-13,2,Shop').rows).toHaveLength(1);
  });

  test('planImport recognises an entry that an export cut at midnight', async () => {
    const { store } = await createTestStore({
      timeEntries: [
        buildEntry({ start: parseTime('22:30'), end: parseTime('06:30', '2027-01-14') }),
      ],
    });

    expect(
      planCsvImport(store, exportCsvText(store, { range: getDayRange('2027-01-13') })).changes,
    ).toEqual([]);
  });

  test("planImport does not treat a colleague's entry as a duplicate", async () => {
    const { store } = await createTestStore({
      ...CATALOG,
      timeEntries: [
        buildEntry({ user_id: 'user2', project_id: 'project1', description: 'review' }),
      ],
    });

    expect(planCsvImport(store, HEADER + ROW).rows).toHaveLength(1);
  });
});

describe('clients and projects', () => {
  test('planImport reuses a client and project whose names differ in case', async () => {
    const { store } = await createTestStore(CATALOG);

    expect(planCsvImport(store, HEADER + ROW.toUpperCase()).newItems).toEqual([]);
  });

  test('planImport matches a project by name when the file has no client column', async () => {
    const { store } = await createTestStore(CATALOG);

    expect(planCsvImport(store, readCsvFixture('toggl-report')).newItems).toEqual([]);
  });

  test('an import on Free archives every client but the one used last', async () => {
    const { store, tables } = await createTestStore();

    importCsvText(store, readCsvFixture('toggl-classic'));

    expect(tables.clients.list()).toMatchObject([
      { name: 'Northwind', archived: false },
      { name: 'Müller GmbH', archived: true },
    ]);
  });

  test('an import on Free keeps the time of an eleventh project by archiving it', async () => {
    const projects = Array.from({ length: 10 }, (_, index) =>
      buildProject({ id: `project${index}` }),
    );
    const { store, tables } = await createTestStore({ projects });

    importCsvText(store, HEADER + ROW);

    expect(tables.projects.get(tables.timeEntries.list()[0].project_id).status).toBe('archived');
  });

  test("planImport skips a member's row for an unknown project and creates nothing", async () => {
    const { store } = await createTestStore({ plan: 'team', role: 'member' });

    expect(planCsvImport(store, HEADER + ROW)).toMatchObject({
      changes: [],
      skippedRows: [{ rowNumber: 2, reason: 'projectUnavailable', value: 'Website' }],
    });
  });

  test("a member's import adds time to an assigned project", async () => {
    const { store, tables } = await createTestStore({
      plan: 'team',
      role: 'member',
      clients: [buildClient()],
      projects: [buildProject({ client_id: 'client1', member_ids: ['user1'] })],
    });

    importCsvText(store, HEADER + ROW);

    expect(tables.timeEntries.list()).toMatchObject([{ project_id: 'project1' }]);
  });
});

describe('rates', () => {
  const FEBRUARY = parseTime('00:00', '2026-02-01');

  async function exportRatedWork(history, options = {}) {
    const { store } = await createTestStore({
      ...CATALOG,
      rates: [buildRate('client1', null, { hourly_rate: history })],
      timeEntries: [
        buildProjectEntry('2026-01-05T09:00', 2),
        buildProjectEntry('2026-01-06T09:00', 1, { billable: false }),
        buildProjectEntry('2026-02-01T09:00', 2),
      ],
    });
    return exportCsvText(store, options);
  }

  const SINGLE_RATE = [{ effective_from: null, amount: 80.5 }];

  test.each([
    ['one rate', SINGLE_RATE],
    ['a rate of 0', [{ effective_from: null, amount: 0 }]],
    ['a raised rate', [...SINGLE_RATE, { effective_from: FEBRUARY, amount: 100 }]],
    ['a rate that starts late', [{ effective_from: FEBRUARY, amount: 100 }]],
  ])('importing an export restores %s on the new project', async (_, history) => {
    const text = await exportRatedWork(history);
    const { store, tables } = await createTestStore();

    importCsvText(store, text);

    expect(tables.rates.list()).toMatchObject([{ hourly_rate: history }]);
  });

  test('importing an export reads a rate with a decimal comma', async () => {
    const text = await exportRatedWork(SINGLE_RATE, { hasDecimalComma: true });
    const { store, tables } = await createTestStore();

    importCsvText(store, text);

    expect(tables.rates.list()).toMatchObject([{ hourly_rate: SINGLE_RATE }]);
  });

  function buildRatedCsv(rateCells, currency = 'EUR') {
    const rows = rateCells.map(
      (cell, index) => `Website,2026-01-0${index + 1},09:00,10:00,"${cell}",${currency}`,
    );
    return ['Project,Date,Start,End,Hourly rate,Currency', ...rows].join('\n');
  }

  test.each([
    ['1,250.00', 'EUR', 1250],
    ['1.250,00', 'EUR', 1250],
    ['1 250', 'EUR', 1250],
    ['82,50 €', 'EUR', 82.5],
    ['12.255', 'KWD', 12.255],
  ])('importing reads the rate "%s" in %s as %d', async (cell, currency, amount) => {
    const { store, tables } = await createTestStore({ workspace: { currency } });

    importCsvText(store, buildRatedCsv([cell], currency));

    expect(tables.rates.list()).toMatchObject([
      { hourly_rate: [{ effective_from: null, amount }] },
    ]);
  });

  test.each(['1,250', '1.250', '#VALUE!', '-80'])(
    'planImport keeps the time and sets no rate when one rate cell is "%s"',
    async (cell) => {
      const { store } = await createTestStore();

      const plan = planCsvImport(store, buildRatedCsv(['80', cell]));

      expect(plan.rows).toHaveLength(2);
      expect(plan.ratedProjectCount).toBe(0);
    },
  );

  test('planImport gives no rate to a project that was exported without one', async () => {
    const text = await exportRatedWork([]);
    const { store } = await createTestStore();

    expect(planCsvImport(store, text).ratedProjectCount).toBe(0);
  });

  test('planImport leaves out rates in another currency', async () => {
    const text = await exportRatedWork(SINGLE_RATE);
    const { store } = await createTestStore();

    expect(planCsvImport(store, text.replaceAll('EUR', 'JPY')).ratedProjectCount).toBe(0);
  });

  test('planImport leaves the rates of an existing project alone', async () => {
    const text = await exportRatedWork(SINGLE_RATE);
    const { store } = await createTestStore(CATALOG);

    expect(planCsvImport(store, text).ratedProjectCount).toBe(0);
  });

  test('revertImport removes the imported rates', async () => {
    const text = await exportRatedWork(SINGLE_RATE);
    const { store, tables } = await createTestStore();
    const inverse = importCsvText(store, text);

    runToCompletion(revertImport(inverse, store.getState()));

    expect(tables.rates.list()).toEqual([]);
  });
});
