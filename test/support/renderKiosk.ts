import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createKioskStorage } from '../../src/data/kioskStorage';
import type { DirectoryEntry, KioskConfiguration } from '../../src/domain/api';
import {
  buildDirectoryEntry,
  buildKioskConfiguration,
  KIOSK_CREDENTIAL,
} from '../factories/kiosk';
import { renderApp, type AppOptions, type TestApp } from './renderApp';

interface KioskOptions extends Pick<AppOptions, 'arrange'> {
  configuration?: KioskConfiguration;
  directory?: DirectoryEntry[];
}

/** Renders a paired tablet, connected and on its idle screen. */
export async function renderKiosk({
  configuration = buildKioskConfiguration(),
  directory = [
    buildDirectoryEntry('307', 'É. Côté'),
    buildDirectoryEntry('1204', 'M. Chen'),
  ],
  arrange,
}: KioskOptions = {}) {
  const app = await renderApp({
    isSignedIn: false,
    async arrange({ server, platform }) {
      const storage = createKioskStorage(platform.secureStorage);
      const keyPair = await platform.cryptography.generateSigningKeyPair();
      await storage.writeIdentity({ credential: KIOSK_CREDENTIAL, keyPair });
      await storage.writeConfiguration(configuration);
      server.stub('GET /kiosk', configuration);
      server.stub('GET /kiosk/directory', directory);
      await arrange?.({ server, platform });
    },
  });
  const { queries, socket } = app.container.kiosk;
  await waitFor(() => {
    expect(socket.getStatus()).toBe('connected');
    expect(queries.queryClient.isFetching()).toBe(0);
  });
  return app;
}

export function pressDigits(digits: string) {
  for (const digit of digits) {
    fireEvent.press(screen.getByText(digit));
  }
}

export async function advanceTime({ platform }: TestApp, durationMs: number) {
  await act(async () => platform.backgroundTimer.advanceTime(durationMs));
}
