import { z } from 'zod';

import { MAX_AMOUNT } from '../documents/limits';
import { roundToMinorUnit } from './exactAmount';
import { parseDecimal } from './parseDecimal';

/** The prefixes of $ are listed, so that "5k$" is refused and not read as 5. */
const CURRENCY_SIGN = String.raw`(?:us|ca?|au?|nz|hk|mx|nt|r|s)?\$|[£¥฿\u20a0-\u20bf]|kr\.?|fr\.?|zł|kč`;
const MINUS_SIGN = /^([^\d]*)[-−–]/;

export interface AmountFormat {
  currency: string;
  /** The device's. */
  decimalSeparator: '.' | ',';
}

export type ParsedAmount =
  /** `amount` is in major units, and null for blank text. */
  | { status: 'ok'; amount: number | null }
  | {
      status: 'invalid';
      reason: 'amountInvalid' | 'amountNegative' | 'amountTooLarge' | 'amountTooPrecise';
    };

/** Parses an amount as people type it, with or without a currency sign or the currency's code. */
export function parseAmount(text: string, format: AmountFormat): ParsedAmount {
  if (text.trim() === '') return { status: 'ok', amount: null };

  const label = `(?:${CURRENCY_SIGN}|${format.currency})`;
  const numberText = text
    .replace(MINUS_SIGN, '$1')
    .trim()
    .replace(new RegExp(`^${label}|${label}$`, 'i'), '');
  const amount = parseDecimal(numberText, format.decimalSeparator);

  if (amount === null) return { status: 'invalid', reason: 'amountInvalid' };
  if (MINUS_SIGN.test(text)) return { status: 'invalid', reason: 'amountNegative' };
  if (amount > MAX_AMOUNT) return { status: 'invalid', reason: 'amountTooLarge' };
  if (amount !== roundToMinorUnit(amount, format.currency))
    return { status: 'invalid', reason: 'amountTooPrecise' };
  return { status: 'ok', amount };
}

/** Returns the text of an amount field for `amount`. `parseAmount` reads it back. */
export function formatAmountText(amount: number | null, format: AmountFormat): string {
  if (amount === null) return '';
  return String(roundToMinorUnit(amount, format.currency)).replace('.', format.decimalSeparator);
}

/** Returns the schema of an amount field: text in, major units or null out. */
export function createAmountTextSchema(format: AmountFormat) {
  return z.string().transform((text, context) => {
    const parsed = parseAmount(text, format);
    if (parsed.status === 'ok') return parsed.amount;
    context.addIssue({ code: 'custom', message: parsed.reason });
    return z.NEVER;
  });
}
