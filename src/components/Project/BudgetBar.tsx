import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BudgetLevel, BudgetUse } from '../../domain/revenue/budget';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { translator } from '../../locales/translator';
import { TONE_COLORS, type Tone } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Typography } from '../UI/Typography';

export const BUDGET_TONES: Record<BudgetLevel, Tone> = {
  normal: 'neutral',
  warning: 'warning',
  exhausted: 'danger',
};

export function formatBudgetUse({ period, percent, budgetMs }: BudgetUse): string {
  return translator.t(`budget.use.${period}`, { percent, budget: formatHoursMinutes(budgetMs) });
}

interface BudgetBarProps {
  budget: BudgetUse;
}

/** The burn-down bar, with the share used and the hours left under it. */
export function BudgetBar({ budget }: BudgetBarProps) {
  const { t } = useTranslation();
  const tone = BUDGET_TONES[budget.level];
  const textColor = TONE_COLORS[tone].text;
  const hours = formatHoursMinutes(Math.abs(budget.remainingMs));
  return (
    <View style={styles.bar}>
      <ProgressIndicator
        label={t(`budget.titles.${budget.period}`)}
        fraction={budget.percent / 100}
        tone={tone}
      />
      <View style={styles.captions}>
        <Typography variant="label" color={textColor} isTabular>
          {formatBudgetUse(budget)}
        </Typography>
        <Typography variant="label" color={textColor} isTabular>
          {t(budget.remainingMs < 0 ? 'budget.overrun' : 'budget.remaining', { hours })}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingTop: SPACING.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
