import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/useSyncEngine';
import { StatusTag } from '../UI/StatusTag';
import { getProgressPercent } from './getProgressPercent';

/** A smaller upload ends so soon that its tag would only flicker. */
const MIN_VISIBLE_UPLOAD_COUNT = 20;

/** Shows that the device is offline, or the progress of a long transfer; otherwise nothing. */
export function ConnectionTag() {
  const { t } = useTranslation();
  const isOffline = useSyncState((state) => state.isOffline);
  const download = useSyncState((state) => state.download);
  const upload = useSyncState((state) =>
    (state.upload?.totalCount ?? 0) >= MIN_VISIBLE_UPLOAD_COUNT ? state.upload : null,
  );

  if (isOffline)
    return <StatusTag tone="warning" icon="cloud-offline-outline" label={t('sync.offline')} />;
  if (download) {
    const label = t('sync.downloading', { percent: getProgressPercent(download) });
    return <StatusTag tone="info" icon="cloud-download-outline" label={label} />;
  }
  if (upload) {
    const label = t('sync.uploading', { percent: getProgressPercent(upload) });
    return <StatusTag tone="info" icon="cloud-upload-outline" label={label} />;
  }
  return null;
}
