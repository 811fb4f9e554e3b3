import { formatHoursMinutes } from './formatHoursMinutes';

test.each([
  [0, '0:00'],
  [5_400_000, '1:30'],
  [3_599_000, '1:00'],
  [144_000_000, '40:00'],
  [-900_000, '-0:15'],
  [-1, '0:00'],
])('formatHoursMinutes formats %d ms as %s', (durationMs, expected) => {
  expect(formatHoursMinutes(durationMs)).toBe(expected);
});
