import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { buildWorkspaceRename, workspaceNameFormSchema } from '../../domain/teams/workspaceName';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { useSheetForm } from '../../hooks/useSheetForm';
import type { RootScreenProps } from '../../types/routes';

export function RenameWorkspaceSheet({ route }: RootScreenProps<'RenameWorkspace'>) {
  const { t } = useTranslation();
  const { isForInvitation } = route.params;
  const workspace = useAppStore((state) => state.workspace);
  const applyChanges = useApplyChanges();
  const sendReply = usePromptReply(route);
  const form = useSheetForm({
    schema: workspaceNameFormSchema,
    getInitialValues: () => ({ name: workspace.name }),
    onSave: ({ editedFields }) =>
      applyChanges([buildWorkspaceRename(workspace.id, editedFields)], {
        undoMessage: t('workspaces.renamed'),
      }),
    onSaved: () => sendReply(true),
  });

  return (
    <Sheet
      title={t(isForInvitation ? 'workspaces.nameTeam' : 'workspaces.rename')}
      onClose={() => sendReply()}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('workspaces.name')}
        hint={isForInvitation ? t('workspaces.nameTeamHint') : undefined}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.changeValues({ name })}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
