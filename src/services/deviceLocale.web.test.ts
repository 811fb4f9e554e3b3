import { getRegionalDefaults } from './deviceLocale.web';

test.each([
  ['en-GB', 'GBP'],
  ['de', 'EUR'],
  ['de-CH', 'CHF'],
  ['es-419', 'USD'],
])('getRegionalDefaults gives a browser in %s the currency %s', (language, expected) => {
  Object.defineProperty(globalThis, 'navigator', { value: { language }, configurable: true });

  expect(getRegionalDefaults().currency).toBe(expected);
});
