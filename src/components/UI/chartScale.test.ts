import { formatCompactNumber, listAxisTicks } from './chartScale';

test.each([
  [0, [0, 1]],
  [0.5, [0, 1]],
  [8, [0, 2, 4, 6, 8]],
  [15.25, [0, 5, 10, 15, 20]],
  [2600, [0, 1000, 2000, 3000]],
])('listAxisTicks covers %d with %j', (maxValue, expected) => {
  expect(listAxisTicks(maxValue)).toEqual(expected);
});

test('formatCompactNumber shortens thousands', () => {
  expect(formatCompactNumber(1500)).toBe('1.5k');
});
