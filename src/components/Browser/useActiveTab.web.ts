import { useEffect, useState } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SessionStoreContext } from '../../hooks/useSession';
import { hasUnsavedWork } from '../../hooks/useUnsavedWork';
import {
  subscribeToTakeovers,
  takeOverTabLock,
  tryAcquireTabLock,
} from '../../services/tabLock.web';
import type { SessionStore } from '../../store/createSessionStore';

type TabStatus = 'checking' | 'active' | 'releasing' | 'inactive' | 'requesting';

/** Resolves to whether every edit is in storage, those made during the flush included. */
async function flushEdits(sessionStore: SessionStore): Promise<boolean> {
  const { session } = sessionStore.getState();
  if (session.status !== 'ready') return true;
  const { revision, flushStorage } = session.appStore.getState();
  if (!(await flushStorage())) return false;
  return session.appStore.getState().revision === revision || flushEdits(sessionStore);
}

/** Tracks whether this tab may run the app. The caller mounts the app only while it is `active`. */
export function useActiveTab(): { status: TabStatus; requestActivation: () => Promise<void> } {
  const sessionStore = useRequiredContext(SessionStoreContext, 'SessionStoreContext');
  const [status, setStatus] = useState<TabStatus>('checking');

  useEffect(() => {
    void tryAcquireTabLock().then((isAcquired) => setStatus(isAcquired ? 'active' : 'inactive'));
  }, []);

  useEffect(() => {
    if (status !== 'active') return;
    return subscribeToTakeovers(() => {
      if (!hasUnsavedWork()) setStatus('releasing');
    });
  }, [status]);

  // This runs after the app has unmounted, which stops sync. The reload releases the lock.
  useEffect(() => {
    if (status !== 'releasing') return;
    void flushEdits(sessionStore).then((isSaved) =>
      isSaved ? location.reload() : setStatus('active'),
    );
  }, [status, sessionStore]);

  async function requestActivation() {
    setStatus('requesting');
    await takeOverTabLock();
    setStatus('active');
  }

  return { status, requestActivation };
}
