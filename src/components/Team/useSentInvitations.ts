import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { LIST_INVITATIONS } from '../../domain/callables/teams';
import type { SentInvitation } from '../../domain/teams/invitations';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { createSerialQueue } from '../../services/serialQueue';

/** Loads the workspace's invitations on focus and on reconnect. They are null until the first reply. */
export function useSentInvitations() {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const workspaceId = useAppStore((state) => state.workspace.id);
  const members = useAppStore((state) => state.tables.members.list());
  // Requests run in order, so that an earlier reply never replaces a later one.
  const [enqueue] = useState(createSerialQueue);
  const [invitations, setInvitations] = useState<SentInvitation[] | null>(null);
  const [hasFailure, setHasFailure] = useState(false);

  const reloadInvitations = useCallback(async () => {
    const result = await enqueue(() => callFunction(LIST_INVITATIONS, { workspaceId }));
    setHasFailure(result.status === 'failed');
    if (result.status === 'ok') setInvitations(result.data.invitations);
  }, [enqueue, callFunction, workspaceId]);

  useFocusEffect(
    useCallback(() => {
      if (isOnline) void reloadInvitations();
    }, [isOnline, reloadInvitations]),
  );

  // Members arrive by listener, so an invitation can be accepted between two loads.
  const isUnanswered = ({ email }: SentInvitation) =>
    !members.some((member) => member.status === 'active' && member.invite_email === email);

  return {
    invitations: invitations && invitations.filter(isUnanswered),
    hasFailure,
    reloadInvitations,
  };
}
