import { useTranslation } from 'react-i18next';
import { AppText, Button, TextField } from '../../components';
import { AuthLayout } from './AuthLayout';
import { SignOutLink } from './SignOutLink';
import { useDisplayNameForm } from './useDisplayNameForm';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const { fieldProps, buttonProps } = useDisplayNameForm('');

  return (
    <AuthLayout title={t('auth.name.title')} footerAction={<SignOutLink />}>
      <AppText variant="bodyLarge" color="textSecondary">
        {t('auth.name.message')}
      </AppText>
      <TextField autoFocus {...fieldProps} />
      <Button label={t('common.continue')} {...buttonProps} />
    </AuthLayout>
  );
}
