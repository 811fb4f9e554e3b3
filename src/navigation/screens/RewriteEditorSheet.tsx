import { useFormik } from 'formik';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonPanel } from '../../components/Rewrite/ComparisonPanel';
import { MarkedText } from '../../components/Rewrite/MarkedText';
import { MismatchNotice } from '../../components/Rewrite/MismatchNotice';
import { useComparison } from '../../components/Rewrite/useComparison';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { REWRITE_DESCRIPTION } from '../../domain/callables/rewriteDescription';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePromptReply } from '../../hooks/usePrompt';
import { getFieldErrors } from '../../locales/validationMessages';
import type { RootScreenProps } from '../../types/routes';

/** Edits a proposal, and checks its facts against the original as the user types. */
export function RewriteEditorSheet({ route }: RootScreenProps<'RewriteEditor'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const form = useFormik({
    initialValues: { text: route.params.proposal },
    validate: (values) => getFieldErrors(REWRITE_DESCRIPTION.response, values),
    onSubmit: ({ text }) => {
      allowClose();
      sendReply(text.trim());
    },
  });
  const allowClose = useDiscardGuard(form.dirty);
  const { originalSpans, mismatches } = useComparison(
    route.params.original,
    useDeferredValue(form.values.text),
  );

  return (
    <Sheet
      title={t('rewrite.editorTitle')}
      onClose={() => sendReply()}
      footer={<Button label={t('rewrite.accept')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('rewrite.proposal')}
        value={form.values.text}
        error={form.errors.text}
        onChangeText={form.handleChange('text')}
        multiline
        autoFocus
      />
      <MismatchNotice mismatches={mismatches} />
      <ComparisonPanel side="original">
        <MarkedText side="original" spans={originalSpans} />
      </ComparisonPanel>
    </Sheet>
  );
}
