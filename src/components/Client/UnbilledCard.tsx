import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listClientProjects } from '../../domain/clients/clientEntries';
import { getUnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { formatMoney } from '../../locales/moneyFormats';
import { SPACING } from '../../theme/tokens';
import { Card } from '../UI/Card';
import { ColorDot } from '../UI/ColorDot';
import { Typography } from '../UI/Typography';
import { TotalsRow } from './TotalsRow';
import { UnbilledActions } from './UnbilledActions';

interface UnbilledCardProps {
  client: Client;
  entries: readonly FinishedEntry[];
}

export function UnbilledCard({ client, entries }: UnbilledCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pricing = usePricing();
  const hasFixedPrice = useAppStore(({ tables }) =>
    listClientProjects(tables, client.id).some((project) => project.billing === 'fixed'),
  );
  const billedThrough = client.billed_through;
  const unbilled = useMemo(
    () => getUnbilledTime(entries, pricing, billedThrough),
    [entries, pricing, billedThrough],
  );
  const hours = formatHoursMinutes(unbilled.total.workMs);
  const amount = formatMoney(unbilled.total.revenue, pricing.workspace.currency);
  const billedText =
    billedThrough === null
      ? t('unbilled.neverBilled')
      : t('unbilled.billedThrough', { date: formatDate(billedThrough, 'dayMonthYear') });

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={[t('unbilled.title'), hours, amount, billedText].join(', ')}
        style={styles.headline}
      >
        <Typography variant="caption" color="textSecondary">
          {t('unbilled.title')}
        </Typography>
        <Typography variant="figure" isTabular>
          {amount}
        </Typography>
        <Typography variant="caption" color="textSecondary" isTabular>
          {`${hours} · ${billedText}`}
        </Typography>
      </View>
      {unbilled.projects.length > 0 && (
        <View>
          {unbilled.projects.map(({ project, totals }) => (
            <TotalsRow
              key={project.id}
              title={project.name}
              leading={<ColorDot color={project.color} />}
              totals={totals}
              onPress={() =>
                navigation.navigate('ReportEntries', { ...unbilled.dates, projectId: project.id })
              }
            />
          ))}
        </View>
      )}
      {hasFixedPrice && (
        <Typography variant="caption" color="textSecondary">
          {t('unbilled.fixedPriceNote')}
        </Typography>
      )}
      <UnbilledActions client={client} unbilled={unbilled} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  headline: { gap: SPACING.xs },
});
