import InCallManager from 'react-native-incall-manager';
import { shareIdleTimer } from '../../src/infrastructure/native/iosIdleTimer';
import { createFakePlatform } from '../fakes/platform';

jest.mock('react-native-incall-manager', () => ({
  setKeepScreenOn: jest.fn(),
}));

test("a locked kiosk's screen stays awake after a call", async () => {
  const { callAudio, kioskLock } = shareIdleTimer(createFakePlatform(''));
  await kioskLock.startLock();

  callAudio.stopSession();

  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(true);
});

test('the screen can turn off after a call once the lock has stopped', async () => {
  const { callAudio, kioskLock } = shareIdleTimer(createFakePlatform(''));
  await kioskLock.startLock();
  await kioskLock.stopLock();

  callAudio.stopSession();

  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
});
