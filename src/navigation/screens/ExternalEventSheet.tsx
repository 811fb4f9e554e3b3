import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { EventActions } from '../../components/Calendars/EventActions';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function ExternalEventSheet({ route }: RootScreenProps<'ExternalEvent'>) {
  const { t } = useTranslation();
  const event = useAppStore((state) => state.tables.externalEvents.get(route.params.eventId));
  if (!event) return <UnavailableSheet message={t('externalEvent.unavailable')} />;
  return <EventActions event={event} />;
}
