import { setTimeZone } from '../../../test/support/timeZone';
import { getDayRange, getMonthRange, getWeekStartDate } from './days';

test.each([
  ['Europe/Berlin', '2027-01-13', '2027-01-12T23:00Z', '2027-01-13T23:00Z'],
  ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  // This day has no midnight: it starts at 01:00.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
])('getDayRange in %s gives %s the range from %s to %s', (timeZone, isoDate, start, end) => {
  setTimeZone(timeZone);

  expect(getDayRange(isoDate)).toEqual({ start: Date.parse(start), end: Date.parse(end) });
});

test.each([
  [1, '2027-01-04'],
  [0, '2027-01-10'],
  [6, '2027-01-09'],
])('getWeekStartDate of Sunday 2027-01-10 with weekStart %d is %s', (weekStart, expected) => {
  expect(getWeekStartDate('2027-01-10', weekStart)).toBe(expected);
});

test('getMonthRange includes the whole last day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    start: Date.UTC(2028, 1, 1),
    end: Date.UTC(2028, 2, 1),
  });
});
