import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { getProjectOverview } from '../../domain/projects/projectOverview';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { selectIsAdmin } from '../../store/selectors';
import { getProjectShades } from '../../theme/projectColors';
import { useTheme } from '../../theme/useTheme';
import { useIsRateMissing } from '../Rate/useIsRateMissing';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { FigureGrid } from '../UI/FigureGrid';
import { Notice } from '../UI/Notice';
import { BudgetCard } from './BudgetCard';
import { formatProjectFigures } from './formatProjectFigures';

interface ProjectStatisticsProps {
  project: Project;
  entries: readonly FinishedEntry[];
}

/** The budget, figures and weekly chart. A member gets only their own hours. */
export function ProjectStatistics({ project, entries }: ProjectStatisticsProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const navigation = useRootNavigation();
  const isRateMissing = useIsRateMissing();
  const today = useToday();
  const pricing = usePricing();
  const isAdmin = useAppStore(selectIsAdmin);
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const { figures, monthMs, budget, weeks } = useMemo(
    () => getProjectOverview(project, entries, pricing, { today, weekStart }),
    [project, entries, pricing, today, weekStart],
  );
  const { revenue, cost, profit, effectiveRate } = formatProjectFigures(
    figures,
    pricing.workspace.currency,
  );

  return (
    <>
      {isRateMissing(project) && (
        <Notice
          icon="pricetag-outline"
          message={t('rate.missing')}
          action={{
            label: t('rate.set'),
            onPress: () => navigation.navigate('NewRate', { subjectId: project.id }),
          }}
        />
      )}
      {isAdmin && budget && <BudgetCard budget={budget} entries={entries} />}
      <FigureGrid
        figures={[
          {
            label: t(isAdmin ? 'project.tracked' : 'project.trackedByYou'),
            value: formatHoursMinutes(figures.workMs),
          },
          { label: t('catalog.thisMonth'), value: formatHoursMinutes(monthMs) },
          ...(isAdmin ? [revenue, cost, profit, effectiveRate] : []),
        ]}
      />
      {weeks.some((week) => week.workMs > 0) && (
        <Card>
          <BarChart
            title={t('project.chartTitle')}
            color={getProjectShades(project.color, scheme).solid}
            bars={weeks.map(({ start, workMs }) => ({
              axisLabel: formatDate(start, 'dayMonth'),
              label: t('project.chartWeek', { date: formatDate(start, 'dayMonthYear') }),
              value: workMs / MS_PER_HOUR,
              valueText: formatHoursMinutes(workMs),
            }))}
          />
        </Card>
      )}
    </>
  );
}
