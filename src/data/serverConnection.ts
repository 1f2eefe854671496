import type {
  AppLifecycle,
  BackgroundTimer,
  Network,
} from '../domain/platform/device';
import type { Credentials } from './credentials';
import { createHttpClient } from './httpClient';
import { createSocketClient } from './socketClient';

interface ConnectionPlatform {
  serverUrl: string;
  appLifecycle: AppLifecycle;
  backgroundTimer: BackgroundTimer;
  network: Network;
}

/** Creates the HTTP and socket clients of one identity: a phone's session or a kiosk. */
export function createServerConnection(
  { serverUrl, appLifecycle, backgroundTimer, network }: ConnectionPlatform,
  credentials: Credentials,
) {
  const client = createHttpClient(serverUrl, credentials);
  const socket = createSocketClient(serverUrl, credentials, backgroundTimer);

  // While the device sleeps, its monotonic clock stops and its socket can die unnoticed.
  appLifecycle.onForegroundChange(isForeground => {
    if (isForeground) {
      void socket.checkConnection({ shouldResync: true });
    }
  });
  network.onConnectivityChange(isConnected => {
    if (isConnected) {
      // Android also reports every change of signal strength, which must not refetch every list.
      void socket.checkConnection({ shouldResync: false });
    } else {
      socket.reportNetworkLoss();
    }
  });

  return { client, socket };
}
