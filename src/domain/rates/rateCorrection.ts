import { z } from 'zod';

import type { RatePeriod } from '../documents/rate';
import { createAmountTextSchema, formatAmountText, type AmountFormat } from '../money/amountText';
import { formatIsoDate, getDayRange } from '../time/days';

/** Returns the schema of the form that corrects `period`. Its output is the corrected period. */
export function createRateCorrectionSchema(period: RatePeriod, format: AmountFormat) {
  // An unchanged date keeps its timestamp, which is midnight in the zone where it was set.
  const getStart = (isoDate: string) =>
    period.effective_from !== null && formatIsoDate(period.effective_from) === isoDate
      ? period.effective_from
      : getDayRange(isoDate).start;

  return z
    .object({
      amount: createAmountTextSchema(format),
      isFromBeginning: z.boolean(),
      isoDate: z.iso.date(),
    })
    .transform(({ amount, isFromBeginning, isoDate }): RatePeriod => ({
      effective_from: isFromBeginning ? null : getStart(isoDate),
      amount,
    }));
}

export function getRateCorrectionValues(period: RatePeriod, now: number, format: AmountFormat) {
  return {
    amount: formatAmountText(period.amount, format),
    isFromBeginning: period.effective_from === null,
    isoDate: formatIsoDate(period.effective_from ?? now),
  };
}
