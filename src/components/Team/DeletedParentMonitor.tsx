import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { isAdminRole } from '../../domain/documents/member';
import { buildParentRestoration } from '../../domain/projects/buildParentRestoration';
import { findUploadRestriction } from '../../domain/sync/refusals';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useSyncState } from '../../hooks/useSyncEngine';
import { useToast } from '../../hooks/useToast';

/** After "move entries, then delete", the tombstone arrives before the moved entries. */
const DEBOUNCE_MS = 10_000;

/** On an admin's device, restores a deleted project or client that sync shows to be in use. */
export function DeletedParentMonitor() {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const showToast = useToast();
  const revision = useAppStore((state) => state.revision);
  const canRestore = useAppStore(
    (state) =>
      state.isHistoryLoaded &&
      isAdminRole(state.member.role) &&
      findUploadRestriction(state) === null,
  );
  const isConnected = useSyncState((state) => !state.isOffline && !state.isConnecting);

  const restoreParents = useEffectEvent(() => {
    const { tables, applyChanges } = store.getState();
    const changes = buildParentRestoration(tables);
    if (changes.length > 0 && applyChanges(changes).status === 'applied')
      showToast({ message: t('team.parentRestored') });
  });

  useEffect(() => {
    if (!canRestore || !isConnected) return;
    const timer = setTimeout(() => restoreParents(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [canRestore, isConnected, revision]);

  return null;
}
