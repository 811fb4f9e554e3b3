import { parseDurationMs } from './parseDurationMs';

test.each([
  '1:30',
  '01:30',
  '1h30',
  '1h 30m',
  '1H 30M',
  '90m',
  '90 min',
  '1.5',
  '1,5',
  '1.5h',
  ' 90 ',
  '1 hour 30 minutes',
])('parseDurationMs reads "%s" as 90 minutes', (text) => {
  expect(parseDurationMs(text)).toBe(5_400_000);
});

test('parseDurationMs reads a whole number below 10 as hours', () => {
  expect(parseDurationMs('9')).toBe(32_400_000);
});

test('parseDurationMs reads a whole number from 10 as minutes', () => {
  expect(parseDurationMs('10')).toBe(600_000);
});

test('parseDurationMs reads a decimal number from 10 as hours', () => {
  expect(parseDurationMs('10.5')).toBe(37_800_000);
});

test('parseDurationMs returns an integer for a fraction that is inexact in binary', () => {
  expect(parseDurationMs('1.1')).toBe(3_960_000);
});

test.each(['', ' ', 'abc', '-1', '1:75', '1:3', '1.2.3', '1e3', 'h', '30m 1h', '9'.repeat(30)])(
  'parseDurationMs returns null for "%s"',
  (text) => {
    expect(parseDurationMs(text)).toBeNull();
  },
);
