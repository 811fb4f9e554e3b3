import { z } from 'zod';

import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import type { RateHistory } from '../documents/rate';
import { createAmountTextSchema, formatAmountText, type AmountFormat } from '../money/amountText';
import { getRateAt } from '../revenue/getRateAt';
import { getRateFields } from '../revenue/pricing';
import { selectPricing } from '../revenue/selectPricing';
import { formatIsoDate, getDayRange } from '../time/days';
import { buildRateUpdate } from './rateChanges';
import { addRatePeriod } from './rateHistory';
import { usesRateOf, type RateSubject } from './rateSubject';

/** From when a new rate applies. */
export const RATE_SCOPES = ['today', 'date', 'allTime'] as const;

/** The fields of a new rate. The client and project forms extend it. */
export function createRateFormSchema(format: AmountFormat) {
  return z.object({
    rate: createAmountTextSchema(format),
    rateScope: z.enum(RATE_SCOPES),
    rateDate: z.iso.date(),
  });
}

export type RateFormValues = z.input<ReturnType<typeof createRateFormSchema>>;
type RateFormFields = z.output<ReturnType<typeof createRateFormSchema>>;

/** A first rate replaces nothing that tracked time uses, and no dated period. */
function isFirstRate(subject: RateSubject, context: ChangeContext): boolean {
  const pricing = selectPricing(context);
  return (
    context.isHistoryLoaded &&
    getRateFields(pricing, subject.id).hourly_rate.every(
      (period) => period.effective_from === null,
    ) &&
    !context.tables.timeEntries.list().some((entry) => usesRateOf(subject, entry, pricing))
  );
}

/** The scope starts as `allTime` for a first rate, and then the form does not ask from when. */
export function getRateFormValues(
  subject: RateSubject,
  context: ChangeContext,
  format: AmountFormat,
): RateFormValues {
  const history = getRateFields(selectPricing(context), subject.id).hourly_rate;
  return {
    rate: formatAmountText(getRateAt(history, context.now), format),
    rateScope: isFirstRate(subject, context) ? 'allTime' : 'today',
    rateDate: formatIsoDate(context.now),
  };
}

/** Returns the history of `subjectId` with the new rate of `form`. */
export function applyRateForm(
  subjectId: string,
  form: RateFormFields,
  context: ChangeContext,
): RateHistory {
  const isoDate = form.rateScope === 'today' ? formatIsoDate(context.now) : form.rateDate;
  const effectiveFrom = form.rateScope === 'allTime' ? null : getDayRange(isoDate).start;
  return addRatePeriod(
    getRateFields(selectPricing(context), subjectId).hourly_rate,
    { effective_from: effectiveFrom, amount: form.rate },
    context.now,
  );
}

export function buildRateFormChanges(
  subjectId: string,
  form: RateFormFields,
  context: ChangeContext,
): Change[] {
  const history = applyRateForm(subjectId, form, context);
  return buildRateUpdate(selectPricing(context), subjectId, { hourly_rate: history });
}
