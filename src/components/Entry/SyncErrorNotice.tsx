import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '../Sync/getRefusalMessage';
import { Notice } from '../UI/Notice';

interface SyncErrorNoticeProps {
  syncError: string | null | undefined;
}

export function SyncErrorNotice({ syncError }: SyncErrorNoticeProps) {
  const { t } = useTranslation();
  if (!syncError) return null;
  return (
    <Notice
      tone="danger"
      icon="cloud-offline-outline"
      message={t('syncRefusal.kept', { reason: getRefusalMessage(syncError) })}
    />
  );
}
