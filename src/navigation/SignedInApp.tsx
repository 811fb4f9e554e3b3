import { useEffect, useState } from 'react';

import { StorageNotices } from '../components/App/StorageNotices';
import { ThemeScope } from '../components/App/ThemeScope';
import { CalendarScope } from '../components/Calendars/CalendarScope';
import { SyncNotices } from '../components/Sync/SyncNotices';
import { SyncScope } from '../components/Sync/SyncScope';
import { TeamNotices } from '../components/Team/TeamNotices';
import { InteractionTracker } from '../components/Timer/InteractionTracker';
import { useAppStore } from '../hooks/useAppStore';
import { usePreference } from '../hooks/usePreference';
import { ToastStoreContext } from '../hooks/useToast';
import { createToastStore } from '../store/createToastStore';
import { THEME_PREFERENCE } from '../store/themePreference';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

export function SignedInApp() {
  const [themeSetting] = usePreference(THEME_PREFERENCE);
  const [toastStore] = useState(createToastStore);
  const loadHistory = useAppStore((state) => state.loadHistory);

  useEffect(() => {
    // The first frame goes to the timeline.
    const timer = setTimeout(loadHistory);
    return () => clearTimeout(timer);
  }, [loadHistory]);

  return (
    <ThemeScope setting={themeSetting}>
      <ToastStoreContext value={toastStore}>
        <SyncScope>
          <InteractionTracker>
            <StorageNotices>
              <SyncNotices onOpenEntry={openEntry} onOpenSettings={openSettings}>
                <TeamNotices onOpenInvitations={openInvitations}>
                  <CalendarScope>
                    <RootNavigator />
                  </CalendarScope>
                </TeamNotices>
              </SyncNotices>
            </StorageNotices>
          </InteractionTracker>
        </SyncScope>
      </ToastStoreContext>
    </ThemeScope>
  );
}

function openEntry(entryId: string): void {
  navigationRef.navigate('EntryEditor', { entryId });
}

function openSettings(): void {
  navigationRef.navigate('Main', { screen: 'Settings' }, { pop: true });
}

function openInvitations(): void {
  navigationRef.navigate('Workspaces');
}
