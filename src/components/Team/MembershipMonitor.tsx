import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { countAwaitedUploads } from '../../domain/teams/workspaceDirectory';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useChoice } from '../../hooks/useChoice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { appendPendingNote } from './teamText';

/** Keeps the workspace directory current, and tells the user when their membership changes. */
export function MembershipMonitor() {
  useDirectoryRefresh();
  useMembershipToasts();
  useRemovalPrompt();
  return null;
}

function useDirectoryRefresh(): void {
  const { refreshDirectory } = useSession();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void refreshDirectory();
  }, [isOnline, refreshDirectory]);
  useOnForeground(refreshDirectory);
}

function useMembershipToasts(): void {
  const { t } = useTranslation();
  const { session } = useSession();
  const store = useAppStoreApi();
  const showToast = useToast();
  const isAfterSwitch = session.status === 'ready' && session.isAfterSwitch;

  useEffect(() => {
    const { name } = store.getState().workspace;
    if (isAfterSwitch) showToast({ message: t('workspaces.opened', { name }) });
  }, [isAfterSwitch, store, showToast, t]);

  useEffect(
    () =>
      store.subscribe(({ member }, previousState) => {
        if (member.role !== previousState.member.role)
          showToast({ message: t(`roles.changed.${member.role}`) });
      }),
    [store, showToast, t],
  );
}

function useRemovalPrompt(): void {
  const { t } = useTranslation();
  const { switchToPersonalWorkspace } = useSession();
  const store = useAppStoreApi();
  const askChoice = useChoice();
  const showToast = useToast();
  // Sync erases an admin's documents once history is loaded, which must precede the switch.
  const isRemoved = useAppStore(
    (state) => state.member.status === 'removed' && state.isHistoryLoaded,
  );

  const handleRemoval = useEffectEvent(async () => {
    const state = store.getState();
    const cause = state.member.removed_by === state.user.id ? 'left' : 'removed';
    await askChoice({
      title: t(`endedMembership.${cause}Title`),
      message: appendPendingNote(
        t(`endedMembership.${cause}Message`, { name: state.workspace.name }),
        countAwaitedUploads(state),
      ),
      choices: [{ value: true, label: t('endedMembership.openOwn'), variant: 'primary' }],
    });
    if (!(await switchToPersonalWorkspace()))
      showToast({ message: t('workspaces.switchFailed'), isWarning: true });
  });

  useEffect(() => {
    if (isRemoved) void handleRemoval();
  }, [isRemoved]);
}
