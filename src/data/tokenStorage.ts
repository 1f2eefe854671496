import type { SecureStorage } from '../domain/platform/storage';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export type TokenStorage = ReturnType<typeof createTokenStorage>;

const STORAGE_KEY = 'session';

/** Both tokens share one keychain item, so an interrupted write cannot leave a mismatched pair. */
export function createTokenStorage(secureStorage: SecureStorage) {
  return {
    async readTokens(): Promise<Tokens | null> {
      const json = await secureStorage.getItem(STORAGE_KEY);
      return json === null ? null : JSON.parse(json);
    },
    writeTokens: ({ accessToken, refreshToken }: Tokens) =>
      secureStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ accessToken, refreshToken }),
      ),
    removeTokens: () => secureStorage.removeItem(STORAGE_KEY),
  };
}
