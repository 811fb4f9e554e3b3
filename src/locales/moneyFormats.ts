import { getLocales } from 'expo-localization';

import { getOrCreate } from '../domain/maps/getOrCreate';
import type { AmountFormat } from '../domain/money/amountText';
import { getCurrencyDigits } from '../domain/money/currencies';
import { roundAmount, type ExactAmount } from '../domain/money/exactAmount';

const [DEVICE_LOCALE] = getLocales();

// Creating a NumberFormat is slow on Hermes, and lists format hundreds of amounts.
const formatsByCurrency = new Map<string, Intl.NumberFormat>();

function createCurrencyFormat(currency: string): Intl.NumberFormat {
  const digitCount = getCurrencyDigits(currency);
  return new Intl.NumberFormat(DEVICE_LOCALE.languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** `amount` is a calculated `ExactAmount`, which is rounded here, or a number of major units. */
export function formatMoney(amount: ExactAmount | number, currency: string): string {
  const format = getOrCreate(formatsByCurrency, currency, () => createCurrencyFormat(currency));
  return format.format(typeof amount === 'bigint' ? roundAmount(amount, currency) : amount);
}

/** Returns how this device's user types amounts of `currency`. */
export function getAmountFormat(currency: string): AmountFormat {
  return { currency, decimalSeparator: DEVICE_LOCALE.decimalSeparator === ',' ? ',' : '.' };
}
