import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useContainer } from '../../hooks/useContainer';

export function SignOutLink() {
  const { t } = useTranslation();
  const signOut = useMutation({ mutationFn: useContainer().account.signOut });

  return (
    <Button
      label={t('settings.signOut.label')}
      variant="link"
      size="compact"
      isLoading={signOut.isPending}
      onPress={() => signOut.mutate()}
    />
  );
}
