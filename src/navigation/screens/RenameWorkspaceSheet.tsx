import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { buildWorkspaceRename, workspaceNameFormSchema } from '../../domain/teams/workspaceName';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';

export function RenameWorkspaceSheet() {
  const { t } = useTranslation();
  const workspace = useAppStore((state) => state.workspace);
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const form = useSheetForm({
    schema: workspaceNameFormSchema,
    getInitialValues: () => ({ name: workspace.name }),
    onSave: ({ editedFields }) =>
      applyChanges([buildWorkspaceRename(workspace.id, editedFields)], {
        undoMessage: t('workspaces.renamed'),
      }),
    onSaved: closeRoute,
  });

  return (
    <Sheet
      title={t('workspaces.rename')}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('workspaces.name')}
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
