import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

interface SubmitButtonProps {
  label: string;
  /** `text` marks an alternative to the main action. */
  variant?: 'primary' | 'text';
  form: { failureMessage: string | null; isSubmitting: boolean; submitForm(): void };
}

/** The action of an account form, below the reason why its last request failed. */
export function SubmitButton({ label, variant, form }: SubmitButtonProps) {
  return (
    <>
      {form.failureMessage ? <Notice tone="danger" message={form.failureMessage} /> : null}
      <Button
        label={label}
        variant={variant}
        isCompact={variant === 'text'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
