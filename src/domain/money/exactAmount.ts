import { MS_PER_HOUR } from '../time/units';
import { getCurrencyDigits } from './currencies';

/**
 * Unrounded money, in 1/3,600,000 of a minor unit: an hourly rate in minor units times a duration
 * in milliseconds. Add and subtract these freely, and round only the figure that is shown.
 */
export type ExactAmount = bigint;

const EXACT_UNITS_PER_MINOR_UNIT = BigInt(MS_PER_HOUR);
const RELIABLE_DIGIT_COUNT = 15;

/** Converts `amount` from major units to integer minor units, rounding half up. */
export function convertToMinorUnits(amount: number, currency: string): number {
  const scaledAmount = amount * 10 ** getCurrencyDigits(currency);
  // Removes binary error first: 1.005 * 100 is 100.49999999999999.
  return Math.round(Number(scaledAmount.toPrecision(RELIABLE_DIGIT_COUNT)));
}

/** Returns `amount`, in major units, as it counts in calculations. */
export function roundToMinorUnit(amount: number, currency: string): number {
  return convertToMinorUnits(amount, currency) / 10 ** getCurrencyDigits(currency);
}

/** `amount` is in major units. */
export function convertToExactAmount(amount: number, currency: string): ExactAmount {
  return BigInt(convertToMinorUnits(amount, currency)) * EXACT_UNITS_PER_MINOR_UNIT;
}

/** Rounds `amount` half up (away from zero) to a whole minor unit, and returns major units. */
export function roundAmount(amount: ExactAmount, currency: string): number {
  const half = EXACT_UNITS_PER_MINOR_UNIT / (amount < 0n ? -2n : 2n);
  const minorUnits = (amount + half) / EXACT_UNITS_PER_MINOR_UNIT;
  return Number(minorUnits) / 10 ** getCurrencyDigits(currency);
}

/** Returns `amount` for each hour of `durationMs`, or null when `durationMs` is 0. */
export function getAmountPerHour(amount: ExactAmount, durationMs: number): ExactAmount | null {
  return durationMs === 0 ? null : (amount * BigInt(MS_PER_HOUR)) / BigInt(durationMs);
}
