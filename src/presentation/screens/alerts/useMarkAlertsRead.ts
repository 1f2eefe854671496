import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUnreadAlertCount } from './useUnreadAlertCount';

/** Marks alerts read while the user can see the list. The server's `alert:update` clears the badge. */
export function useMarkAlertsRead(isListLoaded: boolean): void {
  const { alerts, platform } = useContainer();
  const building = useCurrentBuilding();
  const unreadCount = useUnreadAlertCount();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  // Android keeps this screen mounted and connected while the app is in the background.
  const isForeground = useSyncExternalStore(
    platform.appLifecycle.onForegroundChange,
    platform.appLifecycle.isForeground,
  );
  const { mutate: markAllRead } = useMutation({
    mutationFn: alerts.service.markAllRead,
  });
  const canMarkRead = isListLoaded && isFocused && isForeground && !isOffline;

  useEffect(() => {
    if (canMarkRead && unreadCount > 0) {
      markAllRead(building.id);
    }
  }, [building.id, canMarkRead, markAllRead, unreadCount]);
}
