import { screen } from '@testing-library/react-native';
import type { CallSignalRequest } from '../../src/domain/api';
import { KioskMedia } from '../../src/infrastructure/calls/kioskMedia';
import { buildSignedCall } from '../factories/calls';
import { createFakePlatform } from '../fakes/platform';
import type { FakeServer } from '../fakes/server';
import { pressButton } from './interactions';
import { type AppOptions, renderApp } from './renderApp';

export const CURRENT_CALLS_ROUTE = 'GET /me/calls/current';

/** Makes the server list a ringing call, grant its answer, and relay its signals to a kiosk. */
export async function stubCall(server: FakeServer) {
  const { call, keyExchange } = await buildSignedCall();
  const platform = createFakePlatform(server.url);
  const kiosk = new KioskMedia({
    platform,
    camera: platform.callMedia,
    keyExchange,
    sendSignal: async (peerId, signal) =>
      server.emit('call:signal', { callId: call.callId, peerId, signal }),
    onChange: jest.fn(),
    onFailure: jest.fn(),
  });
  server.stub(CURRENT_CALLS_ROUTE, [call]);
  server.stubEvent('call:answer', { remainingMs: 300_000 });
  server.stubEvent('call:signal', ({ signal }: CallSignalRequest) =>
    kiosk.receiveSignal('phone', signal, call.mediaSettings),
  );
  return call;
}

export async function renderRingingPhone(options?: AppOptions) {
  const app = await renderApp(options);
  const call = await stubCall(app.server);
  app.server.emit('call:ring', { call });
  await screen.findByLabelText('Live video of the visitor');
  const connection = app.platform.callMedia.connections[0]!;
  return { ...app, call, callId: call.callId, connection };
}

export async function renderConnectedPhone(options?: AppOptions) {
  const phone = await renderRingingPhone(options);
  await pressButton('Answer');
  await screen.findByRole('button', { name: 'Unlock' });
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof renderRingingPhone>>;
