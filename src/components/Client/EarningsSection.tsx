import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EARNING_PERIODS, getClientEarnings } from '../../domain/clients/clientEntries';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { useToday } from '../../hooks/useClock';
import { usePricing } from '../../hooks/usePricing';
import { Notice } from '../UI/Notice';
import { SectionHeading } from '../UI/SectionHeading';
import { TotalsRow } from './TotalsRow';

interface EarningsSectionProps {
  entries: readonly FinishedEntry[];
}

export function EarningsSection({ entries }: EarningsSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const pricing = usePricing();
  const earnings = useMemo(
    () => getClientEarnings(entries, pricing, today),
    [entries, pricing, today],
  );
  // All time holds every fixed price in full, so only a month's share can still move.
  const provisionalPeriods = EARNING_PERIODS.filter(
    (period) => period !== 'allTime' && earnings[period].isProvisional,
  );

  return (
    <>
      <View>
        <SectionHeading title={t('client.earnings')} />
        {EARNING_PERIODS.map((period) => (
          <TotalsRow
            key={period}
            title={t(`client.periods.${period}`)}
            subtitle={provisionalPeriods.includes(period) ? t('client.provisional') : undefined}
            totals={earnings[period]}
          />
        ))}
      </View>
      {provisionalPeriods.length > 0 && <Notice message={t('client.provisionalNote')} />}
    </>
  );
}
