import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, FieldError } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AuthLayout } from './AuthLayout';
import { SignOutLink } from './SignOutLink';

export function NoBuildingScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const { account } = useContainer();
  const getErrorMessage = useErrorMessage();
  const reload = useMutation({ mutationFn: account.reloadProfile });
  const result = reload.isSuccess ? t('auth.noBuilding.unchanged') : null;
  useAnnouncement(result);

  return (
    <AuthLayout
      title={t('auth.noBuilding.title')}
      footerAction={<SignOutLink />}
    >
      <AppText variant="bodyLarge" color="textSecondary">
        {t('auth.noBuilding.message')}
      </AppText>
      <Banner
        tone="primary"
        icon="mail-outline"
        title={email}
        message={t('auth.noBuilding.hint')}
      />
      <Button
        label={t('auth.noBuilding.checkAgain')}
        icon="refresh"
        isLoading={reload.isPending}
        onPress={() => reload.mutate()}
      />
      {result && (
        <AppText color="textSecondary" align="center">
          {result}
        </AppText>
      )}
      <FieldError message={reload.error && getErrorMessage(reload.error)} />
    </AuthLayout>
  );
}
