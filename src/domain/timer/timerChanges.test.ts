import fc from 'fast-check';

import { findRangeError } from '../entries/findRangeError';
import { clampTimerEnd } from './timerChanges';

test.each([
  ['raises 20 seconds to 1 minute', 20_000, 60_000],
  ['keeps a valid end to the millisecond', 2_400_123, 2_400_123],
  ['lowers 300 hours to 24 hours', 1_080_000_000, 86_400_000],
])('clampTimerEnd %s', (_title, end, expectedEnd) => {
  expect(clampTimerEnd(0, end)).toBe(expectedEnd);
});

test('clampTimerEnd yields a valid entry for any start and end', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer(), (start, end) => {
      expect(findRangeError({ start, end: clampTimerEnd(start, end) })).toBeNull();
    }),
    { seed: 1 },
  );
});
