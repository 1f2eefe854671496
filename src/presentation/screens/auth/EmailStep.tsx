import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { zSignInCodeRequest } from '../../../domain/api';
import { hasErrorCode } from '../../../domain/apiError';
import { AppText, Banner, Button, TextField } from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AuthLayout } from './AuthLayout';

const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(zSignInCodeRequest.shape.email),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { account, kiosk, session } = useContainer();
  const getErrorMessage = useErrorMessage();
  const signOutReason = useStore(session.store, state => state.signOutReason);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const codeRequest = useMutation({
    mutationFn: account.requestSignInCode,
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submitEmail = handleSubmit(({ email }) => codeRequest.mutate(email));
  const requestError = codeRequest.error && getErrorMessage(codeRequest.error);
  const canRetry = hasErrorCode(codeRequest.error, 'network', 'timeout');

  return (
    <AuthLayout
      title={t('auth.email.title')}
      footerAction={
        <Button
          label={t('auth.setUpKiosk')}
          variant="link"
          size="compact"
          onPress={() => kiosk.startSetup()}
        />
      }
    >
      {signOutReason ? (
        <Banner
          tone="warning"
          icon="logout"
          title={t('auth.signedOut.title')}
          message={t(`auth.signedOut.${signOutReason}`)}
        />
      ) : (
        <AppText variant="bodyLarge" color="textSecondary">
          {t('auth.email.message')}
        </AppText>
      )}
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.invalid ? t('auth.email.invalid') : requestError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button
        label={t(canRetry ? 'common.retry' : 'auth.email.submit')}
        isLoading={codeRequest.isPending}
        onPress={() => submitEmail()}
      />
    </AuthLayout>
  );
}
