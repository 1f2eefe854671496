import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildKioskConfiguration, KIOSK_CREDENTIAL } from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { advanceTime } from '../support/renderKiosk';

const SET_UP_LABEL = 'Set up this tablet as a kiosk';

async function showPairingCode() {
  const app = await renderApp({ isSignedIn: false });
  app.server.stub('POST /kiosk/pairing', {
    pairingCode: '004217',
    credential: KIOSK_CREDENTIAL,
    lifetimeMs: 600_000,
  });
  app.server.stub('GET /kiosk/pairing', { status: 'pending' });
  app.server.stub('GET /kiosk', buildKioskConfiguration());
  app.server.stub('GET /kiosk/directory', []);
  await pressButton(SET_UP_LABEL);
  await screen.findByText('004 217');
  return app;
}

async function pairTablet() {
  const app = await showPairingCode();
  app.server.stub('GET /kiosk/pairing', { status: 'paired' });
  await advanceTime(app, 1000);
  await screen.findByText('The Alder');
  return app;
}

test('the tablet locks into kiosk mode once a manager enters its code', async () => {
  const { platform } = await pairTablet();

  expect(platform.kioskLock.startLock).toHaveBeenCalledTimes(1);
});

test('the credential from pairing is used after a restart', async () => {
  const { container, server } = await restartApp(await pairTablet());

  await waitFor(() =>
    expect(container.kiosk.socket.getStatus()).toBe('connected'),
  );
  expect(server.getSocketTokens()).toContain(KIOSK_CREDENTIAL);
});

test('the tablet does not lock before it holds the PIN hash', async () => {
  const app = await showPairingCode();
  app.server.stubError('GET /kiosk', 503, 'service_unavailable');
  app.server.stub('GET /kiosk/pairing', { status: 'paired' });

  await advanceTime(app, 1000);

  await waitFor(() =>
    expect(app.server.getRequests('GET /kiosk')).toHaveLength(2),
  );
  expect(app.platform.kioskLock.startLock).not.toHaveBeenCalled();
});

test('an expired code offers a new one', async () => {
  const app = await showPairingCode();
  app.server.stub('GET /kiosk/pairing', { status: 'expired' });

  await advanceTime(app, 1000);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get a new code' })).toBeEnabled();
});

test('going back to sign-in cancels the code', async () => {
  const { server } = await showPairingCode();

  await pressButton('Back');

  expect(screen.getByText(SET_UP_LABEL)).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.getRequests('DELETE /kiosk/pairing')).toHaveLength(1),
  );
});

test('a tablet with no network says why it has no code', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setReachable(false);

  await pressButton(SET_UP_LABEL);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test("Android's Back returns from the pairing code to sign-in", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await showPairingCode();

  await act(async () =>
    addListener.mock.calls.forEach(([, handleBack]) => handleBack()),
  );

  expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
});
