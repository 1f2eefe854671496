import { useEffect, useReducer } from 'react';

/** Returns the epoch milliseconds of `getNowMs`, and renders again every `intervalMs`. */
export function useCurrentTime(
  intervalMs: number,
  getNowMs: () => number = Date.now,
): number {
  const [, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getNowMs();
}
