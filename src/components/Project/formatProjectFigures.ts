import { roundAmount } from '../../domain/money/exactAmount';
import type { ProjectFigures } from '../../domain/revenue/projectFigures';
import { formatMoney } from '../../locales/moneyFormats';
import { translator } from '../../locales/translator';
import type { Figure } from '../UI/FigureGrid';

/** Formats a project's whole-life money figures, for its screen and for Reports. */
export function formatProjectFigures(
  { revenue, cost, profit, effectiveRate }: ProjectFigures,
  currency: string,
): Record<'revenue' | 'cost' | 'profit' | 'effectiveRate', Figure> {
  const { t } = translator;
  return {
    revenue: { label: t('project.revenue'), value: formatMoney(revenue, currency) },
    cost: { label: t('project.cost'), value: formatMoney(cost, currency) },
    profit: {
      label: t('project.profit'),
      value: formatMoney(profit, currency),
      color: roundAmount(profit, currency) < 0 ? 'dangerText' : 'text',
    },
    effectiveRate: {
      label: t('project.effectiveRate'),
      value:
        effectiveRate === null
          ? '–'
          : t('rate.perHourShort', { amount: formatMoney(effectiveRate, currency) }),
    },
  };
}
