import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../domain/clients/clientSummaries';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../locales/joinDetails';
import { formatMoney } from '../../locales/moneyFormats';
import { translator } from '../../locales/translator';
import { TONE_COLORS } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { BUDGET_TONES } from '../Project/BudgetBar';
import { useMonthText } from '../Project/totalsText';
import { Card } from '../UI/Card';
import { StatusTag } from '../UI/StatusTag';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface ClientCardProps {
  summary: ClientSummary;
}

/** Names the project with the highest budget use, and counts the other warnings. */
function describeBudgetWarnings([first, ...others]: ClientSummary['budgetWarnings']) {
  if (!first) return undefined;
  const { projectName: name, budget } = first;
  return {
    text: translator.t('client.budgetWarning', {
      name,
      percent: budget.percent,
      count: others.length,
    }),
    color: TONE_COLORS[BUDGET_TONES[budget.level]].text,
  };
}

export function ClientCard({ summary }: ClientCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const currency = useAppStore((state) => state.workspace.currency);
  const { client, month, unbilled, budgetWarnings } = summary;
  const monthText = useMonthText(month);
  const details = joinDetails([client.archived && t('catalog.statuses.archived'), monthText]);
  // Time without a rate has no value yet, but it is still to be billed.
  const amount =
    unbilled.revenue > 0n
      ? formatMoney(unbilled.revenue, currency)
      : formatHoursMinutes(unbilled.workMs);
  const unbilledText = unbilled.workMs > 0 && t('client.unbilledTag', { amount });
  const warning = describeBudgetWarnings(budgetWarnings);

  return (
    <Touchable
      aria-label={[client.name, details, unbilledText, warning?.text].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
    >
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Typography weight="semibold" numberOfLines={2} style={styles.name}>
            {client.name}
          </Typography>
          {unbilledText ? <StatusTag label={unbilledText} tone="info" /> : null}
        </View>
        <Typography variant="caption" color="textSecondary" isTabular>
          {details}
        </Typography>
        {warning && (
          <Typography variant="caption" weight="medium" color={warning.color} numberOfLines={2}>
            {warning.text}
          </Typography>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs, paddingVertical: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  name: { flexShrink: 1 },
});
