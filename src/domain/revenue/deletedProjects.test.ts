import { buildChangeContext, buildProjectEntry } from '../../../test/support/changeContext';
import { TEST_DATE, buildClient, buildProject, buildRate } from '../../../test/support/documents';
import { listClientEntries } from '../clients/clientEntries';
import { listClientSummaries } from '../clients/clientSummaries';
import { roundAmount } from '../money/exactAmount';
import { buildParentRestoration } from '../projects/buildParentRestoration';
import { buildReport, groupReport, listFixedPriceSummaries } from '../reports/buildReport';
import { listReportEntries } from '../reports/reportFilter';
import { ALL_TIME } from './aggregateEntries';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const DELETED = { deleted_at: 5 };
const PROJECT = buildProject({ ...DELETED, client_id: 'client1' });
const TWO_HOURS = buildProjectEntry('2027-01-05T09:00', 2);
const FIXED_PRICE_DOCUMENTS = {
  projects: [{ ...PROJECT, billing: 'fixed' }],
  rates: [buildRate('project1', null, { ...DELETED, fixed_price: 1000 })],
};

function buildContext(documents = {}) {
  return buildChangeContext({
    clients: [buildClient()],
    projects: [PROJECT],
    rates: [buildRate('project1', 90, DELETED)],
    timeEntries: [TWO_HOURS],
    ...documents,
  });
}

function getRevenue(documents) {
  return roundAmount(buildReport(buildContext(documents), JANUARY).total.revenue, 'EUR');
}

describe('an entry on a deleted project', () => {
  test('uses the rate that was deleted with the project', () => {
    expect(getRevenue({ rates: [buildRate('project1', 90, DELETED)] })).toBe(180);
  });

  test('ignores a rate that was deleted before the project', () => {
    expect(getRevenue({ rates: [buildRate('project1', 90, { deleted_at: 2 })] })).toBe(0);
  });

  test("inherits its client's rate", () => {
    expect(getRevenue({ rates: [buildRate('client1', 80)] })).toBe(160);
  });

  test('inherits the rate that was deleted with its client', () => {
    const rates = [buildRate('client1', 80, DELETED)];

    expect(getRevenue({ clients: [buildClient(DELETED)], rates })).toBe(160);
  });

  test('ignores the deleted rate of an existing client', () => {
    expect(getRevenue({ rates: [buildRate('client1', 80, DELETED)] })).toBe(0);
  });

  test('earns the fixed price', () => {
    expect(getRevenue(FIXED_PRICE_DOCUMENTS)).toBe(1000);
  });

  test('is in the fixed-price figures of a report', () => {
    const context = buildContext(FIXED_PRICE_DOCUMENTS);

    const summaries = listFixedPriceSummaries(buildReport(context, JANUARY), context);

    expect(summaries).toMatchObject([{ project: { id: 'project1' }, workMs: 7_200_000 }]);
  });

  test('is grouped under its client in a report', () => {
    const context = buildContext();

    const groups = groupReport(buildReport(context, JANUARY), 'client', context.tables);

    expect(groups).toMatchObject([{ id: 'client1' }]);
  });

  test("matches a report's client filter", () => {
    const entries = listReportEntries(buildContext().tables, ALL_TIME, { clientId: 'client1' });

    expect(entries).toEqual([TWO_HOURS]);
  });

  test("is among its client's entries", () => {
    expect(listClientEntries(buildContext().tables, 'client1')).toEqual([TWO_HOURS]);
  });

  test.each(['month', 'unbilled'])("counts in its client's %s total", (totalName) => {
    const [summary] = listClientSummaries(buildContext(), TEST_DATE);

    expect(roundAmount(summary[totalName].revenue, 'EUR')).toBe(180);
  });

  test('restores a rate that was deleted after the project, as by undoing an import', () => {
    const rate = buildRate('project1', 90, { deleted_at: 6 });

    const changes = buildParentRestoration(buildContext({ rates: [rate] }).tables);

    expect(changes).toContainEqual({ type: 'restore', collection: 'rates', id: rate.id });
  });
});
