import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { CalendarSelectionForm } from '../../components/Calendars/CalendarSelectionForm';
import { FailureNotice } from '../../components/Calendars/FailureNotice';
import { useCalendarConnectors } from '../../components/Calendars/useCalendarConnectors';
import { LoadingPlaceholder } from '../../components/UI/LoadingPlaceholder';
import { Sheet } from '../../components/UI/Sheet';
import type { CalendarResult } from '../../domain/calendars/calendarResult';
import { findConnection } from '../../domain/calendars/connections';
import type { ProviderCalendar } from '../../domain/callables/calendars';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { RootScreenProps } from '../../types/routes';

export function CalendarSelectionSheet({ route }: RootScreenProps<'CalendarSelection'>) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const connector = useCalendarConnectors()[route.params.provider];
  const connection = useAppStore((state) => findConnection(state, connector.provider));
  const [result, setResult] = useState<CalendarResult<ProviderCalendar[]> | null>(null);

  useEffect(() => {
    if (result === null) void connector.listCalendars().then(setResult);
  }, [connector, result]);

  if (!connection) return <UnavailableSheet message={t('calendars.notConnected')} />;
  if (result?.status === 'ok') {
    return (
      <CalendarSelectionForm
        connector={connector}
        calendars={result.data}
        savedIds={connection.calendar_ids}
      />
    );
  }
  return (
    <Sheet title={t('calendars.choose')} onClose={closeRoute}>
      {result ? (
        <FailureNotice failure={result.reason} onRetry={() => setResult(null)} />
      ) : (
        <LoadingPlaceholder message={t('calendarSelection.loading')} />
      )}
    </Sheet>
  );
}
