import { useTranslation } from 'react-i18next';

import { findScheduledPeriod } from '../../domain/rates/rateHistory';
import { getRateAt } from '../../domain/revenue/getRateAt';
import { getRateFields, resolveRate } from '../../domain/revenue/pricing';
import { useChangeContext } from '../../hooks/useChangeContext';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { formatMoney } from '../../locales/moneyFormats';
import { ListRow } from '../UI/ListRow';
import { useRateSubject } from './useRateSubject';

interface RateRowProps {
  /** A client, project or user id. */
  subjectId: string;
  title?: string;
}

/** Shows the current rate or cost of a subject, and opens its history. Empty for a member. */
export function RateRow({ subjectId, title }: RateRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { tables, workspace, now } = useChangeContext();
  const pricing = usePricing();
  const subject = useRateSubject(subjectId);
  if (!subject) return null;

  const history = getRateFields(pricing, subjectId).hourly_rate;
  const project = tables.projects.get(subjectId);
  const projectRate = project && resolveRate(pricing, project.id, now);
  const isInherited = projectRate?.source === 'client';
  const amount = isInherited ? projectRate.amount : getRateAt(history, now);
  const clientName = tables.clients.get(project?.client_id ?? null)?.name;
  const scheduled = findScheduledPeriod(history, now);
  const formatRate = (rate: number) =>
    t('rate.perHourShort', { amount: formatMoney(rate, workspace.currency) });
  const notes = [
    isInherited && t('rate.inherited', { name: clientName }),
    scheduled?.effective_from &&
      t('rate.scheduled', {
        rate:
          scheduled.amount === null
            ? t(`rate.emptyPeriods.${subject.type}`)
            : formatRate(scheduled.amount),
        date: formatDate(scheduled.effective_from, 'dayMonthYear'),
      }),
  ];

  return (
    <ListRow
      icon="pricetag-outline"
      title={title ?? t(`rate.titles.${subject.type}`)}
      subtitle={notes.filter(Boolean).join('. ')}
      maxLineCount={3}
      value={amount === null ? t('rate.notSet') : formatRate(amount)}
      onPress={() =>
        navigation.navigate(history.length > 0 ? 'RateHistory' : 'NewRate', { subjectId })
      }
    />
  );
}
