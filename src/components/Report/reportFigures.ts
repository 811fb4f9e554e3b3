import { roundAmount } from '../../domain/money/exactAmount';
import type { Totals } from '../../domain/revenue/totals';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { formatMoney } from '../../locales/moneyFormats';
import { translator } from '../../locales/translator';
import type { Figure } from '../UI/FigureGrid';

const { t } = translator;

export function listHourFigures({ workMs, billableMs, breakMs }: Totals): Figure[] {
  const percent = workMs === 0 ? 0 : Math.round((billableMs * 100) / workMs);
  return [
    {
      label: t('report.hours'),
      value: formatHoursMinutes(workMs),
      note:
        breakMs > 0 ? t('report.breaksNote', { duration: formatHoursMinutes(breakMs) }) : undefined,
    },
    {
      label: t('report.billableHours'),
      value: formatHoursMinutes(billableMs),
      note: t('report.billableNote', { percent }),
    },
  ];
}

export function getRevenueFigure({ revenue, isProvisional }: Totals, currency: string): Figure {
  return {
    label: t('report.revenue'),
    value: formatMoney(revenue, currency),
    note: isProvisional ? t('report.provisional') : undefined,
  };
}

export function getProfitFigure(
  { revenue, cost, isProvisional }: Totals,
  currency: string,
): Figure {
  const profit = roundAmount(revenue - cost, currency);
  return {
    label: t('report.profit'),
    value: formatMoney(profit, currency),
    note: t(isProvisional ? 'report.provisionalCostNote' : 'report.costNote', {
      cost: formatMoney(cost, currency),
    }),
    color: profit < 0 ? 'dangerText' : undefined,
  };
}
