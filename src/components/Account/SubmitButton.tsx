import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';

interface SubmitButtonProps {
  label: string;
  form: { failureMessage: string | null; isSubmitting: boolean; submitForm(): void };
}

/** The main action of an account form, below the reason why its last request failed. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      {form.failureMessage ? <Notice tone="danger" message={form.failureMessage} /> : null}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
