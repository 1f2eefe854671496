import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zProfileUpdate } from '../../../domain/api';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';

const nameSchema = zProfileUpdate.shape.displayName.unwrap().unwrap();
const formSchema = z.object({
  displayName: z.string().trim().pipe(nameSchema),
});

/** Returns the props of the form's TextField and submit Button. */
export function useDisplayNameForm(savedName: string, onSaved?: () => void) {
  const { t } = useTranslation();
  const { account } = useContainer();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName: savedName },
  });
  const { field, fieldState } = useController({ control, name: 'displayName' });
  const update = useMutation({
    mutationFn: account.updateProfile,
    onSuccess: onSaved,
  });
  const submitName = () => handleSubmit(changes => update.mutate(changes))();
  const saveError = update.error && getErrorMessage(update.error);

  return {
    isDirty: fieldState.isDirty,
    resetForm() {
      reset();
      update.reset();
    },
    fieldProps: {
      label: t('auth.name.label'),
      value: field.value,
      error: fieldState.invalid ? t('auth.name.required') : saveError,
      maxLength: nameSchema.maxLength ?? undefined,
      autoCapitalize: 'words',
      autoComplete: 'name',
      enterKeyHint: 'done',
      onChangeText: field.onChange,
      onSubmitEditing: submitName,
    } as const,
    buttonProps: { isLoading: update.isPending, onPress: submitName },
  };
}
