import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../domain/clients/clientSummaries';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatMoney } from '../../locales/moneyFormats';
import type { Tone } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { useMonthText } from '../Project/totalsText';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { StatusTag } from '../UI/StatusTag';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface ClientCardProps {
  summary: ClientSummary;
}

export function ClientCard({ summary }: ClientCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const currency = useAppStore((state) => state.workspace.currency);
  const { client, month, unbilled, activeProjectCount, budgetWarningCount } = summary;
  const monthText = useMonthText(month);

  const statusText = client.archived
    ? t('catalog.statuses.archived')
    : t('client.projectCount', { count: activeProjectCount });
  const tags: { label: string; tone: Tone }[] = [];
  if (unbilled.revenue > 0n) {
    const amount = formatMoney(unbilled.revenue, currency);
    tags.push({ label: t('client.unbilledTag', { amount }), tone: 'info' });
  }
  if (budgetWarningCount > 0)
    tags.push({
      label: t('client.budgetWarnings', { count: budgetWarningCount }),
      tone: 'warning',
    });
  tags.push({ label: statusText, tone: 'neutral' });

  return (
    <Touchable
      aria-label={[client.name, monthText, ...tags.map((tag) => tag.label)].join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    >
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Typography weight="semibold" numberOfLines={2}>
            {client.name}
          </Typography>
          <Typography variant="caption" color="textSecondary" isTabular>
            {monthText}
          </Typography>
          <View style={styles.tags}>
            {tags.map((tag) => (
              <StatusTag key={tag.label} {...tag} />
            ))}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: SPACING.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: SPACING.sm },
});
