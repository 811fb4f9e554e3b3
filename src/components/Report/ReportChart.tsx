import { useTranslation } from 'react-i18next';

import type { Report } from '../../domain/reports/buildReport';
import { EMPTY_TOTALS, type Totals } from '../../domain/revenue/totals';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import { BarChart, type ChartBar } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { formatAxisLabel, formatPeriod } from './reportFormats';

interface ReportChartProps {
  title: string;
  report: Report;
  getValue: (totals: Totals) => Pick<ChartBar, 'value' | 'valueText'>;
}

/** One bar for each period of `report`. */
export function ReportChart({ title, report, getValue }: ReportChartProps) {
  const { periods, unit, byPeriod } = report;
  const bars = periods.map((period, index) => ({
    axisLabel: formatAxisLabel(period.start, unit, periods.length),
    label: formatPeriod(period),
    ...getValue(byPeriod[index] ?? EMPTY_TOTALS),
  }));
  return (
    <Card>
      <BarChart title={title} bars={bars} />
    </Card>
  );
}

export function HoursChart({ report }: Pick<ReportChartProps, 'report'>) {
  const { t } = useTranslation();
  return (
    <ReportChart
      title={t(`report.hoursPer.${report.unit}`)}
      report={report}
      getValue={({ workMs }) => ({
        value: workMs / MS_PER_HOUR,
        valueText: formatHoursMinutes(workMs),
      })}
    />
  );
}
