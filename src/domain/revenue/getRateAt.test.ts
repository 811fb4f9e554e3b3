import { getRateAt } from './getRateAt';

const HISTORY = [
  { effective_from: 1000, amount: 80 },
  { effective_from: 2000, amount: 0 },
  { effective_from: 3000, amount: null },
];

test.each([
  ['null before the first period', 999, null],
  ['the earlier rate just before effective_from', 1999, 80],
  ['a rate of zero from exactly effective_from', 2000, 0],
  ['null in a period that inherits', 3000, null],
])('getRateAt returns %s', (_, timestamp, expected) => {
  expect(getRateAt(HISTORY, timestamp)).toBe(expected);
});
