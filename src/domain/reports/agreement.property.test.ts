import fc from 'fast-check';

import { buildChangeContext } from '../../../test/support/changeContext';
import { readCsvColumn } from '../../../test/support/csv';
import { buildClient, buildEntry, buildProject, buildRate } from '../../../test/support/documents';
import { setTimeZone } from '../../../test/support/timeZone';
import { listClientEarnings, listClientEntries } from '../clients/clientEntries';
import { listClientSummaries } from '../clients/clientSummaries';
import { exportEntryCsv } from '../csv/exportEntryCsv';
import { runToCompletion } from '../csv/incrementalTask';
import { convertToExactAmount, roundAmount } from '../money/exactAmount';
import { listProjectEntries } from '../projects/projectEntries';
import { getProjectOverview } from '../projects/projectOverview';
import { selectPricing } from '../revenue/selectPricing';
import { getDateRange } from '../time/days';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { buildReport } from './buildReport';

const RUN_OPTIONS = { seed: 20_270_113 };
/** In Berlin, this month has a clock change and does not start at midnight UTC. */
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const WHOLE_YEAR = { from: '2027-01-01', to: '2027-12-31' };
const CALENDAR = { today: '2027-03-15', weekStart: 1 };

const entries = fc
  .record({
    start: fc.integer({ min: Date.UTC(2027, 1, 25), max: Date.UTC(2027, 3, 3) }),
    durationMs: fc.integer({ min: MS_PER_MINUTE, max: MS_PER_DAY }),
    project_id: fc.constantFrom('hourly', 'inheriting', 'fixed', null),
    user_id: fc.constantFrom('user1', 'user2'),
    billable: fc.boolean(),
    is_break: fc.constantFrom(false, false, false, true),
    deleted_at: fc.constantFrom(null, null, null, 1),
  })
  .map(({ durationMs, ...fields }) => buildEntry({ ...fields, end: fields.start + durationMs }));

const contexts = fc.array(entries, { minLength: 20, maxLength: 40 }).map((timeEntries) =>
  buildChangeContext({
    clients: [buildClient()],
    projects: [
      buildProject({ id: 'hourly', client_id: 'client1', status: 'archived' }),
      buildProject({ id: 'inheriting', client_id: 'client1' }),
      buildProject({ id: 'fixed', client_id: 'client1', billing: 'fixed' }),
    ],
    rates: [
      buildRate('client1', 83.33),
      buildRate('hourly', null, {
        hourly_rate: [{ effective_from: Date.UTC(2027, 2, 10), amount: 99.99 }],
      }),
      buildRate('fixed', null, { fixed_price: 1000 }),
      buildRate('user1', 31.7),
    ],
    timeEntries,
  }),
);

beforeEach(() => setTimeZone('Europe/Berlin'));

test("the client list and the report agree on a client's month", () => {
  const property = fc.property(contexts, (context) => {
    const { total } = buildReport(context, { ...MARCH, clientId: 'client1' });

    const [{ month }] = listClientSummaries(context, CALENDAR.today);

    expect(month.workMs).toBe(total.workMs);
    // The list reads one month only, so its share of a price can truncate one exact unit lower.
    expect(roundAmount(month.revenue, 'EUR')).toBe(roundAmount(total.revenue, 'EUR'));
  });

  fc.assert(property, RUN_OPTIONS);
});

test("client detail and the report agree on a client's whole life", () => {
  const property = fc.property(contexts, (context) => {
    const clientEntries = listClientEntries(context.tables, 'client1');

    const [, , allTime] = listClientEarnings(clientEntries, selectPricing(context), CALENDAR);

    expect(allTime.totals).toEqual(
      buildReport(context, { ...WHOLE_YEAR, clientId: 'client1' }).total,
    );
  });

  fc.assert(property, RUN_OPTIONS);
});

test('project detail and the report agree on a project whose rate changes', () => {
  const property = fc.property(contexts, (context) => {
    const { workMs, revenue, cost } = buildReport(context, {
      ...WHOLE_YEAR,
      projectId: 'hourly',
    }).total;

    const { figures } = getProjectOverview(
      context.tables.projects.get('hourly'),
      listProjectEntries(context.tables, ['hourly']),
      selectPricing(context),
      CALENDAR,
    );

    expect(figures).toMatchObject({ workMs, revenue, cost });
  });

  fc.assert(property, RUN_OPTIONS);
});

test("the CSV's amounts add up to the report's revenue for one member's month", () => {
  const property = fc.property(contexts, (context) => {
    const { revenue } = buildReport(context, { ...MARCH, userId: 'user2' }).total;
    const range = getDateRange(MARCH.from, MARCH.to);

    const { text } = runToCompletion(exportEntryCsv(context, { range, userId: 'user2' }));

    const amountSum = readCsvColumn(text, 'Amount').reduce((sum, cell) => sum + Number(cell), 0);
    expect(amountSum).toBeCloseTo(Number(revenue) / Number(convertToExactAmount(1, 'EUR')), 5);
  });

  fc.assert(property, RUN_OPTIONS);
});
