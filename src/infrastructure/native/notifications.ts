import type {
  Notifications,
  NotificationTarget,
} from '../../domain/platform/notifications';
import { createBufferedEmitter } from './bufferedEmitter';
import { ANDROID_DEFAULTS, notifee, type PressSource } from './notifee';

/**
 * Android plays one sound a second for each app, so the arrival that accompanies every call could
 * mute its ringtone. Notifications therefore use a silent channel while `hasActiveCall` is true.
 */
export function createNativeNotifications(
  presses: PressSource,
  hasActiveCall = () => false,
): Notifications {
  const targets = createBufferedEmitter<NotificationTarget>();

  // On iOS, Notifee also reports presses on remote notifications, which carry the same keys.
  presses.subscribe(({ data: { buildingId, alertId } }) => {
    if (typeof buildingId === 'string') {
      targets.emit({
        buildingId,
        alertId: typeof alertId === 'string' ? alertId : null,
      });
    }
  });

  return {
    async showNotification({ id, category, title, body, target }) {
      const { buildingId, alertId } = target;
      await notifee.displayNotification({
        id,
        title,
        body,
        // Notifee rejects a null value.
        data: alertId ? { buildingId, alertId } : { buildingId },
        android: {
          ...ANDROID_DEFAULTS,
          channelId: hasActiveCall() ? 'alertsDuringCalls' : category,
          showTimestamp: true,
        },
        ios: { sound: 'default' },
      });
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress: targets.subscribe,
  };
}
