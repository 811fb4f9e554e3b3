import { buildMember } from '../../../test/support/documents';
import { setTimeZone } from '../../../test/support/timeZone';
import { getDateRange } from '../time/days';
import { splitIntoPeriods } from './chartPeriods';
import { getPresetRange, shiftDateRange } from './dateRanges';
import { resolveReportFilter } from './reportFilter';

const DEFAULT_RANGE = { from: '2027-01-11', to: '2027-01-17' };

test.each([
  ['thisWeek', '2027-01-04', '2027-01-10'],
  ['lastWeek', '2026-12-28', '2027-01-03'],
  ['yesterday', '2027-01-09', '2027-01-09'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last12Weeks', '2026-10-19', '2027-01-10'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('getPresetRange gives %s on Sunday 2027-01-10 with a Monday start', (preset, from, to) => {
  expect(getPresetRange(preset, '2027-01-10', 1)).toEqual({ from, to });
});

test('shiftDateRange moves from one whole month to the next', () => {
  expect(shiftDateRange({ from: '2027-01-01', to: '2027-01-31' }, 1)).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});

test('splitIntoPeriods cuts the first and last month to the range', () => {
  const { periods } = splitIntoPeriods({ from: '2027-01-20', to: '2027-08-10' }, 1);

  expect([periods[0], periods.at(-1)]).toEqual([
    getDateRange('2027-01-20', '2027-01-31'),
    getDateRange('2027-08-01', '2027-08-10'),
  ]);
});

test.each([
  ['Europe/Berlin', '2026-10-22', '2026-10-28'],
  ['America/Santiago', '2026-09-03', '2026-09-09'],
])('splitIntoPeriods gives 7 days across a clock change in %s', (timeZone, from, to) => {
  setTimeZone(timeZone);

  expect(splitIntoPeriods({ from, to }, 1).periods).toHaveLength(7);
});

test('resolveReportFilter uses the default range for invalid dates', () => {
  expect(
    resolveReportFilter({ from: '2027-02-30', to: '0001-01-01' }, DEFAULT_RANGE, buildMember()),
  ).toEqual(DEFAULT_RANGE);
});

test('resolveReportFilter swaps reversed dates', () => {
  expect(
    resolveReportFilter({ from: '2027-03-05', to: '2027-03-01' }, DEFAULT_RANGE, buildMember()),
  ).toEqual({ from: '2027-03-01', to: '2027-03-05' });
});
