import { screen, waitFor } from '@testing-library/react-native';
import { BUILDING_ID } from '../factories/account';
import { KIOSK_CREDENTIAL } from '../factories/kiosk';
import { pressButton } from '../support/interactions';
import { restartApp } from '../support/renderApp';
import { advanceTime, renderKiosk } from '../support/renderKiosk';

const UNAVAILABLE_TEXT = 'Service unavailable, please try later';

test('a restarted tablet resumes kiosk mode', async () => {
  const { platform } = await restartApp(await renderKiosk());

  expect(screen.getByText('The Alder')).toBeOnTheScreen();
  await waitFor(() => expect(platform.kioskLock.startLock).toHaveBeenCalled());
});

test('a lost connection replaces the keypad with "Service unavailable"', async () => {
  const { server } = await renderKiosk();
  await pressButton('Enter code');

  server.setReachable(false);

  expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Enter code')).toBeNull();
});

test('the tablet recovers by itself when the server returns', async () => {
  const { server } = await renderKiosk();
  server.setReachable(false);
  await screen.findByText(UNAVAILABLE_TEXT);

  server.setReachable(true);

  expect(await screen.findByText('Call a resident')).toBeOnTheScreen();
});

test('the tablet returns to its idle screen after a render error', async () => {
  const app = await renderKiosk();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getServerTimeMs = jest
    .spyOn(app.container.kiosk.socket, 'getServerTimeMs')
    .mockImplementation(() => {
      throw new Error('Render failure');
    });
  await pressButton('Français');
  expect(screen.queryByText('The Alder')).toBeNull();
  getServerTimeMs.mockRestore();
  consoleError.mockRestore();

  expect(await screen.findByText('Welcome to')).toBeOnTheScreen();
});

test('a tablet that a manager unpaired deletes what it stored and unlocks', async () => {
  const { platform, server } = await renderKiosk();
  server.refuseHandshake(KIOSK_CREDENTIAL);
  server.stubError('GET /kiosk/pairing', 401, 'unauthorized');

  server.disconnectSockets();

  await screen.findByText('This tablet was unpaired');
  expect([...platform.secureStorage.items.keys()]).toEqual([]);
  expect(platform.kioskLock.stopLock).toHaveBeenCalled();
});

test('a 401 that the server does not confirm keeps the tablet paired', async () => {
  const { server } = await renderKiosk();
  server.stubError('GET /kiosk', 401, 'unauthorized');
  server.stub('GET /kiosk/pairing', { status: 'paired' });

  server.emit('kiosk:update', { buildingId: BUILDING_ID });

  await waitFor(() =>
    expect(server.getRequests('GET /kiosk/pairing')).toHaveLength(2),
  );
  expect(screen.getByText('Welcome to')).toBeOnTheScreen();
});

test('a changed lock state is reported with the next heartbeat', async () => {
  const app = await renderKiosk();
  app.platform.kioskLock.getLockState.mockResolvedValue('unlocked');

  await advanceTime(app, 5000);

  await waitFor(() =>
    expect(app.server.getEvents('kiosk:report').at(-1)).toMatchObject({
      lockState: 'unlocked',
    }),
  );
});
