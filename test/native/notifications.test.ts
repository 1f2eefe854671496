import notifee from '@notifee/react-native';
import { createPressSource } from '../../src/infrastructure/native/notifee';
import { createNativeNotifications } from '../../src/infrastructure/native/notifications';
import {
  ARRIVAL_NOTIFICATION,
  buildPressDetail,
  flushPromises,
  listDisplayedNotifications,
  pressInBackground,
} from './nativeEvents';

jest.mock('react-native', () => require('./androidRuntimeMock'));
jest.mock('@notifee/react-native', () => require('./notifeeMock'));

beforeEach(() => jest.clearAllMocks());

test.each(['alert-1', null])(
  'a press returns the target whose alert id is %s',
  async alertId => {
    const notifications = createNativeNotifications(createPressSource());
    const handlePress = jest.fn();
    notifications.onPress(handlePress);
    const target = { buildingId: 'building-1', alertId };
    await notifications.showNotification({ ...ARRIVAL_NOTIFICATION, target });

    await pressInBackground('default', listDisplayedNotifications()[0].data);

    expect(handlePress).toHaveBeenCalledWith(target);
  },
);

test('delivers the press that launched the app to a later subscriber', async () => {
  const target = { buildingId: 'building-1', alertId: 'alert-1' };
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValueOnce(buildPressDetail('default', target));
  const notifications = createNativeNotifications(createPressSource());
  await flushPromises();
  const handlePress = jest.fn();

  notifications.onPress(handlePress);

  expect(handlePress).toHaveBeenCalledWith(target);
});

test('ignores a press on a call notification', async () => {
  const handlePress = jest.fn();
  createNativeNotifications(createPressSource()).onPress(handlePress);

  await pressInBackground('default', { callId: 'call-1' });

  expect(handlePress).not.toHaveBeenCalled();
});
