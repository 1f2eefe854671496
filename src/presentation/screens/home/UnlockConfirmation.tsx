import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../domain/api';
import { Confirmation } from '../../components';
import { useContainer } from '../../hooks/useContainer';

interface UnlockConfirmationProps {
  /** The confirmation is hidden while this is undefined. */
  entryPoint: EntryPointSummary | undefined;
  onClose(): void;
}

export function UnlockConfirmation({
  entryPoint,
  onClose,
}: UnlockConfirmationProps) {
  const { t } = useTranslation();
  const { unlocks } = useContainer();

  function confirmUnlock() {
    onClose();
    if (entryPoint) {
      void unlocks.unlockEntryPoint(entryPoint.id);
    }
  }

  return (
    <Confirmation
      isVisible={entryPoint !== undefined}
      icon="lock-open"
      title={t('home.unlock.confirmTitle', { name: entryPoint?.name })}
      message={t('home.unlock.confirmMessage')}
      confirmLabel={t('home.unlock.action')}
      onConfirm={confirmUnlock}
      onCancel={onClose}
    />
  );
}
