import { AppRegistry, DevSettings } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { createApp } from '../../App';
import { name as appName } from '../../app.json';
import { createNativePlatform } from '../../src/infrastructure/native/createNativePlatform';
import { createFakePushGateway } from '../push/fakePushGateway';

const platform = createNativePlatform();
const pushGateway = createFakePushGateway();

const isAndroidEmulator = platform.device.os === 'android' && isEmulatorSync();
const developmentHost = isAndroidEmulator ? '10.0.2.2' : 'localhost';

const { App } = createApp({
  ...platform,
  serverUrl: platform.serverUrl || `http://${developmentHost}:8000`,
  pushGateway,
});

// After any call push the app asks the server for the current call, so the id need not match it.
DevSettings.addMenuItem('Push: incoming call', () =>
  pushGateway.deliverMessage({
    type: 'call',
    callId: platform.cryptography.generateUuid(),
  }),
);
DevSettings.addMenuItem('Push: test call', () =>
  pushGateway.deliverMessage({
    type: 'test_ring',
    callId: platform.cryptography.generateUuid(),
  }),
);

AppRegistry.registerComponent(appName, () => App);
