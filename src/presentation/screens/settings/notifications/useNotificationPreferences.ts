import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import type { NotificationPreferences } from '../../../../domain/api';
import { useContainer } from '../../../hooks/useContainer';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useToast } from '../../../providers/ToastProvider';

const MUTATION_ID = 'notificationPreferences';

/** A change shows at once, and reverts with a message if it cannot be saved. */
export function useNotificationPreferences() {
  const { notifications } = useContainer();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const query = useQuery(notifications.deviceQuery);
  const { mutate: savePreferences } = useMutation({
    mutationKey: [MUTATION_ID],
    // Sends quick successive changes one at a time, so the server applies them in order.
    scope: { id: MUTATION_ID },
    mutationFn: notifications.updatePreferences,
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  const preferences: NotificationPreferences | undefined =
    query.data && Object.assign({}, query.data.preferences, ...pendingChanges);

  return { query, preferences, savePreferences };
}
