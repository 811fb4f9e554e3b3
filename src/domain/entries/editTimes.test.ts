import { parseTime } from '../../../test/support/documents';
import { setTimeZone } from '../../../test/support/timeZone';
import { getEndDayOffset, setRangeEnd, setRangeStart } from './editTimes';

const buildRange = (start: string, end: string, isoDate?: string) => ({
  start: parseTime(start, isoDate),
  end: parseTime(end, isoDate),
});

test('setRangeStart keeps the end when the start stays before it', () => {
  expect(setRangeStart(buildRange('09:00', '10:00'), parseTime('09:30'))).toEqual(
    buildRange('09:30', '10:00'),
  );
});

test('setRangeStart keeps the duration when the start moves past the end', () => {
  expect(setRangeStart(buildRange('09:00', '10:30'), parseTime('14:00'))).toEqual(
    buildRange('14:00', '15:30'),
  );
});

test('setRangeStart moves the start of an overnight entry past midnight', () => {
  const range = { start: parseTime('22:30'), end: parseTime('06:30', '2027-01-14') };

  expect(setRangeStart(range, parseTime('00:30'))).toEqual(
    buildRange('00:30', '06:30', '2027-01-14'),
  );
});

test('setRangeEnd returns an overnight end to the start day when it is later than the start', () => {
  const range = { start: parseTime('21:20'), end: parseTime('00:50', '2027-01-14') };

  expect(setRangeEnd(range, parseTime('23:00', '2027-01-14'))).toEqual(
    buildRange('21:20', '23:00'),
  );
});

test('setRangeEnd stays on the start day when only seconds put the end before the start', () => {
  expect(setRangeEnd(buildRange('09:00:30', '10:00'), parseTime('09:00')).end).toBe(
    parseTime('09:00'),
  );
});

test('setRangeEnd gives 1 hour from 01:30 to 03:30 in Europe/Berlin on 2027-03-28', () => {
  setTimeZone('Europe/Berlin');

  const range = setRangeEnd(buildRange('01:30', '01:45', '2027-03-28'), parseTime('03:30'));

  expect(range.end - range.start).toBe(3_600_000);
});

test('setRangeEnd gives 23:50 local time in Europe/Berlin on the 25-hour day 2026-10-25', () => {
  setTimeZone('Europe/Berlin');

  const range = setRangeEnd(buildRange('23:10', '23:20', '2026-10-25'), parseTime('23:50'));

  expect(range.end).toBe(Date.parse('2026-10-25T23:50+01:00'));
});

test('getEndDayOffset counts a 23-hour day as one day', () => {
  setTimeZone('Europe/Berlin');
  const range = { start: parseTime('22:00', '2027-03-28'), end: parseTime('01:00', '2027-03-29') };

  expect(getEndDayOffset(range)).toBe(1);
});
