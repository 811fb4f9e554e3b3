import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '../../components/Account/SubmitButton';
import { useServerRequest } from '../../components/Team/useServerRequest';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { CREATE_WORKSPACE, MAX_OWNED_WORKSPACE_COUNT } from '../../domain/callables/workspaces';
import { workspaceNameFormSchema } from '../../domain/teams/workspaceName';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePromptReply } from '../../hooks/usePrompt';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useServices } from '../../hooks/useServices';
import { getRegionalDefaults } from '../../services/deviceLocale';
import type { RootScreenProps } from '../../types/routes';

export function NewWorkspaceSheet({ route }: RootScreenProps<'NewWorkspace'>) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { currency, week_start } = useAppStore((state) => state.workspace);
  const sendRequest = useServerRequest();
  const sendReply = usePromptReply(route);
  // One id for every attempt, so that a retry after a lost reply creates no second workspace.
  const [requestId] = useState(createId);
  const form = useRequestForm({
    schema: workspaceNameFormSchema,
    initialValues: { name: '' },
    sendRequest: createWorkspace,
  });
  const allowClose = useDiscardGuard(form.values.name !== '');

  async function createWorkspace({ name }: { name: string }): Promise<string | null> {
    const { time_zone } = getRegionalDefaults();
    const result = await sendRequest(
      CREATE_WORKSPACE,
      { requestId, name, currency, week_start, time_zone },
      { planRequired: t('workspaces.ownPlanRequired') },
    );
    if (result.status === 'failed') return result.message;
    if (result.data.status === 'workspaceLimit')
      return t('workspaces.limit', { limit: MAX_OWNED_WORKSPACE_COUNT });
    allowClose();
    sendReply(result.data.membership);
    return null;
  }

  return (
    <Sheet
      title={t('workspaces.new')}
      onClose={() => sendReply()}
      footer={<SubmitButton label={t('workspaces.create')} form={form} />}
    >
      <TextField
        label={t('workspaces.name')}
        hint={t('workspaces.newHint')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('name')}
      />
    </Sheet>
  );
}
