import { useSyncExternalStore } from 'react';
import { useContainer } from '../../hooks/useContainer';

export function useIsKioskOffline(): boolean {
  const { socket } = useContainer().kiosk;
  return useSyncExternalStore(
    socket.onStatusChange,
    () => socket.getStatus() === 'offline',
  );
}
