import { useEffect, useState } from 'react';
import { createEmitter } from '../../../domain/emitter';
import { usePlatform } from '../../hooks/usePlatform';

const INACTIVITY_TIMEOUT_MS = 30_000;

/** `isInactive` becomes true 30 s after the last `recordActivity`, which renders nothing by itself. */
export function useInactivity() {
  const { backgroundTimer } = usePlatform();
  const [activity] = useState(() => createEmitter());
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    const startTimeout = () =>
      backgroundTimer.startTimeout(
        () => setIsInactive(true),
        INACTIVITY_TIMEOUT_MS,
      );
    let cancelTimeout = startTimeout();
    const unsubscribe = activity.subscribe(() => {
      cancelTimeout();
      cancelTimeout = startTimeout();
      setIsInactive(false);
    });
    return () => {
      unsubscribe();
      cancelTimeout();
    };
  }, [activity, backgroundTimer]);

  return { isInactive, recordActivity: activity.emit };
}
