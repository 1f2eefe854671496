import { useSyncExternalStore } from 'react';
import { useContainer } from './useContainer';

/** True once the server has proved unreachable; false during the first attempt, so nothing flashes at launch. */
export function useIsOffline(): boolean {
  const { socket } = useContainer();
  return useSyncExternalStore(
    socket.onStatusChange,
    () => socket.getStatus() === 'offline',
  );
}
