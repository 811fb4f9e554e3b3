import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { listSwitcherItems } from '../../domain/teams/workspaceDirectory';
import { useAppStore } from '../../hooks/useAppStore';
import { usePreference } from '../../hooks/usePreference';
import { useSession } from '../../hooks/useSession';
import { DIRECTORY_PREFERENCE } from '../../store/workspaceDirectory';

/** Returns the stored workspaces and invitations, and refreshes them when the screen gains focus. */
export function useDirectory() {
  const { refreshDirectory } = useSession();
  const workspace = useAppStore((state) => state.workspace);
  const member = useAppStore((state) => state.member);
  const [directory] = usePreference(DIRECTORY_PREFERENCE);

  useFocusEffect(useCallback(() => void refreshDirectory(), [refreshDirectory]));

  return {
    switcherItems: listSwitcherItems(directory, { workspace, member }),
    invitations: directory.invitations,
    lastInvitedAt: directory.lastInvitedAt,
  };
}
