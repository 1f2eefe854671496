import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';
import { TextField } from '../../components';
import { SERVER_ERROR_TYPE } from './FormSheet';

interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<ComponentProps<typeof TextField>, 'value' | 'maxLength'> {
  control: Control<Values>;
  name: Path<Values>;
  /** Shown when the value fails the form's schema. */
  invalidMessage?: string;
  /** The `maxLength` of the field's schema. */
  maxLength?: number | null;
  /** Makes the return key read Next, and keeps the keyboard open when it is pressed. */
  onNext?(): void;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  maxLength,
  onNext,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={
        error &&
        (error.type === SERVER_ERROR_TYPE ? error.message : invalidMessage)
      }
      maxLength={maxLength ?? undefined}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onChangeText={field.onChange}
      onSubmitEditing={onNext}
      {...fieldProps}
    />
  );
}
