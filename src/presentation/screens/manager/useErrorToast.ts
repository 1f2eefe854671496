import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../providers/ToastProvider';

/** For the failure of an action that has no form to show it in. */
export function useErrorToast() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error: unknown) => showToast(getErrorMessage(error), 'error');
}
