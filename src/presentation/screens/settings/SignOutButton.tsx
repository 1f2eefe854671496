import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Confirmation } from '../../components';
import { useContainer } from '../../hooks/useContainer';

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: useContainer().account.signOut });

  return (
    <>
      <Button
        label={t('settings.signOut.label')}
        icon="logout"
        variant="surface"
        onPress={() => setIsConfirming(true)}
      />
      <Confirmation
        isVisible={isConfirming || signOut.isPending}
        isDestructive
        icon="logout"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.label')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
