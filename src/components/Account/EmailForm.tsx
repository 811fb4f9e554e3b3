import type { useRequestForm } from '../../hooks/useRequestForm';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

interface EmailFormProps {
  form: ReturnType<typeof useRequestForm<{ email: string }>>;
  submitLabel: string;
}

/** Asks for the address to which a link or a code is sent. */
export function EmailForm({ form, submitLabel }: EmailFormProps) {
  return (
    <>
      <EmailField
        {...form.getInputProps('email')}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton label={submitLabel} form={form} />
    </>
  );
}
