import { formatElapsedTime } from './formatElapsedTime';

test.each([
  [-5000, '0:00:00'],
  [59_999, '0:00:59'],
  [3_725_000, '1:02:05'],
  [1_080_000_000, '300:00:00'],
])('formatElapsedTime formats %d ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});
