import { useTranslation } from 'react-i18next';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ClientOverview } from '../../components/Client/ClientOverview';
import { useVisibleClient } from '../../components/Client/useVisibleClient';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import type { RootScreenProps } from '../../types/routes';

export function ClientDetailScreen({ route }: RootScreenProps<'ClientDetail'>) {
  const { t } = useTranslation();
  const client = useVisibleClient(route.params.clientId);
  if (!client) return <EmptyPlaceholder icon="briefcase-outline" title={t('client.unavailable')} />;

  return (
    <HistoryGate>
      <ClientOverview client={client} />
    </HistoryGate>
  );
}
