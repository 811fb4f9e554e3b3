import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarProvider } from '../../domain/documents/externalCalendar';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useCalendarConnectors } from './useCalendarConnectors';

/** Syncs every connected provider at the user's request, and explains the first failure. */
export function useCalendarRefresh() {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const store = useAppStoreApi();
  const connectors = useCalendarConnectors();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  /** Resolves to a message for the user, or to null after a success. */
  async function syncProvider(provider: CalendarProvider): Promise<string | null> {
    if (!connectivity.isOnline()) return t('calendars.offline');
    const result = await connectors[provider].syncEvents();
    if (result.status === 'ok') return null;
    return t('calendars.syncFailed', {
      provider: t(`calendarProvider.${provider}`),
      message: t(`calendarFailure.${result.reason}`),
    });
  }

  async function refreshCalendars(): Promise<void> {
    setIsRefreshing(true);
    const connections = store.getState().tables.externalCalendars.list();
    const messages = await Promise.all(connections.map(({ provider }) => syncProvider(provider)));
    const message = messages.find(Boolean);
    if (message) showToast({ message, isWarning: true });
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshCalendars };
}
