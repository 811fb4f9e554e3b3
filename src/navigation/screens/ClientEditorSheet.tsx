import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { ClientForm } from '../../components/Client/ClientForm';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { selectIsAdmin } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

export function ClientEditorSheet({ route }: RootScreenProps<'ClientEditor'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const sendReply = usePromptReply(route);
  const isAdmin = useAppStore(selectIsAdmin);
  const isDeleted = useAppStore(
    (state) => clientId !== undefined && !state.tables.clients.get(clientId),
  );
  if (!isAdmin || isDeleted) return <UnavailableSheet message={t('client.unavailable')} />;

  return (
    <ClientForm
      clientId={clientId}
      onDone={(id) => sendReply({ clientId: id })}
      onCancel={() => sendReply()}
    />
  );
}
