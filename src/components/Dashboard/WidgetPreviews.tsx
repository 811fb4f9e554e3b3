import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  DashboardContent,
  DashboardHours,
  DashboardProgress,
  DashboardReportRow,
} from '../../domain/dashboards/dashboardContent';
import type { DashboardWidget } from '../../domain/documents/dashboard';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import { formatDate } from '../../locales/dateFormats';
import { BudgetBar } from '../Project/BudgetBar';
import { BarChart } from '../UI/BarChart';
import { Card } from '../UI/Card';
import { ListRow } from '../UI/ListRow';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Typography } from '../UI/Typography';

const PREVIEW_ROW_COUNT = 20;

interface WidgetPreviewsProps {
  content: DashboardContent;
}

export function WidgetPreviews({ content }: WidgetPreviewsProps) {
  const { t } = useTranslation();
  const { hours, progress, scope, report, color } = content;
  return (
    <>
      {hours && (
        <WidgetCard widget="hours">
          <HoursPreview {...hours} color={color} />
        </WidgetCard>
      )}
      {progress && (
        <WidgetCard widget="progress">
          <ProgressPreview {...progress} />
        </WidgetCard>
      )}
      {scope && (
        <WidgetCard widget="scope">
          {scope.budget ? (
            <BudgetBar budget={scope.budget} />
          ) : (
            <WidgetNote text={t('dashboardPreview.noBudget')} />
          )}
        </WidgetCard>
      )}
      {report && (
        <WidgetCard widget="report">
          <ReportPreview rows={report} />
        </WidgetCard>
      )}
    </>
  );
}

function WidgetCard({ widget, children }: { widget: DashboardWidget; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography role="heading" weight="semibold">
        {t(`dashboardWidgets.${widget}.title`)}
      </Typography>
      {children}
    </Card>
  );
}

function WidgetNote({ text }: { text: string }) {
  return (
    <Typography variant="caption" color="textSecondary">
      {text}
    </Typography>
  );
}

function HoursPreview({ totalMs, weeks, color }: DashboardHours & { color: string }) {
  const { t } = useTranslation();
  const bars = weeks.map(({ startDate, workMs }) => ({
    axisLabel: formatDate(startDate, 'dayMonth'),
    label: t('dashboardPreview.week', { date: formatDate(startDate, 'dayMonth') }),
    value: workMs / MS_PER_HOUR,
    valueText: formatHoursMinutes(workMs),
  }));
  return (
    <>
      <Typography variant="subtitle">
        {t('dashboardPreview.total', { hours: formatHoursMinutes(totalMs) })}
      </Typography>
      <BarChart title={t('dashboardPreview.chart')} bars={bars} color={color} />
    </>
  );
}

function ProgressPreview({ doneCount, totalCount }: DashboardProgress) {
  const { t } = useTranslation();
  if (totalCount === 0) return <WidgetNote text={t('dashboardPreview.noTodos')} />;

  const label = t('dashboardPreview.todosDone', { doneCount, count: totalCount });
  return (
    <>
      <ProgressIndicator label={label} fraction={doneCount / totalCount} />
      <WidgetNote text={label} />
    </>
  );
}

function ReportPreview({ rows }: { rows: readonly DashboardReportRow[] }) {
  const { t } = useTranslation();
  if (rows.length === 0) return <WidgetNote text={t('dashboardPreview.noEntries')} />;

  const omittedCount = rows.length - PREVIEW_ROW_COUNT;
  return (
    <>
      <View>
        {rows.slice(0, PREVIEW_ROW_COUNT).map(({ start, description, durationMs }, index) => (
          <ListRow
            key={index}
            title={description || '–'}
            subtitle={formatDate(start, 'dayMonthYear')}
            value={formatHoursMinutes(durationMs)}
          />
        ))}
      </View>
      {omittedCount > 0 && (
        <WidgetNote text={t('dashboardPreview.moreEntries', { count: omittedCount })} />
      )}
    </>
  );
}
