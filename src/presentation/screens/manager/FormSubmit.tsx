import { FieldError } from '../../components';
import { ServerButton } from './ServerButton';

interface FormSubmitProps {
  label: string;
  /** The result of `useSheetForm`. */
  form: { isSubmitting: boolean; saveError?: string; submitForm(): void };
}

export function FormSubmit({ label, form }: FormSubmitProps) {
  return (
    <>
      <FieldError message={form.saveError} />
      <ServerButton
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
