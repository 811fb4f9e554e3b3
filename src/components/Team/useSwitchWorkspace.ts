import { useTranslation } from 'react-i18next';

import type { LocalMembership } from '../../domain/teams/workspaceDirectory';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { usePrepareToClose } from './usePrepareToClose';

export function useSwitchWorkspace(): (membership: LocalMembership) => Promise<void> {
  const { t } = useTranslation();
  const { switchWorkspace } = useSession();
  const navigation = useRootNavigation();
  const openWorkspaceId = useAppStore((state) => state.workspace.id);
  const prepareToClose = usePrepareToClose();
  const showToast = useToast();

  return async (membership) => {
    if (membership.workspace.id === openWorkspaceId || !(await prepareToClose('switch'))) return;
    // A user who went elsewhere during the upload may be filling in a form by now.
    if (!navigation.isFocused()) return;
    if (!(await switchWorkspace(membership)))
      showToast({ message: t('workspaces.switchFailed'), isWarning: true });
  };
}
