import { formatAmountText, parseAmount } from './amountText';

const POINT_FORMAT = { currency: 'EUR', decimalSeparator: '.' };
const COMMA_FORMAT = { currency: 'EUR', decimalSeparator: ',' };

describe.each([POINT_FORMAT, COMMA_FORMAT])('with the separator "$decimalSeparator"', (format) => {
  test.each([
    ['85', 85],
    ['85.5', 85.5],
    ['85,50', 85.5],
    ['1.000,50', 1000.5],
    ['1,000.50', 1000.5],
    ['1,000,000', 1_000_000],
    ['1\u202f000,5', 1000.5],
    ["1'250.75", 1250.75],
    ['1,50,000', 150_000],
    ['$90', 90],
    ['90 €', 90],
    ['R$ 90', 90],
    ['eur 90', 90],
    ['.5', 0.5],
    ['85.', 85],
    ['0,500', 0.5],
    ['0', 0],
    [' ', null],
  ])('parseAmount reads "%s" as %s', (text, amount) => {
    expect(parseAmount(text, format)).toEqual({ status: 'ok', amount });
  });

  test.each([
    ['-5', 'amountNegative'],
    ['-$5', 'amountNegative'],
    ['$−5', 'amountNegative'],
    ['abc', 'amountInvalid'],
    ['5k', 'amountInvalid'],
    ['5k$', 'amountInvalid'],
    ['1e3', 'amountInvalid'],
    ['80-90', 'amountInvalid'],
    ['1.2.3', 'amountInvalid'],
    ['8 5', 'amountInvalid'],
    ['$', 'amountInvalid'],
    ['0.125', 'amountTooPrecise'],
    ['1000000000001', 'amountTooLarge'],
  ])('parseAmount refuses "%s" with %s', (text, reason) => {
    expect(parseAmount(text, format)).toEqual({ status: 'invalid', reason });
  });

  test('parseAmount reads back the text of a three-decimal amount', () => {
    const dinarFormat = { ...format, currency: 'KWD' };

    expect(parseAmount(formatAmountText(1.234, dinarFormat), dinarFormat).amount).toBe(1.234);
  });
});

test.each([
  ['1,000', 1000, '.'],
  ['1,000', 1, ','],
  ['1.000', 1, '.'],
  ['1.000', 1000, ','],
])('parseAmount reads "%s" as %d where the separator is "%s"', (text, amount, decimalSeparator) => {
  expect(parseAmount(text, { currency: 'EUR', decimalSeparator }).amount).toBe(amount);
});

test('formatAmountText rounds an amount that was typed in a currency with more decimals', () => {
  expect(formatAmountText(85.5, { ...POINT_FORMAT, currency: 'JPY' })).toBe('86');
});
