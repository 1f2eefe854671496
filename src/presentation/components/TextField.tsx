import { AppText } from './AppText';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'hasError' | 'trailing'> {
  label: string;
  value: string;
  error?: string | null;
  /** Shows `13/40`; needs `maxLength`. */
  hasCounter?: boolean;
}

export function TextField({
  label,
  error,
  hasCounter = false,
  ...inputProps
}: TextFieldProps) {
  const counter = hasCounter && (
    <AppText
      variant="caption"
      color="textSecondary"
    >{`${inputProps.value.length}/${inputProps.maxLength}`}</AppText>
  );
  return (
    <Field label={label} error={error}>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        trailing={counter}
        {...inputProps}
      />
    </Field>
  );
}
