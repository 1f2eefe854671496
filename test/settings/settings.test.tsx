import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { DARK_COLORS } from '../../src/presentation/constants';
import {
  BUILDING_ID,
  buildProfile,
  buildSignedInDevice,
} from '../factories/account';
import { ENTRY_POINT_ID } from '../factories/home';
import { goOffline, waitUntilCached } from '../support/connection';
import { pressButton, pressDialogButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const currentDevice = buildSignedInDevice();
const otherDevice = buildSignedInDevice({
  sessionId: 'session-2',
  deviceName: 'iPhone 17',
  isCurrent: false,
});

async function renderSettings() {
  const app = await renderApp();
  app.server.stub('GET /me/sessions', [currentDevice, otherDevice]);
  app.server.stub('PATCH /me', ({ body }) => buildProfile(body));
  app.server.stub('POST /auth/sign-out');
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}

async function saveName(displayName: string) {
  await pressButton(/Maya Chen/);
  fireEvent.changeText(screen.getByLabelText('Your name'), displayName);
  await pressButton('Save');
}

async function signOut() {
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
  await screen.findByText('Welcome home');
}

describe('the display name', () => {
  test('is shown once it is saved', async () => {
    await renderSettings();

    await saveName('Maya Côté');

    expect(
      await screen.findByRole('button', { name: /Maya Côté/ }),
    ).toBeOnTheScreen();
  });

  test('stays in the form when saving fails', async () => {
    const { server } = await renderSettings();
    server.stubError('PATCH /me', 503, 'service_unavailable');

    await saveName('Maya Côté');

    const sheet = within(screen.getByLabelText('Change your name'));
    expect(await sheet.findByText(/Perron is unavailable/)).toBeOnTheScreen();
    expect(sheet.getByLabelText('Your name')).toHaveDisplayValue('Maya Côté');
  });
});

describe('display options', () => {
  test('choosing French translates the app', async () => {
    await renderSettings();

    await pressButton(/Language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

    expect(
      await screen.findByRole('tab', { name: 'Accueil' }),
    ).toBeOnTheScreen();
  });

  test('the server is told the chosen language', async () => {
    const { server } = await renderSettings();

    await pressButton(/Language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

    await waitFor(() =>
      expect(server.getRequests('PATCH /me')).toMatchObject([
        { body: { language: 'fr' } },
      ]),
    );
  });

  test('choosing the dark theme applies its colours', async () => {
    await renderSettings();

    await pressButton(/Theme/);
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(
      await screen.findByRole('heading', { name: 'Settings' }),
    ).toHaveStyle({ color: DARK_COLORS.text });
  });
});

describe('signed-in devices', () => {
  test('another device leaves the list when it is signed out', async () => {
    const { server } = await renderSettings();
    server.stub('DELETE /me/sessions/session-2', () =>
      server.stub('GET /me/sessions', [currentDevice]),
    );
    await pressButton(/Your devices/);

    await pressButton('Sign out iPhone 17');
    await pressButton('Sign out');

    await screen.findByText('Device signed out');
    expect(screen.queryByText('iPhone 17')).toBeNull();
  });
});

describe('signing out', () => {
  test('ends the session on the server and closes the socket', async () => {
    const { server } = await renderSettings();

    await signOut();

    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
    await waitFor(() => expect(server.getSocketTokens()).toEqual([]));
  });

  test('leaves nothing of the user on the device', async () => {
    const app = await renderSettings();
    const { container, platform } = app;
    act(() =>
      container.home.setFeaturedEntryPoint(BUILDING_ID, ENTRY_POINT_ID),
    );
    await waitUntilCached(app, 'maya@example.com');

    await signOut();

    await waitFor(() =>
      expect([
        ...platform.secureStorage.items,
        ...platform.cacheStorage.items,
      ]).toEqual([]),
    );
    expect(
      container.queryClient
        .getQueriesData({})
        .filter(([, data]) => data !== undefined),
    ).toEqual([]);
  });

  test('removes the tokens when the server is unreachable', async () => {
    const app = await renderSettings();
    goOffline(app);

    await signOut();

    expect(app.platform.secureStorage.items.has('session')).toBe(false);
  });
});
