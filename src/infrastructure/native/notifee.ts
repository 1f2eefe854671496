import notifee, {
  EventType,
  type Event,
  type EventDetail,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEmitter, type BufferedEmitter } from './bufferedEmitter';

// Every import of the library goes through this module, so that a fork can replace it here.
export {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
} from '@notifee/react-native';
export { notifee };

export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default', launchActivity: 'default' },
} satisfies NotificationAndroid;

interface NotificationPress {
  actionId: string;
  data: Record<string, unknown>;
}

export type PressSource = Pick<BufferedEmitter<NotificationPress>, 'subscribe'>;

/** Call once: Notifee keeps a single background handler. */
export function createPressSource(): PressSource {
  const presses = createBufferedEmitter<NotificationPress>();

  function emitPress({ notification, pressAction }: EventDetail) {
    if (notification?.data && pressAction) {
      presses.emit({ actionId: pressAction.id, data: notification.data });
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      emitPress(detail);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS replays the launching press as an event. Android must be asked for it.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(launchPress => launchPress && emitPress(launchPress));
  }
  return presses;
}
