import { ApiError } from '../domain/apiError';
import { createEmitter } from '../domain/emitter';
import { refreshTokens } from './generated';
import { createHttpClient } from './httpClient';
import type { Tokens, TokenStorage } from './tokenStorage';

export type SessionCredentials = ReturnType<typeof createSessionCredentials>;

/** The signed-in user's `Credentials`: a short-lived access token and a rotating refresh token. */
export function createSessionCredentials(
  serverUrl: string,
  tokenStorage: TokenStorage,
) {
  const client = createHttpClient(serverUrl);
  const refusals = createEmitter<ApiError>();
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<boolean> | null = null;

  async function saveTokens(nextTokens: Tokens) {
    await tokenStorage.writeTokens(nextTokens);
    tokens = nextTokens;
  }

  async function rotateTokens(expiredTokens: Tokens): Promise<boolean> {
    try {
      const { data } = await refreshTokens({
        client,
        body: { refreshToken: expiredTokens.refreshToken },
      });
      // A sign-out during the request must not be undone by its response.
      if (tokens !== expiredTokens) {
        return false;
      }
      // Using a pair before it is stored would leave a rotated token in the keychain after a crash.
      await tokenStorage.writeTokens(data);
      if (tokens === expiredTokens) {
        tokens = data;
      }
      return tokens === data;
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) {
        throw error;
      }
      if (tokens === expiredTokens) {
        refusals.emit(error);
      }
      return false;
    }
  }

  return {
    saveTokens,
    /** Fires when the server refuses the refresh token, which ends the session. */
    onRefusal: refusals.subscribe,
    getToken: () => tokens?.accessToken ?? null,
    async renewToken(rejectedToken: string): Promise<boolean> {
      if (tokens?.accessToken !== rejectedToken) {
        return tokens !== null;
      }
      // The server ends the session when a refresh token is reused, so callers share one request.
      pendingRefresh ??= rotateTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
    /** Resolves true when the keychain holds a session. */
    async restoreTokens(): Promise<boolean> {
      tokens = await tokenStorage.readTokens();
      return tokens !== null;
    },
    async clearTokens() {
      tokens = null;
      await tokenStorage.removeTokens();
    },
  };
}
