import { registerCleanup } from '../support/cleanup';

/** Runs on real time; `advanceTime` fires early the timeouts that would be due by then. */
export function createFakeBackgroundTimer() {
  const timeouts = new Set<{ dueAtMs: number; runHandler(): void }>();

  return {
    startTimeout(handler: () => void, delayMs: number) {
      const timeout = { dueAtMs: Date.now() + delayMs, runHandler };
      const timeoutId = setTimeout(runHandler, delayMs);

      function cancelTimeout() {
        clearTimeout(timeoutId);
        timeouts.delete(timeout);
      }
      function runHandler() {
        cancelTimeout();
        handler();
      }

      timeouts.add(timeout);
      registerCleanup(cancelTimeout);
      return cancelTimeout;
    },
    advanceTime(durationMs: number) {
      for (const timeout of [...timeouts]) {
        timeout.dueAtMs -= durationMs;
        if (timeouts.has(timeout) && timeout.dueAtMs <= Date.now()) {
          timeout.runHandler();
        }
      }
    },
  };
}
