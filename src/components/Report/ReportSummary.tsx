import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildReport } from '../../domain/reports/buildReport';
import type { ReportFilter } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin } from '../../store/selectors';
import type { ReportParams } from '../../types/mainTabRoutes';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { FigureGrid } from '../UI/FigureGrid';
import { Breakdown } from './Breakdown';
import { FixedPriceSection } from './FixedPriceSection';
import { HoursChart } from './HoursChart';
import { getProfitFigure, getRevenueFigure, listHourFigures } from './reportFigures';

interface ReportSummaryProps {
  filter: ReportFilter;
  /** Undefined while no filter is set. */
  onClearFilters?: () => void;
  onOpenEntries: (params: ReportParams) => void;
}

/** Needs all history to be loaded. */
export function ReportSummary({ filter, onClearFilters, onOpenEntries }: ReportSummaryProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  const currency = useAppStore((state) => state.workspace.currency);
  const report = useDerivedState(useCallback((state) => buildReport(state, filter), [filter]));
  const { total } = report;

  if (total.workMs === 0) {
    const openTimeline = () => navigation.navigate('Main', { screen: 'Timeline' });
    return (
      <EmptyPlaceholder
        icon="stats-chart-outline"
        title={t('report.empty')}
        message={t(onClearFilters ? 'report.emptyFilteredHint' : 'report.emptyHint')}
        action={
          onClearFilters
            ? { label: t('report.clearFilters'), onPress: onClearFilters }
            : { label: t('report.openTimeline'), onPress: openTimeline }
        }
      />
    );
  }

  const moneyFigures = isAdmin
    ? [getRevenueFigure(total, currency), getProfitFigure(total, currency)]
    : [];
  return (
    <>
      <FigureGrid figures={[...listHourFigures(total), ...moneyFigures]} />
      <HoursChart report={report} />
      <Breakdown report={report} onOpenEntries={onOpenEntries} />
      {isAdmin && <FixedPriceSection report={report} />}
    </>
  );
}
