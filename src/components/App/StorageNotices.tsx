import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { Notice } from '../UI/Notice';
import { NoticeArea } from '../UI/NoticeArea';

const SAVE_RETRY_INTERVAL_MS = 5000;

interface StorageNoticesProps {
  children: ReactNode;
}

/** Shows storage failures above `children`, and retries a failed write. */
export function StorageNotices({ children }: StorageNoticesProps) {
  const { t } = useTranslation();
  const hasSaveFailure = useAppStore((state) => state.hasSaveFailure);
  const unreadableCount = useAppStore((state) => state.unreadablePartitionCount);
  const flushStorage = useAppStore((state) => state.flushStorage);
  const [dismissedCount, setDismissedCount] = useState(0);
  useUnloadWarning(hasSaveFailure);

  useEffect(() => {
    if (!hasSaveFailure) return undefined;
    const timer = setInterval(flushStorage, SAVE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasSaveFailure, flushStorage]);

  const hasUnreadableData = unreadableCount > dismissedCount;
  const notices = (
    <>
      {hasSaveFailure && (
        <Notice
          tone="danger"
          message={t('storage.saveFailed')}
          action={{ label: t('common.tryAgain'), onPress: flushStorage }}
        />
      )}
      {hasUnreadableData && (
        <Notice
          tone="warning"
          message={t('storage.unreadable')}
          action={{
            label: t('storage.dismiss'),
            onPress: () => setDismissedCount(unreadableCount),
          }}
        />
      )}
    </>
  );
  return (
    <NoticeArea isVisible={hasSaveFailure || hasUnreadableData} notices={notices}>
      {children}
    </NoticeArea>
  );
}
