import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { createAndroidCallAlert } from '../../src/infrastructure/native/androidCallAlert';
import { createPressSource } from '../../src/infrastructure/native/notifee';
import { createNativeNotifications } from '../../src/infrastructure/native/notifications';
import NativeLockScreen from '../../src/infrastructure/native/specs/NativeLockScreen';
import { createFakePermissions } from '../fakes/permissions';
import {
  ARRIVAL_NOTIFICATION,
  buildPressDetail,
  CALL_ALERT,
  flushPromises,
  listDisplayedNotifications,
  pressInBackground,
} from './nativeEvents';

jest.mock('react-native', () => require('./androidRuntimeMock'));
jest.mock('@notifee/react-native', () => require('./notifeeMock'));
jest.mock('../../src/infrastructure/native/specs/NativeLockScreen', () => ({
  setCallActive: jest.fn(),
}));

const { callId } = CALL_ALERT;

function createCallAlert(statuses = {}) {
  const permissions = createFakePermissions();
  Object.assign(permissions.statuses, statuses);
  return createAndroidCallAlert(createPressSource(), permissions);
}

async function createAnsweredCallAlert(statuses = {}) {
  const callAlert = createCallAlert(statuses);
  await callAlert.startRinging(CALL_ALERT);
  await callAlert.reportAnswered(callId);
  return callAlert;
}

function getLastAndroidOptions() {
  return listDisplayedNotifications().at(-1)?.android;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('rings with a full-screen alert that the system ends at the deadline', async () => {
  await createCallAlert().startRinging(CALL_ALERT);

  expect(getLastAndroidOptions()).toMatchObject({
    loopSound: true,
    timeoutAfter: 45_000,
    fullScreenAction: { launchActivity: 'default' },
    actions: [{ title: 'Decline' }, { title: 'Answer' }],
  });
});

test('rings once for a repeated call id', async () => {
  const callAlert = createCallAlert();

  await Promise.all([
    callAlert.startRinging(CALL_ALERT),
    callAlert.startRinging(CALL_ALERT),
  ]);

  expect(listDisplayedNotifications()).toHaveLength(1);
});

test('shows markup in a kiosk name as text', async () => {
  await createCallAlert().startRinging({ ...CALL_ALERT, title: 'A & <b>' });

  expect(listDisplayedNotifications()[0].title).toBe('A &amp; &lt;b>');
});

test('a cancellation never overtakes the display that it cancels', async () => {
  const operations: string[] = [];
  jest.mocked(notifee.displayNotification).mockImplementationOnce(async () => {
    await flushPromises();
    operations.push('display');
  });
  jest
    .mocked(notifee.cancelDisplayedNotification)
    .mockImplementationOnce(async () => {
      operations.push('cancel');
    });
  const callAlert = createCallAlert();

  await Promise.all([
    callAlert.startRinging(CALL_ALERT),
    callAlert.reportEnded(callId),
  ]);

  expect(operations).toEqual(['display', 'cancel']);
});

test('the app is above the lock screen only until the call ends', async () => {
  const callAlert = await createAnsweredCallAlert();

  await callAlert.reportEnded(callId);

  expect(jest.mocked(NativeLockScreen.setCallActive).mock.calls).toEqual([
    [true],
    [false],
  ]);
});

test('answering stops the ringtone', async () => {
  await createAnsweredCallAlert();

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(callId);
});

test('the call service claims only the capture types that are permitted', async () => {
  await createAnsweredCallAlert({ camera: 'blocked' });

  expect(getLastAndroidOptions()?.foregroundServiceTypes).toEqual([
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  ]);
});

test('no call service starts without a capture permission', async () => {
  await createAnsweredCallAlert({ camera: 'blocked', microphone: 'blocked' });

  expect(getLastAndroidOptions()?.asForegroundService).toBeUndefined();
});

test('the call service starts only once the app is in the foreground', async () => {
  AppState.currentState = 'background';
  await createAnsweredCallAlert();
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;

  AppState.currentState = 'active';
  handleChange('active');
  await flushPromises();

  const [, inBackground, inForeground] = listDisplayedNotifications();
  expect(inBackground.android?.asForegroundService).toBeUndefined();
  expect(inForeground.android?.asForegroundService).toBe(true);
});

test('ending an answered call stops its service', async () => {
  const callAlert = await createAnsweredCallAlert();

  await callAlert.reportEnded(callId);

  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test('ending another call leaves the service running', async () => {
  const callAlert = await createAnsweredCallAlert();

  await callAlert.reportEnded('call-2');

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('delivers Decline pressed while the app is in the background', async () => {
  const handleAction = jest.fn();
  createCallAlert().onAction(handleAction);

  await pressInBackground('decline', { callId });

  expect(handleAction).toHaveBeenCalledWith({ type: 'decline', callId });
});

test('delivers the Answer that launched the app to a later subscriber', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce(buildPressDetail('answer', { callId }));
  const callAlert = createCallAlert();
  await flushPromises();
  const handleAction = jest.fn();

  callAlert.onAction(handleAction);

  expect(handleAction).toHaveBeenCalledWith({ type: 'answer', callId });
});

describe('an arrival', () => {
  async function createRingingAdapters() {
    const callAlert = createCallAlert();
    await callAlert.startRinging(CALL_ALERT);
    const notifications = createNativeNotifications(
      createPressSource(),
      callAlert.hasActiveCall,
    );
    return { callAlert, notifications };
  }

  test('is silent while the phone rings', async () => {
    const { notifications } = await createRingingAdapters();

    await notifications.showNotification(ARRIVAL_NOTIFICATION);

    expect(getLastAndroidOptions().channelId).toBe('alertsDuringCalls');
  });

  test('uses its own channel once the call has ended', async () => {
    const { callAlert, notifications } = await createRingingAdapters();
    await callAlert.reportEnded(callId);

    await notifications.showNotification(ARRIVAL_NOTIFICATION);

    expect(getLastAndroidOptions().channelId).toBe('arrivals');
  });
});
