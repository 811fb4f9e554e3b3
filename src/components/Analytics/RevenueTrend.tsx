import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { roundAmount } from '../../domain/money/exactAmount';
import { buildReport, type Report } from '../../domain/reports/buildReport';
import { shiftDateRange } from '../../domain/reports/dateRanges';
import type { ReportFilter } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState } from '../../hooks/useDerivedState';
import { formatMoney } from '../../locales/moneyFormats';
import { ReportChart } from '../Report/ReportChart';
import { getRevenueFigure } from '../Report/reportFigures';
import { FigureGrid } from '../UI/FigureGrid';
import { SectionHeading } from '../UI/SectionHeading';

interface RevenueTrendProps {
  report: Report;
  filter: ReportFilter;
}

export function RevenueTrend({ report, filter }: RevenueTrendProps) {
  const { t } = useTranslation();
  const currency = useAppStore((state) => state.workspace.currency);
  const previousReport = useDerivedState(
    useCallback(
      (state) => buildReport(state, { ...filter, ...shiftDateRange(filter, -1) }),
      [filter],
    ),
  );
  return (
    <>
      <SectionHeading title={t('analytics.revenueTrend')} />
      <FigureGrid
        figures={[
          getRevenueFigure(report.total, currency),
          {
            ...getRevenueFigure(previousReport.total, currency),
            label: t('analytics.previousRevenue'),
          },
        ]}
      />
      <ReportChart
        title={t(`analytics.revenuePer.${report.unit}`, { currency })}
        report={report}
        getValue={({ revenue }) => ({
          value: roundAmount(revenue, currency),
          valueText: formatMoney(revenue, currency),
        })}
      />
    </>
  );
}
