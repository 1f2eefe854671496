import type { BackgroundTimer } from '../../domain/platform/device';
import type { Unsubscribe } from '../../domain/platform/subscription';

const POLL_INTERVAL_MS = 5000;

/** An API process that dies after its commit loses an event while this socket stays connected. */
export function startStatusPolling(
  timer: BackgroundTimer,
  refreshStatus: () => unknown,
): Unsubscribe {
  let cancelTimeout = timer.startTimeout(pollStatus, POLL_INTERVAL_MS);

  function pollStatus() {
    cancelTimeout = timer.startTimeout(pollStatus, POLL_INTERVAL_MS);
    refreshStatus();
  }

  return () => cancelTimeout();
}
