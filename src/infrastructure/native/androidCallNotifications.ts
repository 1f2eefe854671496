import { AppState } from 'react-native';
import type { IncomingCallAlert } from '../../domain/platform/callAlert';
import type { Permissions } from '../../domain/platform/permissions';
import {
  ANDROID_DEFAULTS,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  notifee,
} from './notifee';

const ONGOING_NOTIFICATION_ID = 'ongoingCall';

const CALL_DEFAULTS = {
  ...ANDROID_DEFAULTS,
  category: AndroidCategory.CALL,
  visibility: AndroidVisibility.PUBLIC,
  ongoing: true,
  autoCancel: false,
};

/** Notifee renders Android text as HTML, and a kiosk's name is whatever a manager typed. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function getContent({ callId, title, body }: IncomingCallAlert) {
  return { title: escapeHtml(title), body: escapeHtml(body), data: { callId } };
}

export async function showRingingNotification(alert: IncomingCallAlert) {
  await notifee.displayNotification({
    ...getContent(alert),
    id: alert.callId,
    android: {
      ...CALL_DEFAULTS,
      channelId: 'incomingCalls',
      loopSound: true,
      lightUpScreen: true,
      // The system enforces this, so the ringtone stops even if the process is killed.
      timeoutAfter: Math.max(1, Math.round(alert.timeoutMs)),
      fullScreenAction: ANDROID_DEFAULTS.pressAction,
      actions: [
        { title: alert.declineLabel, pressAction: { id: 'decline' } },
        {
          title: alert.answerLabel,
          pressAction: { id: 'answer', launchActivity: 'default' },
        },
      ],
    },
  });
}

export function cancelRingingNotification(callId: string) {
  return notifee.cancelDisplayedNotification(callId);
}

/** Android 14 crashes a service that claims a capture type without its permission, or from the background. */
async function getAllowedServiceTypes(permissions: Permissions) {
  const types: AndroidForegroundServiceType[] = [];
  if ((await permissions.getStatus('microphone')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  if ((await permissions.getStatus('camera')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA);
  }
  return AppState.currentState === 'active' ? types : [];
}

export async function showOngoingNotification(
  alert: IncomingCallAlert,
  permissions: Permissions,
) {
  const foregroundServiceTypes = await getAllowedServiceTypes(permissions);
  await notifee.displayNotification({
    ...getContent(alert),
    id: ONGOING_NOTIFICATION_ID,
    android: {
      ...CALL_DEFAULTS,
      ...(foregroundServiceTypes.length > 0 && {
        asForegroundService: true,
        foregroundServiceTypes,
      }),
      channelId: 'ongoingCalls',
      actions: [{ title: alert.endLabel, pressAction: { id: 'end' } }],
    },
  });
}

export async function cancelOngoingNotification() {
  await notifee.stopForegroundService();
  await notifee.cancelDisplayedNotification(ONGOING_NOTIFICATION_ID);
}
