import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import libraryMock from '@notifee/react-native/jest-mock';

export * from '@notifee/react-native/jest-mock';

/** The library's own mock, with its real validation of each notification. */
export default {
  ...libraryMock,
  displayNotification: jest.fn(
    async notification => validateNotification(notification).id,
  ),
  getInitialNotification: jest.fn(async () => null),
};
