export const MAX_PIN_ATTEMPTS = 5;

const FIRST_LOCK_MS = 60_000;
const MAX_LOCK_MS = 60 * 60_000;

/** The fifth failure locks PIN entry for a minute. Each further one doubles that, up to an hour. */
export function getPinLockDurationMs(failureCount: number): number {
  if (failureCount < MAX_PIN_ATTEMPTS) {
    return 0;
  }
  return Math.min(
    FIRST_LOCK_MS * 2 ** (failureCount - MAX_PIN_ATTEMPTS),
    MAX_LOCK_MS,
  );
}
