import type { ComponentType } from 'react';
import type { BackgroundConnection } from '../domain/platform/backgroundConnection';
import type { CallAlert } from '../domain/platform/callAlert';
import type { CallAudio } from '../domain/platform/callAudio';
import type { CallMedia } from '../domain/platform/callMedia';
import type { Cryptography } from '../domain/platform/cryptography';
import type { DateTimePickerProps } from '../domain/platform/dateTimePicker';
import type {
  AppLifecycle,
  BackgroundTimer,
  Device,
  Haptics,
  LockScreen,
  Network,
} from '../domain/platform/device';
import type { DocumentPicker, Sharing } from '../domain/platform/files';
import type { KioskLock } from '../domain/platform/kioskLock';
import type { Notifications } from '../domain/platform/notifications';
import type { Permissions } from '../domain/platform/permissions';
import type { PushGateway } from '../domain/platform/pushGateway';
import type {
  KeyValueStorage,
  SecureStorage,
} from '../domain/platform/storage';
import type { VideoViewProps } from '../domain/platform/videoView';

/** Everything that the app needs from the device. An entry point creates it and hands it in. */
export interface Platform {
  /** Origin of the API server, without a trailing slash. */
  serverUrl: string;
  appLifecycle: AppLifecycle;
  backgroundConnection: BackgroundConnection;
  backgroundTimer: BackgroundTimer;
  cacheStorage: KeyValueStorage;
  callAlert: CallAlert;
  callAudio: CallAudio;
  callMedia: CallMedia;
  cryptography: Cryptography;
  device: Device;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  kioskLock: KioskLock;
  lockScreen: LockScreen;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  sharing: Sharing;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoView: ComponentType<VideoViewProps>;
}
