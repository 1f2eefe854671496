import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  request,
} from 'react-native-permissions';
import { createNativePermissions } from '../../src/infrastructure/native/permissions';
import { createFakeStorage } from '../fakes/storage';

jest.mock('@notifee/react-native', () => require('./notifeeMock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createPermissions(
  os: 'android' | 'ios',
  storage = createFakeStorage(),
) {
  jest.replaceProperty(Platform, 'OS', os);
  return createNativePermissions(storage);
}

async function createStorageWithBlockedMicrophone() {
  const storage = createFakeStorage();
  jest.mocked(request).mockResolvedValueOnce('blocked');
  await createPermissions('android', storage).requestPermission('microphone');
  return storage;
}

test('a permission that Android blocked is still blocked after a restart', async () => {
  const storage = await createStorageWithBlockedMicrophone();
  jest.mocked(check).mockResolvedValueOnce('denied');

  const status = await createPermissions('android', storage).getStatus(
    'microphone',
  );

  expect(status).toBe('blocked');
});

test('a grant in system settings overrides the recorded refusal', async () => {
  const storage = await createStorageWithBlockedMicrophone();
  jest.mocked(check).mockResolvedValueOnce('granted');

  const status = await createPermissions('android', storage).getStatus(
    'microphone',
  );

  expect(status).toBe('granted');
});

test('a blocked incoming-call channel counts as blocked notifications', async () => {
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  const status = await createPermissions('android').getStatus('notifications');

  expect(status).toBe('blocked');
});

test('reports that Android has revoked full-screen alerts', async () => {
  jest.mocked(canUseFullScreenIntent).mockResolvedValueOnce(false);

  const status = await createPermissions('android').getStatus(
    'fullScreenAlerts',
  );

  expect(status).toBe('blocked');
});

test.each(['fullScreenAlerts', 'batteryExemption'] as const)(
  '%s does not apply on iOS',
  async name => {
    const status = await createPermissions('ios').getStatus(name);

    expect(status).toBe('notApplicable');
  },
);
