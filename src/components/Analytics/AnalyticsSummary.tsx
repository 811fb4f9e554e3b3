import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAnalytics } from '../../domain/reports/buildAnalytics';
import type { ReportFilter } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { selectIsAdmin } from '../../store/selectors';
import { HoursChart } from '../Report/HoursChart';
import { listHourFigures } from '../Report/reportFigures';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { FigureGrid } from '../UI/FigureGrid';
import { SectionHeading } from '../UI/SectionHeading';
import { BreakCompliance } from './BreakCompliance';
import { MemberWorkloads } from './MemberWorkloads';
import { RevenueTrend } from './RevenueTrend';

interface AnalyticsSummaryProps {
  filter: ReportFilter;
  /** Whether `filter` covers several people. */
  isTeamView: boolean;
  onSelectMember: (userId: string) => void;
}

/** Needs all history to be loaded. */
export function AnalyticsSummary({ filter, isTeamView, onSelectMember }: AnalyticsSummaryProps) {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const { report, workloads, violations } = useDerivedState(
    useCallback((state) => buildAnalytics(state, filter), [filter]),
  );

  if (report.total.workMs === 0 && violations.length === 0)
    return (
      <EmptyPlaceholder
        icon="trending-up-outline"
        title={t('report.empty')}
        message={t('report.emptyHint')}
      />
    );

  return (
    <>
      <SectionHeading title={t('analytics.workload')} />
      <FigureGrid figures={listHourFigures(report.total)} />
      <HoursChart report={report} />
      {isTeamView && <MemberWorkloads workloads={workloads} onSelect={onSelectMember} />}
      {isAdmin && <RevenueTrend report={report} filter={filter} />}
      <BreakCompliance violations={violations} isTeamView={isTeamView} />
    </>
  );
}
