import { waitFor } from '@testing-library/react-native';
import { createServerConnection } from '../../src/data/serverConnection';
import type { SocketClient, SocketStatus } from '../../src/data/socketClient';
import { createFakePlatform } from '../fakes/platform';
import { startFakeServer } from '../fakes/server';
import { registerCleanup } from '../support/cleanup';

const UNLOCK = { requestId: 'request-1', entryPointId: 'lobby', deadlineMs: 0 };

const waitForStatus = (socket: SocketClient, status: SocketStatus) =>
  waitFor(() => expect(socket.getStatus()).toBe(status));

async function connectSocket() {
  const server = await startFakeServer();
  const platform = createFakePlatform(server.url);
  const credentials = {
    getToken: () => 'token-1',
    renewToken: jest.fn(async () => false),
  };
  const { socket } = createServerConnection(platform, credentials);
  const handleResync = jest.fn();
  registerCleanup(socket.disconnect);
  socket.connect();
  await waitForStatus(socket, 'connected');
  socket.onResync(handleResync);
  return { credentials, handleResync, platform, server, socket };
}

test('reconnects and resyncs after the server closes the socket', async () => {
  const { handleResync, server } = await connectSocket();

  server.disconnectSockets();

  await waitFor(() => expect(handleResync).toHaveBeenCalledTimes(1));
});

test('keeps retrying until the server is back', async () => {
  const { server, socket } = await connectSocket();
  server.setReachable(false);
  await waitForStatus(socket, 'offline');

  server.setReachable(true);

  await waitFor(() => expect(socket.getStatus()).toBe('connected'));
});

test('keeps its handlers across a reconnection', async () => {
  const { handleResync, server, socket } = await connectSocket();
  const handleUpdate = jest.fn();
  socket.on('feed:update', handleUpdate);
  server.disconnectSockets();
  await waitFor(() => expect(handleResync).toHaveBeenCalled());

  server.emit('feed:update', { buildingId: 'alder' });

  await waitFor(() =>
    expect(handleUpdate.mock.calls).toEqual([[{ buildingId: 'alder' }]]),
  );
});

test('discards a request that Socket.IO buffers on an expired connection', async () => {
  const { handleResync, server, socket } = await connectSocket();
  // After a device sleeps past the ping timeout, the socket still reports that it is connected.
  const wallClock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 3_600_000);

  const request = socket.request('unlock', UNLOCK, { timeoutMs: 1000 });
  wallClock.mockRestore();

  await expect(request).rejects.toMatchObject({ code: 'network' });
  await waitFor(() => expect(handleResync).toHaveBeenCalled());
  expect(server.getEvents('unlock')).toEqual([]);
});

test('sets the clock again when the app returns to the foreground', async () => {
  const { handleResync, platform, server, socket } = await connectSocket();
  const serverTimeMs = Date.UTC(2100, 0, 1);
  server.stubEvent('clock:sync', { serverTimeMs });

  platform.appLifecycle.setForeground(true);

  await waitFor(() => expect(handleResync).toHaveBeenCalled());
  expect(socket.getServerTimeMs()).toBeGreaterThanOrEqual(serverTimeMs);
});

test('does not renew the token when the handshake fails for another reason', async () => {
  const { credentials, server, socket } = await connectSocket();
  server.refuseHandshake('token-1', 'service_unavailable');

  server.disconnectSockets();

  await waitForStatus(socket, 'offline');
  expect(credentials.renewToken).not.toHaveBeenCalled();
});
