import { useTranslation } from 'react-i18next';

import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { forecastBudget } from '../../domain/projects/forecastBudget';
import type { BudgetUse } from '../../domain/revenue/budget';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useToday } from '../../hooks/useClock';
import { formatDate } from '../../locales/dateFormats';
import { Card } from '../UI/Card';
import { Notice } from '../UI/Notice';
import { Typography } from '../UI/Typography';
import { BUDGET_TONES, BudgetBar } from './BudgetBar';

interface BudgetCardProps {
  budget: BudgetUse;
  entries: readonly FinishedEntry[];
}

export function BudgetCard({ budget, entries }: BudgetCardProps) {
  const { t } = useTranslation();
  const forecast = forecastBudget(budget, entries, useToday());

  function describeForecast(): string {
    switch (forecast.status) {
      case 'runsOut':
        return t('budget.runsOut', {
          date: formatDate(forecast.isoDate, 'dayMonthYear'),
          pace: formatHoursMinutes(forecast.weeklyPaceMs),
        });
      case 'lasts':
        return t(`budget.lasts.${budget.period}`, {
          pace: formatHoursMinutes(forecast.weeklyPaceMs),
        });
      default:
        return t(`budget.${forecast.status}`);
    }
  }

  const warning = budget.level === 'warning' ? t('budget.warning') : '';
  return (
    <Card>
      <Typography weight="semibold">{t(`budget.titles.${budget.period}`)}</Typography>
      <BudgetBar budget={budget} />
      <Notice
        tone={BUDGET_TONES[budget.level]}
        icon={budget.level === 'normal' ? 'calendar-outline' : undefined}
        message={`${warning} ${describeForecast()}`.trim()}
      />
    </Card>
  );
}
