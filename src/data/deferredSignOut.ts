import { ApiError } from '../domain/apiError';
import type { SecureStorage } from '../domain/platform/storage';
import { refreshTokens, signOut } from './generated';
import { createHttpClient } from './httpClient';
import { createTokenStorage } from './tokenStorage';

const STORAGE_KEY = 'deferredSignOut';

/** A sign-out that did not reach the server, which pushes calls to the phone until it does. */
export function createDeferredSignOut(
  serverUrl: string,
  secureStorage: SecureStorage,
) {
  // Not the app's client, whose credentials can belong to the next user by now.
  const client = createHttpClient(serverUrl);

  async function endServerSession(refreshToken: string) {
    try {
      const { data } = await refreshTokens({ client, body: { refreshToken } });
      await signOut({ client, auth: data.accessToken });
    } catch (error) {
      const hasSessionEnded = error instanceof ApiError && error.status === 401;
      if (!hasSessionEnded) {
        throw error;
      }
    }
  }

  return {
    /** Keeps the current session's refresh token, under a key from which no session is restored. */
    async saveRequest() {
      const tokens = await createTokenStorage(secureStorage).readTokens();
      if (tokens) {
        await secureStorage.setItem(STORAGE_KEY, tokens.refreshToken);
      }
    },
    /** Rejects, and keeps the saved request, while the server is unreachable. */
    async sendRequest() {
      const refreshToken = await secureStorage.getItem(STORAGE_KEY);
      if (refreshToken) {
        await endServerSession(refreshToken);
        await secureStorage.removeItem(STORAGE_KEY);
      }
    },
  };
}
