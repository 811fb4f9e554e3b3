import { useTranslation } from 'react-i18next';

import { buildClientUpdate } from '../../domain/clients/clientChanges';
import type { Client } from '../../domain/documents/client';
import { compareByName } from '../../domain/projects/listQuery';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useOptionPicker } from '../../hooks/useChoice';
import { usePrompt } from '../../hooks/usePrompt';

/** No id can contain a slash. */
const NEW_CLIENT_VALUE = '/new';

interface ClientRequest {
  title: string;
  selectedClientId?: string | null;
  /** Left out of the list; null leaves out "No client". */
  excludedClientId?: string | null;
}

/**
 * Returns a function that lets the user pick or create an active client. It resolves to the client,
 * to null for "No client", or to undefined on dismissal.
 */
export function usePickClient(): (request: ClientRequest) => Promise<Client | null | undefined> {
  const { t } = useTranslation();
  const clients = useAppStore((state) => state.tables.clients);
  const applyChanges = useApplyChanges();
  const pickOption = useOptionPicker();
  const openPrompt = usePrompt();

  async function createClient(): Promise<Client | undefined> {
    const reply = await openPrompt('ClientEditor', {});
    if (!reply) return undefined;
    // The editor can answer with an archived client of the same name.
    const isActive = await applyChanges([buildClientUpdate(reply.clientId, { archived: false })]);
    return isActive ? clients.get(reply.clientId) : undefined;
  }

  return async ({ title, selectedClientId, excludedClientId }) => {
    const activeClients = clients.list().filter((client) => !client.archived);
    const options = [
      { value: NEW_CLIENT_VALUE, label: t('client.newOption') },
      { value: null, label: t('common.noClient') },
      ...activeClients.sort(compareByName).map(({ id, name }) => ({ value: id, label: name })),
    ].filter((option) => option.value !== excludedClientId);

    const value = await pickOption({ title, options, selectedValue: selectedClientId });
    if (value === NEW_CLIENT_VALUE) return createClient();
    return typeof value === 'string' ? clients.get(value) : value;
  };
}
