import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { BilledThroughForm } from '../../components/Client/BilledThroughForm';
import { useVisibleClient } from '../../components/Client/useVisibleClient';
import type { RootScreenProps } from '../../types/routes';

export function BilledThroughSheet({ route }: RootScreenProps<'BilledThrough'>) {
  const { t } = useTranslation();
  const client = useVisibleClient(route.params.clientId);
  if (!client) return <UnavailableSheet message={t('client.unavailable')} />;
  return <BilledThroughForm client={client} />;
}
