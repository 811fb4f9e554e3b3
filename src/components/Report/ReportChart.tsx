import type { ReactNode } from 'react';

import type { Report } from '../../domain/reports/buildReport';
import { EMPTY_TOTALS, type Totals } from '../../domain/revenue/totals';
import { BarChart, type ChartBar } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { formatAxisLabel, formatPeriod } from './reportFormats';

interface ReportChartProps {
  title: string;
  report: Report;
  getValue: (
    totals: Totals,
    periodIndex: number,
  ) => Pick<ChartBar, 'value' | 'valueText' | 'parts'>;
  legend?: ReactNode;
}

/** One bar for each period of `report`. */
export function ReportChart({ title, report, getValue, legend }: ReportChartProps) {
  const { periods, unit, byPeriod } = report;
  const bars = periods.map((period, index) => ({
    axisLabel: formatAxisLabel(period.start, unit, periods.length),
    label: formatPeriod(period),
    ...getValue(byPeriod[index] ?? EMPTY_TOTALS, index),
  }));
  return (
    <Card>
      <BarChart title={title} bars={bars} />
      {legend}
    </Card>
  );
}
