import type { SocketClient } from '../../data/socketClient';
import type { KioskDeviceReport } from '../../domain/api';
import type { Unsubscribe } from '../../domain/platform/subscription';
import type { Platform } from '../platform';

export const HEARTBEAT_INTERVAL_MS = 5000;

export async function readDeviceReport({
  kioskLock,
  permissions,
}: Platform): Promise<KioskDeviceReport> {
  return {
    lockState: await kioskLock.getLockState(),
    cameraAllowed: (await permissions.getStatus('camera')) === 'granted',
    microphoneAllowed:
      (await permissions.getStatus('microphone')) === 'granted',
  };
}

/**
 * Tells the server, while `socket` is connected, that the tablet is running. Lock state and
 * permissions are read at the same interval, because the system does not announce their changes.
 */
export function startHeartbeat(platform: Platform, socket: SocketClient) {
  let cancelTimer: Unsubscribe | undefined;
  let acknowledgedReportJson = '';

  async function sendChangedReport() {
    const report = await readDeviceReport(platform);
    const reportJson = JSON.stringify(report);
    if (reportJson !== acknowledgedReportJson) {
      await socket.request('kiosk:report', report);
      acknowledgedReportJson = reportJson;
    }
  }

  function sendHeartbeat() {
    cancelTimer = platform.backgroundTimer.startTimeout(
      sendHeartbeat,
      HEARTBEAT_INTERVAL_MS,
    );
    // The next heartbeat repeats whatever fails.
    void Promise.allSettled([
      socket.request('kiosk:heartbeat', {}),
      sendChangedReport(),
    ]);
  }

  socket.onStatusChange(status => {
    cancelTimer?.();
    acknowledgedReportJson = '';
    if (status === 'connected') {
      sendHeartbeat();
    }
  });
}
