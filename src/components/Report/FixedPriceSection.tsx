import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  listFixedPriceSummaries,
  type FixedPriceSummary,
  type Report,
} from '../../domain/reports/buildReport';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { getProjectShades } from '../../theme/projectColors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatProjectFigures } from '../Project/formatProjectFigures';
import { Card } from '../UI/Card';
import type { Figure } from '../UI/FigureGrid';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';
import { PagedList } from './PagedList';

interface FixedPriceSectionProps {
  report: Report;
}

export function FixedPriceSection({ report }: FixedPriceSectionProps) {
  const { t } = useTranslation();
  const summaries = useDerivedState(
    useCallback((state) => listFixedPriceSummaries(report, state), [report]),
  );
  if (summaries.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title={t('report.fixedPrice.title')} />
      <Typography variant="caption" color="textSecondary">
        {t('report.fixedPrice.explanation')}
      </Typography>
      <PagedList
        items={summaries}
        renderItem={(summary) => <FixedPriceCard key={summary.project.id} {...summary} />}
      />
    </View>
  );
}

function FixedPriceCard({ project, ...projectFigures }: FixedPriceSummary) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const currency = useAppStore((state) => state.workspace.currency);
  const { revenue, effectiveRate, cost, profit } = formatProjectFigures(projectFigures, currency);
  const figures: Figure[] = [
    { ...revenue, label: t('report.fixedPrice.price') },
    { label: t('report.fixedPrice.hours'), value: formatHoursMinutes(projectFigures.workMs) },
    effectiveRate,
    cost,
    { ...profit, label: t('report.fixedPrice.profit') },
  ];
  return (
    <Card stripeColor={getProjectShades(project.color, scheme).solid}>
      <Typography weight="semibold">{project.name}</Typography>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.figure}
        >
          <Typography color="textSecondary">{label}</Typography>
          <Typography weight="medium" color={color} isTabular>
            {value}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
