import { createTokenStorage } from '../../src/data/tokenStorage';
import type { Platform } from '../../src/infrastructure/platform';
import type { Container } from '../../src/presentation/container/createContainer';
import { resolveLanguage } from '../../src/presentation/i18n';
import { createDevTools } from '../devTools';
import type { KioskPairing } from './deviceOptions';

/** Writes a new session's tokens to the keychain, where the app finds them at launch. */
export async function storeSession(
  { serverUrl, device, secureStorage }: Platform,
  email: string,
) {
  const tokens = await createDevTools(serverUrl).createSession({
    email,
    deviceName: device.name,
    platform: device.os,
    language: resolveLanguage(device.getLanguageTags()),
  });
  await createTokenStorage(secureStorage).writeTokens(tokens);
}

export async function pairKiosk({ kiosk }: Container, _pairing: KioskPairing) {
  kiosk.startSetup();
}
