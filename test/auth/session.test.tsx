import { screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createTokenStorage } from '../../src/data/tokenStorage';
import { buildProfile, TOKENS } from '../factories/account';
import { StubbedError } from '../fakes/httpServer';
import { createFakePlatform } from '../fakes/platform';
import { type FakeServer, startFakeServer } from '../fakes/server';
import { registerCleanup } from '../support/cleanup';
import { renderApp, startApp } from '../support/renderApp';

const REFRESH_ROUTE = 'POST /auth/refresh';
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function expireAccessToken(server: FakeServer) {
  server.refuseHandshake(TOKENS.accessToken);
  server.stub(REFRESH_ROUTE, NEW_TOKENS);
  server.stub('GET /me', ({ headers }) => {
    if (headers.authorization !== `Bearer ${NEW_TOKENS.accessToken}`) {
      throw new StubbedError(401, 'unauthorized');
    }
    return buildProfile();
  });
}

describe('an expired access token', () => {
  test('is refreshed once for five requests, and the user stays signed in', async () => {
    const { container, server } = await startApp();
    expireAccessToken(server);

    await Promise.all(
      Array.from({ length: 5 }, container.account.reloadProfile),
    );

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
    expect(container.session.store.getState().status).toBe('signedIn');
  });

  test('is replaced in the keychain', async () => {
    const { container, platform, server } = await startApp();
    expireAccessToken(server);

    await container.account.reloadProfile();

    expect(
      await createTokenStorage(platform.secureStorage).readTokens(),
    ).toEqual(NEW_TOKENS);
  });

  test('is not replaced by a token that the keychain failed to store', async () => {
    const { container, platform, server } = await startApp();
    expireAccessToken(server);
    jest
      .spyOn(platform.secureStorage, 'setItem')
      .mockRejectedValue(new Error('Keychain unavailable'));
    await expect(container.account.reloadProfile()).rejects.toThrow(
      'Keychain unavailable',
    );

    await Promise.allSettled([container.account.reloadProfile()]);

    expect(server.getRequests('GET /me').at(-1)?.headers.authorization).toBe(
      `Bearer ${TOKENS.accessToken}`,
    );
  });

  test('is refreshed when the socket handshake refuses it', async () => {
    const { server } = await startApp();
    expireAccessToken(server);

    server.disconnectSockets();

    await waitFor(() =>
      expect(server.getSocketTokens()).toEqual([NEW_TOKENS.accessToken]),
    );
  });
});

describe('a launch before the first unlock', () => {
  /** Resolves with the keychain readable again, as after the first unlock. */
  async function launchWithLockedKeychain() {
    const platform = createFakePlatform((await startFakeServer()).url);
    await createTokenStorage(platform.secureStorage).writeTokens(TOKENS);
    platform.appLifecycle.setForeground(false);
    const lockedRead = jest
      .spyOn(platform.secureStorage, 'getItem')
      .mockRejectedValue(new Error('Keychain locked'));
    const { container } = createApp(platform);
    registerCleanup(container.stopApp);
    await waitFor(() => expect(lockedRead).toHaveBeenCalled());
    lockedRead.mockRestore();
    return { platform, store: container.session.store };
  }

  test('restores the session once the app is opened', async () => {
    const { platform, store } = await launchWithLockedKeychain();

    platform.appLifecycle.setForeground(true);

    await waitFor(() => expect(store.getState().status).toBe('signedIn'));
  });

  test('restores the session at the next push', async () => {
    const { platform, store } = await launchWithLockedKeychain();

    platform.pushGateway.deliverMessage({ type: 'call', callId: 'call-1' });

    await waitFor(() => expect(store.getState().status).toBe('signedIn'));
  });
});

describe('a refresh', () => {
  test('that fails with a server error does not sign the user out', async () => {
    const { container, server } = await startApp();
    expireAccessToken(server);
    server.stubError(REFRESH_ROUTE, 503, 'service_unavailable');

    await expect(container.account.reloadProfile()).rejects.toMatchObject({
      code: 'service_unavailable',
    });

    expect(container.session.store.getState().status).toBe('signedIn');
  });

  test('is not repeated when the new token is refused too', async () => {
    const { container, server } = await startApp();
    server.stub(REFRESH_ROUTE, NEW_TOKENS);
    server.stubError('GET /me', 401, 'unauthorized');

    await expect(container.account.reloadProfile()).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test('that completes after a sign-out stores nothing', async () => {
    const { container, platform, server } = await startApp();
    expireAccessToken(server);
    server.stub(REFRESH_ROUTE, async () => {
      await container.session.endSession();
      return NEW_TOKENS;
    });

    await expect(container.account.reloadProfile()).rejects.toMatchObject({
      code: 'unauthorized',
    });

    expect(
      await createTokenStorage(platform.secureStorage).readTokens(),
    ).toBeNull();
  });

  test.each([
    ['membership_removed', /property manager removed your access/],
    ['signed_out_remotely', /from another of your devices/],
    ['token_reused', /to keep your account safe/],
    ['expired', /Your session expired/],
  ])(
    'refused as %s signs the user out and says why',
    async (reason, expectedMessage) => {
      const { server } = await renderApp();
      await screen.findByText('Front lobby');
      expireAccessToken(server);
      server.stubError(REFRESH_ROUTE, 401, 'session_ended', { reason });

      server.disconnectSockets();

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
