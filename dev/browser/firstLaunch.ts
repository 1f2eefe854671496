import { createHttpClient } from '../../src/data/httpClient';
import { createTokenStorage } from '../../src/data/tokenStorage';
import type { Platform } from '../../src/infrastructure/platform';
import { createKioskManagementService } from '../../src/infrastructure/services/kioskManagement.service';
import type { Container } from '../../src/presentation/container/createContainer';
import { resolveLanguage } from '../../src/presentation/i18n';
import { createDevTools } from '../devTools';
import { MANAGER_PIN, type KioskPairing } from './deviceOptions';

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

/** Requests a pairing code as the tablet and enters it as a manager, through the real API. */
export async function pairKiosk(
  { kiosk, platform }: Container,
  { buildingId, entryPointId, managerEmail }: KioskPairing,
) {
  await kiosk.startSetup();
  const { pairing } = kiosk.pairingStore.getState();
  if (pairing.status !== 'waiting') {
    throw new Error(`Expected a pairing code, but status is ${pairing.status}`);
  }
  const paired = new Promise(resolve =>
    kiosk.modeStore.subscribe(({ identity }) => identity && resolve(identity)),
  );
  const { accessToken } = await createDevTools(
    platform.serverUrl,
  ).createSession({ email: managerEmail });
  const managerClient = createHttpClient(platform.serverUrl, {
    getToken: () => accessToken,
    renewToken: async () => false,
  });
  await createKioskManagementService(managerClient).pairKiosk(buildingId, {
    pairingCode: pairing.code,
    entryPointId,
    pin: MANAGER_PIN,
  });
  await paired;
}
