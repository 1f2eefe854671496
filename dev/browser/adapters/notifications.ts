import type { CallAlert } from '../../../src/domain/platform/callAlert';
import type { Notifications } from '../../../src/domain/platform/notifications';
import { type DeviceSimulator, subscribeToInput } from '../deviceSimulator';

export function createBrowserNotifications(
  simulator: DeviceSimulator,
): Notifications {
  return {
    async showNotification(notification) {
      const { notifications, permissions } = simulator.getState();
      if (permissions.notifications === 'granted') {
        const others = notifications.filter(({ id }) => id !== notification.id);
        simulator.setState({ notifications: [...others, notification] });
      }
    },
    clearNotifications: async () => simulator.setState({ notifications: [] }),
    onPress: handler =>
      subscribeToInput(simulator, 'pressedNotification', handler),
  };
}

export function createBrowserCallAlert(simulator: DeviceSimulator): CallAlert {
  async function stopRinging(callId: string) {
    if (simulator.getState().ringingCall?.callId === callId) {
      simulator.setState({ ringingCall: null });
    }
  }

  return {
    startRinging: async ringingCall => simulator.setState({ ringingCall }),
    reportAnswered: stopRinging,
    reportEnded: stopRinging,
    onAction: handler =>
      subscribeToInput(simulator, 'callAlertAction', handler),
  };
}
