import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../domain/csv/planImport';
import { getSpannedDates } from '../../domain/reports/dateRanges';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { formatDateRange } from '../Report/reportFormats';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { FigureGrid } from '../UI/FigureGrid';
import { Notice } from '../UI/Notice';

interface ImportSummaryProps {
  plan: ImportPlan;
}

export function ImportSummary({ plan }: ImportSummaryProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'csvImport.preview' });
  const { rows, newItems, skippedRows, existingCount, ratedProjectCount } = plan;
  const unratedProjectCount =
    newItems.filter((item) => item.kind === 'project').length - ratedProjectCount;
  const dateRange = getSpannedDates(rows);
  const workMs = rows.reduce((sum, row) => (row.isBreak ? sum : sum + row.end - row.start), 0);
  return (
    <>
      {dateRange ? (
        <FigureGrid
          figures={[
            {
              label: t('entries'),
              value: rows.length.toLocaleString('en'),
              note: formatDateRange(dateRange),
            },
            { label: t('hours'), value: formatHoursMinutes(workMs) },
          ]}
        />
      ) : (
        <EmptyPlaceholder icon="documents-outline" title={t('nothingNew')} />
      )}
      {skippedRows.length > 0 && (
        <Notice tone="warning" message={t('skipped', { count: skippedRows.length })} />
      )}
      {existingCount > 0 && <Notice message={t('existing', { count: existingCount })} />}
      {rows.some((row) => !row.hasClockTimes) && <Notice message={t('untimed')} />}
      {newItems.some((item) => item.isArchived) && <Notice message={t('overLimit')} />}
      {ratedProjectCount > 0 && <Notice message={t('rated', { count: ratedProjectCount })} />}
      {unratedProjectCount > 0 && <Notice message={t('unrated', { count: unratedProjectCount })} />}
      {newItems.some((item) => item.kind === 'client') && <Notice message={t('billedDates')} />}
    </>
  );
}
