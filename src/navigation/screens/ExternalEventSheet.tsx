import { useTranslation } from 'react-i18next';

import { EventActions } from '../../components/Calendars/EventActions';
import { UnavailableSheet } from '../../components/Project/UnavailableSheet';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function ExternalEventSheet({ route }: RootScreenProps<'ExternalEvent'>) {
  const { t } = useTranslation();
  const event = useAppStore((state) => state.tables.externalEvents.get(route.params.eventId));
  if (!event) return <UnavailableSheet message={t('externalEvent.unavailable')} />;
  return <EventActions event={event} />;
}
