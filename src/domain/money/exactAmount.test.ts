import { convertToMinorUnits, getAmountPerHour, roundAmount } from './exactAmount';

test.each([
  [1.005, 'EUR', 101],
  [19.99, 'EUR', 1999],
  [8500, 'JPY', 8500],
  [12.345, 'KWD', 12_345],
])('convertToMinorUnits converts %d %s to %d', (amount, currency, expected) => {
  expect(convertToMinorUnits(amount, currency)).toBe(expected);
});

test('roundAmount rounds exactly half a cent up', () => {
  expect(roundAmount(1_800_000n, 'EUR')).toBe(0.01);
});

test('roundAmount rounds just under half a cent down', () => {
  expect(roundAmount(1_799_999n, 'EUR')).toBe(0);
});

test('roundAmount rounds a loss of half a cent away from zero', () => {
  expect(roundAmount(-1_800_000n, 'EUR')).toBe(-0.01);
});

test('getAmountPerHour returns null without hours', () => {
  expect(getAmountPerHour(100n, 0)).toBeNull();
});
