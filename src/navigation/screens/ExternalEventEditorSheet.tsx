import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { EventForm } from '../../components/Calendars/EventForm';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function ExternalEventEditorSheet({ route }: RootScreenProps<'ExternalEventEditor'>) {
  const { t } = useTranslation();
  const event = useAppStore((state) => state.tables.externalEvents.get(route.params.eventId));
  if (!event) return <UnavailableSheet message={t('externalEvent.unavailable')} />;
  return <EventForm event={event} />;
}
