import { createTokenStorage } from '../../data/tokenStorage';
import type { Platform } from '../../infrastructure/platform';

async function isKeychainReadable({ secureStorage }: Platform) {
  try {
    await createTokenStorage(secureStorage).readTokens();
    return true;
  } catch {
    return false;
  }
}

function waitForLifecycleChangeOrPush({ appLifecycle, pushGateway }: Platform) {
  return new Promise<void>(resolve => {
    const subscriptions = [
      appLifecycle.onForegroundChange(stopWaiting),
      pushGateway.onMessage(stopWaiting),
    ];

    function stopWaiting() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      resolve();
    }
  });
}

/**
 * A push can launch the app before the device's first unlock, while the keychain is unreadable.
 * Restoring at that point would show the sign-in screen to a user who has a session.
 */
export async function waitForKeychain(platform: Platform) {
  while (
    !(await isKeychainReadable(platform)) &&
    !platform.appLifecycle.isForeground()
  ) {
    await waitForLifecycleChangeOrPush(platform);
  }
}
