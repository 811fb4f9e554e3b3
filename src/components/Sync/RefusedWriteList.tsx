import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WritableRecord } from '../../domain/sync/pendingRecords';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';
import { getRefusalMessage } from './getRefusalMessage';

/** A refused import can have thousands of entries. */
const PAGE_SIZE = 10;

interface RefusedWriteListProps {
  records: readonly WritableRecord[];
  outcome: 'kept' | 'reverted';
}

export function RefusedWriteList({ records, outcome }: RefusedWriteListProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {records.slice(0, visibleCount).map(({ collection, document }) => (
        <ListRow
          key={`${collection}/${document.id}/${document.updated_at}`}
          leading={<Icon name="alert-circle-outline" color="dangerText" />}
          title={t(`syncRefusal.documents.${collection}`, { name: getDocumentName(document) })}
          subtitle={t(`syncRefusal.${outcome}`, { reason: getRefusalMessage(document.sync_error) })}
          onPress={
            collection === 'timeEntries' && document.deleted_at === null
              ? () => navigation.navigate('EntryEditor', { entryId: document.id })
              : undefined
          }
        />
      ))}
      {records.length > visibleCount && (
        <ListRow
          icon="chevron-down"
          title={t('syncRefusal.showMore')}
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function getDocumentName(document: WritableRecord['document']): string {
  if ('name' in document) return document.name;
  if ('title' in document) return document.title;
  if (!('start' in document)) return '';
  return `${formatDate(document.start, 'weekdayDayMonth')}, ${formatClockTime(document.start)}`;
}
