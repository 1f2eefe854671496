import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const displayedTitle = title ?? t('common.loadError.title');
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={displayedTitle}
      message={message ?? t('common.loadError.message')}
      action={
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={() => onRetry()}
        />
      }
    />
  );
}
