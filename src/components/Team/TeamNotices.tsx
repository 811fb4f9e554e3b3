import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeDirectoryItem } from '../../domain/teams/workspaceDirectory';
import { useAppStore } from '../../hooks/useAppStore';
import { usePreference } from '../../hooks/usePreference';
import { DIRECTORY_PREFERENCE, SEEN_INVITATION_PREFERENCE } from '../../store/workspaceDirectory';
import { Notice } from '../UI/Notice';
import { NoticeArea } from '../UI/NoticeArea';
import { appendPendingNote } from './teamText';

interface TeamNoticesProps {
  onOpenInvitations: () => void;
  children: ReactNode;
}

/** Tells the user, on any screen, about a new invitation or a removal from a closed workspace. */
export function TeamNotices({ onOpenInvitations, children }: TeamNoticesProps) {
  const { t } = useTranslation();
  const openWorkspaceId = useAppStore((state) => state.workspace.id);
  const [directory, setDirectory] = usePreference(DIRECTORY_PREFERENCE);
  const [seenInvitedAt] = usePreference(SEEN_INVITATION_PREFERENCE);
  const hasNewInvitation = (directory.lastInvitedAt ?? 0) > seenInvitedAt;
  const endedItem = directory.items.find(
    ({ workspace, member }) => member.status === 'removed' && workspace.id !== openWorkspaceId,
  );

  const notices = (
    <>
      {hasNewInvitation && (
        <Notice
          tone="info"
          icon="mail-unread-outline"
          message={t('receivedInvitations.notice')}
          action={{ label: t('receivedInvitations.view'), onPress: onOpenInvitations }}
        />
      )}
      {endedItem && (
        <Notice
          tone="warning"
          message={appendPendingNote(
            t('endedMembership.notice', { name: endedItem.workspace.name }),
            endedItem.pendingCount,
          )}
          action={{
            label: t('endedMembership.dismiss'),
            onPress: () => setDirectory(removeDirectoryItem(directory, endedItem.workspace.id)),
          }}
        />
      )}
    </>
  );
  return (
    <NoticeArea isVisible={hasNewInvitation || endedItem !== undefined} notices={notices}>
      {children}
    </NoticeArea>
  );
}
