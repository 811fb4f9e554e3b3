import { buildEntry, parseTime } from '../../../test/support/documents';
import { ALL_TIME } from '../revenue/aggregateEntries';
import { getDateRange, getDayRange } from '../time/days';
import { MS_PER_HOUR } from '../time/units';
import { TimedDocumentTable } from './TimedDocumentTable';

const SUNDAYS = ['2027-01-03', '2027-01-10', '2027-01-17', '2027-01-24', '2027-01-31'];

/** Each entry lasts from Sunday noon to Monday noon, so it crosses into the next UTC week. */
function createTable() {
  const table = new TimedDocumentTable();
  for (const id of SUNDAYS) {
    const start = parseTime('12:00', id);
    table.put(buildEntry({ id, start, end: start + 24 * MS_PER_HOUR }));
  }
  return table;
}

test.each([
  ['one day', getDayRange('2027-01-11'), ['2027-01-10']],
  ['two weeks', getDateRange('2027-01-17', '2027-01-24'), ['2027-01-17', '2027-01-24']],
  ['more weeks than it stores', getDateRange('2027-01-27', '2027-12-31'), ['2027-01-31']],
  ['all time', ALL_TIME, SUNDAYS],
])('listInRange finds each entry that overlaps a range of %s', (_, range, expectedIds) => {
  const entries = createTable().listInRange(range);

  expect(entries.map((entry) => entry.id)).toEqual(expectedIds);
});
