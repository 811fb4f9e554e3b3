import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { PickerField } from '../UI/PickerField';
import { usePickClient } from './usePickClient';

interface ClientFieldProps {
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

export function ClientField({ clientId, onChange }: ClientFieldProps) {
  const { t } = useTranslation();
  const client = useAppStore((state) => state.tables.clients.get(clientId));
  const pickClient = usePickClient();

  async function handlePress() {
    const pickedClient = await pickClient({ title: t('client.title'), selectedClientId: clientId });
    if (pickedClient !== undefined) onChange(pickedClient?.id ?? null);
  }

  return (
    <PickerField
      label={t('client.title')}
      valueText={client?.name ?? t('common.noClient')}
      isPlaceholder={!client}
      onPress={handlePress}
    />
  );
}
