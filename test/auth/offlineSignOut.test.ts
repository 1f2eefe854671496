import { waitFor } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createFakePlatform } from '../fakes/platform';
import { registerCleanup } from '../support/cleanup';
import { startApp, type TestApp } from '../support/renderApp';

const REFRESH_ROUTE = 'POST /auth/refresh';
const SIGN_OUT_ROUTE = 'POST /auth/sign-out';
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

/** Resolves with the server reachable again, before the app has noticed. */
async function signOutWhileOffline() {
  const app = await startApp();
  app.server.stub(REFRESH_ROUTE, NEW_TOKENS);
  app.server.stub(SIGN_OUT_ROUTE);
  app.server.setReachable(false);
  await app.container.account.signOut();
  app.server.setReachable(true);
  return app;
}

function relaunchApp({ platform: { secureStorage }, server }: TestApp) {
  const platform = { ...createFakePlatform(server.url), secureStorage };
  const { container } = createApp(platform);
  registerCleanup(container.stopApp);
  return container;
}

const TRIGGERS: Record<string, (app: TestApp) => unknown> = {
  'the network returns': ({ platform }) => platform.network.setConnected(true),
  'the app is opened': ({ platform }) =>
    platform.appLifecycle.setForeground(true),
  'a push arrives': ({ platform }) =>
    platform.pushGateway.deliverMessage({ type: 'call', callId: 'call-1' }),
  'the app is launched again': relaunchApp,
};

test.each(Object.entries(TRIGGERS))(
  'an offline sign-out ends the session on the server when %s',
  async (_name, triggerRetry) => {
    const app = await signOutWhileOffline();

    triggerRetry(app);

    await waitFor(() => expect(app.platform.secureStorage.items.size).toBe(0));
    expect(app.server.getRequests(SIGN_OUT_ROUTE)).toMatchObject([
      { headers: { authorization: 'Bearer access-2' } },
    ]);
  },
);

test('an offline sign-out is sent again after a server error', async () => {
  const { platform, server } = await signOutWhileOffline();
  server.stubError(SIGN_OUT_ROUTE, 503, 'service_unavailable');
  await Promise.all(platform.network.setConnected(true));

  await Promise.all(platform.network.setConnected(true));

  expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(2);
});

test('an offline sign-out is discarded when the session has already ended', async () => {
  const { platform, server } = await signOutWhileOffline();
  server.stubError(REFRESH_ROUTE, 401, 'session_ended');

  await Promise.all(platform.network.setConnected(true));

  expect(platform.secureStorage.items.size).toBe(0);
});

test('a launch after an offline sign-out restores no session', async () => {
  const app = await signOutWhileOffline();
  app.server.setReachable(false);

  const { session } = relaunchApp(app);

  await waitFor(() =>
    expect(session.store.getState().status).toBe('signedOut'),
  );
});

test('a push after an offline sign-out does not leave the phone ringing', async () => {
  const { platform } = await signOutWhileOffline();

  await Promise.all(
    platform.pushGateway.deliverMessage({ type: 'call', callId: 'call-1' }),
  );

  expect(platform.callAlert.reportEnded).toHaveBeenCalledWith('call-1');
});
