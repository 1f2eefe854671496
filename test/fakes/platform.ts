import { webcrypto } from 'node:crypto';
import { createEmitter } from '../../src/domain/emitter';
import type { CallAlertAction } from '../../src/domain/platform/callAlert';
import type { NotificationTarget } from '../../src/domain/platform/notifications';
import type { PushMessage } from '../../src/domain/platform/pushGateway';
import { createCryptography } from '../../src/infrastructure/calls/cryptography';
import type { Platform } from '../../src/infrastructure/platform';
import { createFakeBackgroundTimer } from './backgroundTimer';
import { createFakeCallAudio } from './callAudio';
import { createFakeCallMedia } from './callMedia';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeVideoView } from './FakeVideoView';
import { createFakePermissions } from './permissions';
import { createFakeStorage } from './storage';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

const createAsyncMock = (result?: unknown) =>
  jest.fn().mockResolvedValue(result);

/** Commands are Jest mocks. The methods that `Platform` lacks play the system's side. */
export function createFakePlatform(serverUrl: string) {
  const foregroundChanges = createEmitter<boolean>();
  const connectivityChanges = createEmitter<boolean>();
  const callAlertActions = createEmitter<CallAlertAction>();
  const notificationPresses = createEmitter<NotificationTarget>();
  const pushMessages = createEmitter<PushMessage>();
  let isForeground = true;

  return {
    serverUrl,
    appLifecycle: {
      isForeground: () => isForeground,
      onForegroundChange: foregroundChanges.subscribe,
      setForeground(value: boolean) {
        isForeground = value;
        foregroundChanges.emit(value);
      },
    },
    backgroundConnection: {
      startConnection: createAsyncMock(),
      stopConnection: createAsyncMock(),
    },
    backgroundTimer: createFakeBackgroundTimer(),
    cacheStorage: createFakeStorage(),
    callAlert: {
      startRinging: createAsyncMock(),
      reportAnswered: createAsyncMock(),
      reportEnded: createAsyncMock(),
      onAction: callAlertActions.subscribe,
      emitAction: callAlertActions.emit,
    },
    callAudio: createFakeCallAudio(),
    callMedia: createFakeCallMedia(),
    cryptography: createCryptography(webcrypto),
    device: {
      os: 'android' as Platform['device']['os'],
      name: 'Pixel 9',
      appVersion: '1.0.0',
      getLanguageTags: () => ['en-CA'],
      getTimeZone: () => 'America/Toronto',
    },
    documentPicker: { pickCsvFile: createAsyncMock(null) },
    haptics: { playPattern: jest.fn() },
    kioskLock: {
      startLock: createAsyncMock(),
      stopLock: createAsyncMock(),
      getLockState: createAsyncMock('locked'),
    },
    lockScreen: { requestDeviceUnlock: createAsyncMock(true) },
    network: {
      onConnectivityChange: connectivityChanges.subscribe,
      setConnected: connectivityChanges.emit,
    },
    notifications: {
      showNotification: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      onPress: notificationPresses.subscribe,
      emitPress: notificationPresses.emit,
    },
    permissions: createFakePermissions(),
    pushGateway: {
      register: jest.fn(async (token: string) => ({ token, voipToken: null })),
      unregister: createAsyncMock(),
      onMessage: pushMessages.subscribe,
      deliverMessage: pushMessages.emit,
    },
    secureStorage: createFakeStorage(),
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      copyText: createAsyncMock(),
    },
    DateTimePicker: FakeDateTimePicker,
    VideoView: FakeVideoView,
  } satisfies Record<keyof Platform, unknown>;
}
