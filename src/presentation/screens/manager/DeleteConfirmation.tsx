import { useMutation } from '@tanstack/react-query';
import { Confirmation } from '../../components';
import type { IconName } from '../../constants';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../providers/ToastProvider';

interface DeleteConfirmationProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  deleteItem(): Promise<void>;
  onClose(): void;
}

/** Stays open, with the error, until the deletion succeeds or is cancelled. */
export function DeleteConfirmation({
  successMessage,
  deleteItem,
  onClose,
  ...confirmationProps
}: DeleteConfirmationProps) {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({
    mutationFn: deleteItem,
    onSuccess() {
      onClose();
      showToast(successMessage, 'success');
    },
  });

  function cancelDeletion() {
    deletion.reset();
    onClose();
  }

  return (
    <Confirmation
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={deletion.mutate}
      onCancel={cancelDeletion}
      {...confirmationProps}
    />
  );
}
