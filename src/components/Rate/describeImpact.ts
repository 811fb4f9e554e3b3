import type { Change } from '../../domain/changes/change';
import type { ChangeContext } from '../../domain/changes/changeContext';
import type { RateSubject } from '../../domain/rates/rateSubject';
import {
  previewCost,
  previewRevenue,
  type AmountPreview,
} from '../../domain/revenue/previewChanges';
import { formatMoney } from '../../locales/moneyFormats';
import { translator } from '../../locales/translator';

interface Impact {
  message: string;
  isChanged: boolean;
}

function describePreview(
  measure: 'revenue' | 'unbilled' | 'cost',
  preview: AmountPreview,
  { isHistoryLoaded, workspace }: ChangeContext,
): Impact {
  if (!isHistoryLoaded) return { message: translator.t('common.loadingHistory'), isChanged: false };
  const before = formatMoney(preview.before, workspace.currency);
  const after = formatMoney(preview.after, workspace.currency);
  const isChanged = before !== after;
  const outcome = isChanged ? 'changed' : 'unchanged';
  return {
    message: translator.t(`rate.previews.${measure}.${outcome}`, { before, after }),
    isChanged,
  };
}

/** Says what `changes` would do to revenue, and to the unbilled value where that differs. */
export function describeRevenueImpact(changes: readonly Change[], context: ChangeContext): Impact {
  const { revenue, unbilled } = previewRevenue(changes, context);
  const revenueImpact = describePreview('revenue', revenue, context);
  const unbilledImpact = describePreview('unbilled', unbilled, context);
  const isAllUnbilled = unbilled.before === revenue.before && unbilled.after === revenue.after;
  if (isAllUnbilled || !unbilledImpact.isChanged) return revenueImpact;
  return { message: `${revenueImpact.message} ${unbilledImpact.message}`, isChanged: true };
}

/** Like `describeRevenueImpact`, but about cost when `subject` is a user. */
export function describeRateImpact(
  subject: RateSubject,
  changes: readonly Change[],
  context: ChangeContext,
): Impact {
  if (subject.type !== 'user') return describeRevenueImpact(changes, context);
  return describePreview('cost', previewCost(changes, context, subject.id), context);
}
