import { useTranslation } from 'react-i18next';
import { Button, FieldError } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';

interface CodeFormFooterProps {
  isSubmitting: boolean;
  submitError: Error | null;
  onSubmit(): void;
}

export function CodeFormFooter({
  isSubmitting,
  submitError,
  onSubmit,
}: CodeFormFooterProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  return (
    <>
      <FieldError
        message={
          isOffline
            ? t('codes.form.offline')
            : submitError && getErrorMessage(submitError)
        }
      />
      <Button
        label={t('codes.createCode')}
        isDisabled={isOffline}
        isLoading={isSubmitting}
        onPress={() => onSubmit()}
      />
    </>
  );
}
