import notifee, { EventType } from '@notifee/react-native';
import type { IncomingCallAlert } from '../../src/domain/platform/callAlert';

export const CALL_ALERT: IncomingCallAlert = {
  callId: 'call-1',
  title: 'Front lobby',
  body: 'A visitor is calling',
  answerLabel: 'Answer',
  declineLabel: 'Decline',
  endLabel: 'End',
  timeoutMs: 45_000,
};

export const ARRIVAL_NOTIFICATION = {
  id: 'alert-1',
  category: 'arrivals',
  title: 'Someone has arrived',
  body: 'A visitor called from the entrance.',
  target: { buildingId: 'building-1', alertId: 'alert-1' },
} as const;

export function buildPressDetail(
  actionId: string,
  data: Record<string, string>,
) {
  return { notification: { data }, pressAction: { id: actionId } };
}

export function pressInBackground(
  actionId: string,
  data: Record<string, string>,
) {
  const [handler] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  return handler({
    type: EventType.ACTION_PRESS,
    detail: buildPressDetail(actionId, data),
  });
}

export function listDisplayedNotifications() {
  return jest
    .mocked(notifee.displayNotification)
    .mock.calls.map(([notification]) => notification);
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
