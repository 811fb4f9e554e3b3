import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listClientEarnings } from '../../domain/clients/clientEntries';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Notice } from '../UI/Notice';
import { SectionHeading } from '../UI/SectionHeading';
import { TotalsRow } from './TotalsRow';

interface EarningsSectionProps {
  clientId: string;
  entries: readonly FinishedEntry[];
}

/** Each row opens the entries of its period, which can be exported from there. */
export function EarningsSection({ clientId, entries }: EarningsSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const pricing = usePricing();
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const earnings = useMemo(
    () => listClientEarnings(entries, pricing, { today, weekStart }),
    [entries, pricing, today, weekStart],
  );
  // All time holds the whole price of a project with hours, so only a month's share can move.
  const provisionalPeriods = earnings
    .filter(({ period, totals }) => period !== 'allTime' && totals.isProvisional)
    .map(({ period }) => period);

  return (
    <>
      <View>
        <SectionHeading title={t('client.earnings')} />
        {earnings.map(({ period, dates, totals }) => (
          <TotalsRow
            key={period}
            title={t(`client.periods.${period}`)}
            subtitle={provisionalPeriods.includes(period) ? t('client.provisional') : undefined}
            totals={totals}
            onPress={() => navigation.navigate('ReportEntries', { ...dates, clientId })}
          />
        ))}
      </View>
      {provisionalPeriods.length > 0 && <Notice message={t('client.provisionalNote')} />}
    </>
  );
}
