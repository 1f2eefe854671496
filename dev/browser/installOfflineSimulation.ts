import { type DeviceSimulator, subscribeToInput } from './deviceSimulator';

/** No blob has this URL, so a request for it fails with a network error inside the browser. */
const UNREACHABLE_URL = 'blob:offline';

/**
 * Fails this frame's requests and sockets while `isOnline` is false. The browser's own offline
 * mode applies to all frames at once, and prevents the reload that simulates a cold start.
 */
export function installOfflineSimulation(simulator: DeviceSimulator) {
  const isOnline = () => simulator.getState().isOnline;
  const browserFetch = window.fetch;

  window.fetch = (input, init) =>
    browserFetch(isOnline() ? input : UNREACHABLE_URL, init);

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method: string, url: string | URL) {
      super.open(method, isOnline() ? url : UNREACHABLE_URL);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const closeIfOffline = () => {
        if (!isOnline()) {
          this.close();
        }
      };
      const unsubscribe = subscribeToInput(
        simulator,
        'isOnline',
        closeIfOffline,
      );
      this.addEventListener('close', unsubscribe);
      closeIfOffline();
    }
  };
}
