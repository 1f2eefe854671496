import { registerCleanup } from '../support/cleanup';

/** Runs on real time; `advanceTime` fires early the timeouts that would be due by then. */
export function createFakeBackgroundTimer() {
  const timeouts = new Set<{ dueAtMs: number; fire(): void }>();

  return {
    startTimeout(handler: () => void, delayMs: number) {
      const timeout = { dueAtMs: Date.now() + delayMs, fire };
      const timeoutId = setTimeout(fire, delayMs);

      function cancel() {
        clearTimeout(timeoutId);
        timeouts.delete(timeout);
      }
      function fire() {
        cancel();
        handler();
      }

      timeouts.add(timeout);
      registerCleanup(cancel);
      return cancel;
    },
    advanceTime(durationMs: number) {
      for (const timeout of [...timeouts]) {
        timeout.dueAtMs -= durationMs;
        if (timeouts.has(timeout) && timeout.dueAtMs <= Date.now()) {
          timeout.fire();
        }
      }
    },
  };
}
