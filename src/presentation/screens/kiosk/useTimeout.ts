import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../hooks/usePlatform';

/** Calls `handler` after `delayMs`, unless that is null. */
export function useTimeout(handler: () => unknown, delayMs: number | null) {
  const { backgroundTimer } = usePlatform();
  const handleTimeout = useEffectEvent(handler);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    return backgroundTimer.startTimeout(() => handleTimeout(), delayMs);
  }, [backgroundTimer, delayMs]);
}
