import { AppState } from 'react-native';
import type {
  CallAlert,
  CallAlertAction,
  IncomingCallAlert,
} from '../../domain/platform/callAlert';
import type { Permissions } from '../../domain/platform/permissions';
import {
  cancelOngoingNotification,
  cancelRingingNotification,
  showOngoingNotification,
  showRingingNotification,
} from './androidCallNotifications';
import { createBufferedEmitter } from './bufferedEmitter';
import { notifee, type PressSource } from './notifee';
import NativeLockScreen from './specs/NativeLockScreen';

const ACTION_TYPES = ['answer', 'decline', 'end'] as const;

interface AndroidCallAlert extends CallAlert {
  hasActiveCall(): boolean;
}

export function createAndroidCallAlert(
  presses: PressSource,
  permissions: Permissions,
): AndroidCallAlert {
  const actions = createBufferedEmitter<CallAlertAction>();
  const activeAlerts = new Map<string, IncomingCallAlert>();
  const hasActiveCall = () => activeAlerts.size > 0;
  let answeredAlert: IncomingCallAlert | undefined;
  let lastOperation = Promise.resolve();

  /** Notifee uses a thread pool, where a cancellation can overtake its display and leave the phone ringing. */
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function updateOngoingNotification() {
    if (answeredAlert) {
      await showOngoingNotification(answeredAlert, permissions);
    }
  }

  presses.subscribe(({ actionId, data: { callId } }) => {
    const type = ACTION_TYPES.find(actionType => actionType === actionId);
    if (type && typeof callId === 'string') {
      actions.emit({ type, callId });
    }
  });

  // The service runs until stopForegroundService is called.
  notifee.registerForegroundService(() => new Promise(() => {}));

  // Starts the service for a call that was answered before the activity or a permission was ready.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void runInOrder(updateOngoingNotification);
    }
  });

  return {
    async startRinging(alert) {
      if (activeAlerts.has(alert.callId)) {
        return;
      }
      activeAlerts.set(alert.callId, alert);
      NativeLockScreen.setCallActive(true);
      await runInOrder(() => showRingingNotification(alert));
    },
    async reportAnswered(callId) {
      answeredAlert = activeAlerts.get(callId);
      await runInOrder(async () => {
        await cancelRingingNotification(callId);
        await updateOngoingNotification();
      });
    },
    async reportEnded(callId) {
      activeAlerts.delete(callId);
      NativeLockScreen.setCallActive(hasActiveCall());
      if (answeredAlert?.callId === callId) {
        answeredAlert = undefined;
        await runInOrder(cancelOngoingNotification);
      } else {
        await runInOrder(() => cancelRingingNotification(callId));
      }
    },
    onAction: actions.subscribe,
    hasActiveCall,
  };
}
