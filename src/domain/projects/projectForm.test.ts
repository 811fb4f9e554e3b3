import { parseBudgetHours } from './projectForm';

test.each([
  ['60', 60],
  ['7:30', 7.5],
  ['7,5', 7.5],
  ['1,200', 1200],
  ['40h', 40],
  ['0', null],
  ['-4', null],
  ['soon', null],
])('parseBudgetHours reads "%s" as %s', (text, expected) => {
  expect(parseBudgetHours(text, '.')).toBe(expected);
});
