import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countPendingDocuments, listRefusedRecords } from '../../domain/sync/pendingRecords';
import { findUploadRestriction } from '../../domain/sync/refusals';
import { formatIsoDate } from '../../domain/time/days';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useDerivedState, type DocumentState } from '../../hooks/useDerivedState';
import { useRequireFeature } from '../../hooks/useFeature';
import { useSyncEngine, useSyncState } from '../../hooks/useSyncEngine';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import type { SyncState } from '../../services/sync/syncState';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { ConnectionTag } from './ConnectionTag';
import { RefusedWriteList } from './RefusedWriteList';

const SUMMARY_ICONS = {
  syncPlan: 'phone-portrait-outline',
  teamPlan: 'pause-circle-outline',
  removed: 'stop-circle-outline',
  offline: 'cloud-offline-outline',
  failed: 'warning-outline',
  syncing: 'cloud-upload-outline',
  refused: 'warning-outline',
  upToDate: 'cloud-done-outline',
} as const;

export function SyncSection() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const requireFeature = useRequireFeature();
  const restriction = useAppStore(findUploadRestriction);
  const pendingCount = useAppStore((state) => countPendingDocuments(state.tables));
  const refusedRecords = useDerivedState(selectRefusedRecords);
  const revertedRecords = useSyncState((state) => state.revertedRecords);
  const summary = useSyncState(
    (state) => restriction ?? getSummary(state, pendingCount, refusedRecords.length),
  );

  return (
    <View>
      <SectionHeading
        title={t('sync.title')}
        trailing={summary === 'syncing' && <ConnectionTag />}
      />
      <ListRow
        icon={SUMMARY_ICONS[summary]}
        title={t(`syncSummary.${summary}.title`)}
        subtitle={t(`syncSummary.${summary}.message`)}
        onPress={summary === 'syncPlan' ? () => requireFeature('sync') : undefined}
      />
      {summary !== 'syncPlan' && (
        <>
          <LastSyncRow />
          <ListRow
            icon="hourglass-outline"
            title={t('sync.pending')}
            value={t('sync.pendingCount', { count: pendingCount })}
          />
        </>
      )}
      {(summary === 'offline' || summary === 'failed') && (
        <ListRow
          icon="sync-outline"
          title={t('sync.syncNow')}
          trailing={null}
          onPress={() => engine.retryNow()}
        />
      )}
      <RefusedWriteList records={refusedRecords} outcome="kept" />
      {refusedRecords.length > 0 && (
        <ListRow
          icon="refresh-outline"
          title={t('syncRefusal.retry')}
          trailing={null}
          onPress={() => engine.retryRefusedWrites()}
        />
      )}
      <RefusedWriteList records={revertedRecords} outcome="reverted" />
      {revertedRecords.length > 0 && (
        <ListRow
          icon="close-outline"
          title={t('syncRefusal.dismiss')}
          trailing={null}
          onPress={() => engine.dismissRevertedWrites()}
        />
      )}
    </View>
  );
}

function LastSyncRow() {
  const { t } = useTranslation();
  const today = useToday();
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);

  function formatLastSync(timestamp: number) {
    const time = formatClockTime(timestamp);
    return formatIsoDate(timestamp) === today
      ? t('sync.lastSyncToday', { time })
      : t('sync.lastSyncDate', { date: formatDate(timestamp, 'dayMonth'), time });
  }

  const value = lastSyncAt === null ? t('sync.never') : formatLastSync(lastSyncAt);
  return <ListRow icon="time-outline" title={t('sync.lastSync')} value={value} />;
}

function selectRefusedRecords(state: DocumentState) {
  return listRefusedRecords(state.tables);
}

function getSummary(state: SyncState, pendingCount: number, refusedCount: number) {
  if (state.isOffline) return 'offline';
  if (pendingCount > 0 && state.hasUploadFailure) return 'failed';
  if (pendingCount > 0 || !state.isDownloadComplete) return 'syncing';
  return refusedCount > 0 ? 'refused' : 'upToDate';
}
