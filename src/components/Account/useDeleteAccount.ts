import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompt } from '../../hooks/usePrompt';
import { useSession } from '../../hooks/useSession';

/** Deletes the account, and asks the user to sign in again when the server requires it. */
export function useDeleteAccount() {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const openPrompt = usePrompt();
  const [isDeleting, setIsDeleting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  /** Resolves to a message for the user, or to null when there is nothing to explain. */
  async function requestDeletion(): Promise<string | null> {
    const result = await deleteAccount();
    if (result.status === 'failed') return t('deleteAccount.failed');
    switch (result.data.status) {
      case 'deleted':
        return null;
      case 'recentSignInRequired':
        return (await openPrompt('Reauthenticate', {})) ? requestDeletion() : null;
      case 'workspaceHasMembers':
        return t('deleteAccount.hasMembers', {
          workspaceNames: result.data.workspaceNames.join(', '),
        });
    }
  }

  async function startDeletion(): Promise<void> {
    setIsDeleting(true);
    setFailureMessage(null);
    setFailureMessage(await requestDeletion());
    setIsDeleting(false);
  }

  return { isDeleting, failureMessage, startDeletion };
}
