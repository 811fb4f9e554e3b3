import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncEngine, useSyncState } from '../../hooks/useSyncEngine';
import { useToast } from '../../hooks/useToast';
import { Notice } from '../UI/Notice';
import { NoticeArea } from '../UI/NoticeArea';
import { ProgressIndicator } from '../UI/ProgressIndicator';

interface SyncNoticesProps {
  onOpenEntry: (entryId: string) => void;
  onOpenSettings: () => void;
  children: ReactNode;
}

/** Tells the user, on any screen, about an incomplete history, a capped timer or a refused write. */
export function SyncNotices({ onOpenEntry, onOpenSettings, children }: SyncNoticesProps) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const showToast = useToast();
  const isDownloadPaused = useSyncState((state) => state.isOffline && !state.isDownloadComplete);
  const download = useSyncState((state) => (state.isOffline ? null : state.download));
  const cappedEntryId = useSyncState((state) => state.cappedEntryIds[0]);
  const lastRefusedRecord = useSyncState((state) => state.lastRefusedRecord);

  useEffect(() => {
    if (!lastRefusedRecord) return;
    showToast({
      message: t('syncRefusal.toast'),
      action: { label: t('syncRefusal.details'), onPress: onOpenSettings },
      isWarning: true,
    });
  }, [lastRefusedRecord, onOpenSettings, showToast, t]);

  function handleCheck(entryId: string) {
    engine.dismissCappedEntry(entryId);
    onOpenEntry(entryId);
  }

  const notices = (
    <>
      {isDownloadPaused && <Notice tone="warning" message={t('sync.downloadPaused')} />}
      {download && (
        <>
          <Notice tone="info" icon="cloud-download-outline" message={t('sync.downloadNotice')} />
          <ProgressIndicator
            tone="info"
            label={t('sync.downloadProgress')}
            fraction={download.doneCount / download.totalCount}
          />
        </>
      )}
      {cappedEntryId && (
        <Notice
          tone="warning"
          message={t('sync.timerCapped')}
          action={{ label: t('sync.checkEntry'), onPress: () => handleCheck(cappedEntryId) }}
        />
      )}
    </>
  );
  return (
    <NoticeArea
      isVisible={Boolean(isDownloadPaused || download || cappedEntryId)}
      notices={notices}
    >
      {children}
    </NoticeArea>
  );
}
