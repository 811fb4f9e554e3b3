import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { Notice } from '../UI/Notice';
import { formatEntryTimes } from './entryText';
import { useOverlappingEntry } from './useOverlappingEntry';

interface OverlapNoticeProps {
  entry: Pick<TimeEntry, 'id' | 'user_id' | 'start' | 'end'>;
}

export function OverlapNotice({ entry }: OverlapNoticeProps) {
  const { t } = useTranslation();
  const other = useOverlappingEntry(entry);
  if (!other) return null;
  return (
    <Notice tone="warning" message={t('entry.overlapNotice', { times: formatEntryTimes(other) })} />
  );
}
