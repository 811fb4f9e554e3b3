import { setTimeZone } from '../../../test/support/timeZone';
import { setClockMinutes } from './clockTime';

test.each([
  ['clears the seconds', '2027-01-13T09:00:40+01:00', 570, '2027-01-13T09:30+01:00'],
  ['stays in the first 02:00 hour', '2026-10-25T02:15+02:00', 165, '2026-10-25T02:45+02:00'],
  ['stays in the second 02:00 hour', '2026-10-25T02:15+01:00', 165, '2026-10-25T02:45+01:00'],
  ['crosses a clock change backwards', '2026-10-25T09:00+01:00', 90, '2026-10-25T01:30+02:00'],
  ['crosses a clock change forwards', '2026-10-25T01:00+02:00', 210, '2026-10-25T03:30+01:00'],
  ['moves a skipped time forwards', '2027-03-28T01:00+01:00', 150, '2027-03-28T03:30+02:00'],
])('setClockMinutes %s in Europe/Berlin', (_outcome, time, clockMinutes, expected) => {
  setTimeZone('Europe/Berlin');

  expect(setClockMinutes(Date.parse(time), clockMinutes)).toBe(Date.parse(expected));
});
