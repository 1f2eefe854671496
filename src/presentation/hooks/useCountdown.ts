import { useEffect, useReducer } from 'react';

const SECOND_MS = 1000;

/**
 * Returns the whole seconds left until `deadlineMs`, or 0 when it is null or has passed.
 * `getNowMs` must read the clock that `deadlineMs` is expressed in.
 */
export function useCountdown(
  deadlineMs: number | null,
  getNowMs: () => number = Date.now,
): number {
  const [, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const remainingMs =
    deadlineMs === null ? 0 : Math.max(0, deadlineMs - getNowMs());

  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const timer = setTimeout(
      incrementTickCount,
      remainingMs % SECOND_MS || SECOND_MS,
    );
    return () => clearTimeout(timer);
  });

  return Math.ceil(remainingMs / SECOND_MS);
}
