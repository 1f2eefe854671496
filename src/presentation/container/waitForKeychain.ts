import { createTokenStorage } from '../../data/tokenStorage';
import type { Platform } from '../../infrastructure/platform';

/**
 * A push can launch the app before the device's first unlock, while the keychain is unreadable.
 * Restoring at that point would show the sign-in screen to a user who has a session.
 */
export async function waitForKeychain({
  appLifecycle,
  secureStorage,
}: Platform) {
  try {
    await createTokenStorage(secureStorage).readTokens();
  } catch {
    if (!appLifecycle.isForeground()) {
      await new Promise<void>(resolve =>
        appLifecycle.onForegroundChange(
          isForeground => isForeground && resolve(),
        ),
      );
    }
  }
}
