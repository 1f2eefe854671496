/**
 * Estimates server time from a monotonic clock, because the device's wall clock can be wrong.
 * The estimate ignores the reply's transit time, so it is a lower bound: a deadline computed
 * from it is never later than intended.
 */
export function createServerClock() {
  let offsetMs = Date.now() - performance.now();

  return {
    setTimeMs(serverTimeMs: number) {
      offsetMs = serverTimeMs - performance.now();
    },
    getTimeMs: () => Math.floor(performance.now() + offsetMs),
  };
}
