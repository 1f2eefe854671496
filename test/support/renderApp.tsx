import { render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createTokenStorage } from '../../src/data/tokenStorage';
import type { Profile } from '../../src/domain/api';
import { buildProfile, TOKENS } from '../factories/account';
import { buildRegisteredDevice } from '../factories/devices';
import { buildEntryPoint } from '../factories/home';
import { createFakePlatform, type FakePlatform } from '../fakes/platform';
import { type FakeServer, startFakeServer } from '../fakes/server';
import { registerCleanup } from './cleanup';

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

export interface AppOptions {
  me?: Profile;
  isSignedIn?: boolean;
  /** Runs before the app starts: stub the server and prepare the device here. */
  arrange?(environment: {
    server: FakeServer;
    platform: FakePlatform;
  }): unknown;
}

/** Resolves once the session is restored and the first socket attempt has succeeded or failed. */
async function launchApp(server: FakeServer, platform: FakePlatform) {
  const { App, container } = createApp(platform);
  registerCleanup(container.stopApp);
  await waitFor(
    () => {
      expect(container.session.store.getState().status).not.toBe('restoring');
      expect(container.socket.getStatus()).not.toBe('connecting');
    },
    { interval: 5 },
  );
  return { App, container, platform, server };
}

/** Starts the app's services with no screen, as Android does in the background. */
export async function startApp({
  me = buildProfile(),
  isSignedIn = true,
  arrange,
}: AppOptions = {}) {
  const server = await startFakeServer();
  const platform = createFakePlatform(server.url);
  server.stub('GET /me', me);
  server.stub('PUT /me/device', buildRegisteredDevice());
  server.stub('GET /buildings/:id/entry-points', [buildEntryPoint()]);
  server.stub('GET /buildings/:id/feed', []);
  if (isSignedIn) {
    await createTokenStorage(platform.secureStorage).writeTokens(TOKENS);
  }
  await arrange?.({ server, platform });
  return launchApp(server, platform);
}

export async function renderApp(options?: AppOptions) {
  const app = await startApp(options);
  render(<app.App />);
  return app;
}

/** Closes a rendered app and opens it again. Only what it stored on the device is kept. */
export async function restartApp({ container, platform, server }: TestApp) {
  screen.unmount();
  container.stopApp();
  const { cacheStorage, secureStorage } = platform;
  const app = await launchApp(server, {
    ...createFakePlatform(server.url),
    cacheStorage,
    secureStorage,
  });
  render(<app.App />);
  return app;
}
