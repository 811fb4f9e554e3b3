import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RateSubject } from '../../domain/rates/rateSubject';
import { getRateFields } from '../../domain/revenue/pricing';
import { useChangeContext } from '../../hooks/useChangeContext';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { formatMoney } from '../../locales/moneyFormats';
import { ListRow } from '../UI/ListRow';

interface RatePeriodListProps {
  subject: RateSubject;
}

/** The rate history of a subject, latest first. Each row opens its correction. */
export function RatePeriodList({ subject }: RatePeriodListProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { workspace, now } = useChangeContext();
  const periods = [...getRateFields(usePricing(), subject.id).hourly_rate].reverse();
  const currentIndex = periods.findIndex((period) => (period.effective_from ?? now) <= now);
  const emptyTitle = t(`rate.emptyPeriods.${subject.type}`);
  if (periods.length === 0)
    return <ListRow title={emptyTitle} subtitle={t('rate.fromBeginning')} />;

  return (
    <View>
      {periods.map((period, index) => (
        <ListRow
          key={String(period.effective_from)}
          title={
            period.amount === null
              ? emptyTitle
              : t('rate.perHour', { amount: formatMoney(period.amount, workspace.currency) })
          }
          subtitle={
            period.effective_from === null
              ? t('rate.fromBeginning')
              : t('rate.fromDate', { date: formatDate(period.effective_from, 'dayMonthYear') })
          }
          value={index === currentIndex ? t('rate.current') : undefined}
          onPress={() => navigation.navigate('RateCorrection', { subjectId: subject.id, period })}
        />
      ))}
    </View>
  );
}
