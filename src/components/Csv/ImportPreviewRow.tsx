import { useTranslation } from 'react-i18next';

import type { EntryCsvRow, SkippedRow } from '../../domain/csv/csvRows';
import type { NewCatalogItem } from '../../domain/csv/ImportCatalog';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import { ListRow } from '../UI/ListRow';
import { StatusTag } from '../UI/StatusTag';

const MAX_EXCERPT_LENGTH = 120;

export type PreviewItem = EntryCsvRow | NewCatalogItem | SkippedRow;

interface ImportPreviewRowProps {
  item: PreviewItem;
}

function truncateText(text = ''): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function ImportPreviewRow({ item }: ImportPreviewRowProps) {
  const { t } = useTranslation();

  if ('reason' in item) {
    return (
      <ListRow
        title={t('csvImport.preview.row', { rowNumber: item.rowNumber })}
        subtitle={t(`csvImport.skipReason.${item.reason}`, { value: truncateText(item.value) })}
      />
    );
  }

  if ('kind' in item) {
    return (
      <ListRow
        icon={item.kind === 'client' ? 'business-outline' : 'folder-outline'}
        title={item.name}
        subtitle={t(`csvImport.preview.kind.${item.kind}`)}
        trailing={item.isArchived && <StatusTag label={t('csvImport.preview.archived')} />}
      />
    );
  }

  const projectText = joinDetails([item.projectName || t('common.noProject'), item.clientName]);
  const timeText = `${formatDate(item.start, 'weekdayDayMonthYear')}, ${formatClockTime(item.start)} – ${formatClockTime(item.end)}`;
  return (
    <ListRow
      title={truncateText(item.description.trim()) || t('csvImport.preview.noDescription')}
      subtitle={`${item.isBreak ? t('common.break') : projectText}\n${timeText}`}
      value={formatHoursMinutes(item.end - item.start)}
    />
  );
}
