import type { Change } from '../changes/change';
import { getChangedFields } from '../changes/editableFields';
import { getRateId, type RateFields } from '../documents/rate';
import { getRateFields, type Pricing } from '../revenue/pricing';

function hasRate(pricing: Pricing, rateId: string): boolean {
  return pricing.rates.get(rateId)?.deleted_at === null;
}

/** Sets `fields` on the rate document of `subjectId`, and creates it on first use. */
export function buildRateUpdate(
  pricing: Pricing,
  subjectId: string,
  fields: Partial<RateFields>,
): Change[] {
  const { hourly_rate, fixed_price } = getRateFields(pricing, subjectId);
  const allFields = { hourly_rate, fixed_price, ...fields };
  const changedFields = getChangedFields({ hourly_rate, fixed_price }, allFields);
  if (Object.keys(changedFields).length === 0) return [];

  const id = getRateId(pricing.workspace.id, subjectId);
  return hasRate(pricing, id)
    ? [{ type: 'update', collection: 'rates', id, fields: changedFields }]
    : [{ type: 'create', collection: 'rates', id, fields: allFields }];
}

export function buildRateDeletion(pricing: Pricing, subjectId: string): Change[] {
  const id = getRateId(pricing.workspace.id, subjectId);
  return hasRate(pricing, id) ? [{ type: 'delete', collection: 'rates', id }] : [];
}
