import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { DigitCodeField, Field } from '../../../components';

interface DigitsFieldProps extends ComponentProps<typeof DigitCodeField> {
  isIncomplete: boolean;
  requestError?: string | null;
}

/** A pairing code or a new PIN. The digits stay visible, so a PIN need not be entered twice. */
export function DigitsField({
  isIncomplete,
  requestError,
  ...fieldProps
}: DigitsFieldProps) {
  const { t } = useTranslation();
  const error = isIncomplete ? t('kioskManager.digitsRequired') : requestError;
  return (
    <Field label={fieldProps.label} error={error}>
      <DigitCodeField
        hasError={Boolean(error)}
        autoComplete="off"
        {...fieldProps}
      />
    </Field>
  );
}
