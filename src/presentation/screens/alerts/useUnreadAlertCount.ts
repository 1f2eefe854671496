import { useAlertSummary } from './useAlertSummary';

export function useUnreadAlertCount(): number {
  return useAlertSummary()?.unreadCount ?? 0;
}
