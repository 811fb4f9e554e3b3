import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { ActionFields } from '../../components/Voice/ActionFields';
import { actionFormSchema } from '../../domain/voice/actionForm';
import { usePromptReply } from '../../hooks/usePrompt';
import { useSheetForm } from '../../hooks/useSheetForm';
import type { RootScreenProps } from '../../types/routes';

export function ProposalEditorSheet({ route }: RootScreenProps<'ProposalEditor'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const form = useSheetForm({
    schema: actionFormSchema,
    getInitialValues: () => route.params.values,
    // Nothing is saved until the whole command is confirmed.
    onSave: async () => true,
    onSaved: (): void => sendReply(form.parsed?.fields),
  });
  return (
    <Sheet
      title={t(`voice.actions.${form.values.type}`)}
      onClose={() => sendReply()}
      footer={<Button label={t('common.done')} onPress={form.submitForm} />}
    >
      <ActionFields form={form} />
    </Sheet>
  );
}
