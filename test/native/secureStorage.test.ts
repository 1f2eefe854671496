import { setGenericPassword } from 'react-native-keychain';
import { createNativeSecureStorage } from '../../src/infrastructure/native/secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'withoutPrompt' },
  setGenericPassword: jest.fn(),
}));

test("an item is stored as readable after the device's first unlock", async () => {
  await createNativeSecureStorage().setItem('session', 'tokens');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'tokens', {
    service: 'session',
    accessible: 'afterFirstUnlock',
    storage: 'withoutPrompt',
  });
});
