import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listProjectSeries, type Report } from '../../domain/reports/buildReport';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import { useDerivedState, type DocumentState } from '../../hooks/useDerivedState';
import { getProjectShades } from '../../theme/projectColors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ColorDot } from '../UI/ColorDot';
import { Typography } from '../UI/Typography';
import { getFilterLabel } from './filterOptions';
import { ReportChart } from './ReportChart';

/** More colours than this in one bar cannot be told apart. */
const MAX_PROJECT_COUNT = 6;

interface HoursChartProps {
  report: Report;
}

function listSeries(state: DocumentState, report: Report) {
  return listProjectSeries(report, state.tables, MAX_PROJECT_COUNT).map((series) => ({
    ...series,
    project: state.tables.projects.get(series.projectId),
    name: series.projectId === null ? null : getFilterLabel(state, 'projectId', series.projectId),
  }));
}

/** Stacks each period's hours in the colours of their projects. */
export function HoursChart({ report }: HoursChartProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const series = useDerivedState(useCallback((state) => listSeries(state, report), [report]));
  return (
    <ReportChart
      title={t(`report.hoursPer.${report.unit}`)}
      report={report}
      getValue={({ workMs }, periodIndex) => ({
        value: workMs / MS_PER_HOUR,
        valueText: formatHoursMinutes(workMs),
        parts: series.map(({ project, workMsByPeriod }) => ({
          value: (workMsByPeriod[periodIndex] ?? 0) / MS_PER_HOUR,
          color: getProjectShades(project?.color, scheme).solid,
        })),
      })}
      legend={
        <View aria-hidden style={styles.legend}>
          {series.map(({ projectId, project, name }) => (
            <View key={projectId} style={styles.legendItem}>
              <ColorDot color={project?.color} />
              <Typography
                variant="label"
                color="textSecondary"
                numberOfLines={1}
                style={styles.name}
              >
                {name ?? t('report.otherWork')}
              </Typography>
            </View>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
