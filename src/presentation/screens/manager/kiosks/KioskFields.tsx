import { useTranslation } from 'react-i18next';
import { DigitCodeField, Field, TextField } from '../../../components';
import { MAX_NAME_LENGTH } from './kioskForms';

/** `field` and `fieldState` are the result of `useController`. */
interface KioskFieldProps {
  field: { value: string; onChange(value: string): void };
  fieldState: { invalid: boolean };
  requestError?: string | null;
  autoFocus?: boolean;
  onSubmit(): void;
}

export function KioskNameField({
  field,
  fieldState,
  requestError,
  autoFocus,
  onSubmit,
}: KioskFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('kioskManager.name.label')}
      value={field.value}
      error={
        fieldState.invalid ? t('kioskManager.name.required') : requestError
      }
      maxLength={MAX_NAME_LENGTH}
      autoFocus={autoFocus}
      enterKeyHint="done"
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

/** The digits stay visible, so that a mistyped PIN is noticed without entering it twice. */
export function KioskPinField({
  field,
  fieldState,
  requestError,
  autoFocus,
  onSubmit,
}: KioskFieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('kiosk.pin.title')}
      error={
        fieldState.invalid ? t('kioskManager.digitsRequired') : requestError
      }
    >
      <DigitCodeField
        label={t('kiosk.pin.title')}
        value={field.value}
        hasError={fieldState.invalid}
        autoComplete="off"
        autoFocus={autoFocus}
        onChangeText={field.onChange}
        onSubmitEditing={() => onSubmit()}
      />
    </Field>
  );
}
