import { screen, waitFor } from '@testing-library/react-native';
import type { CallStartRequest } from '../../src/domain/api';
import { deriveResidentSignallingKey } from '../../src/infrastructure/calls/callKeys';
import { createSignallingChannel } from '../../src/infrastructure/calls/signallingChannel';
import { buildKioskCall } from '../factories/calls';
import { StubbedError } from '../fakes/httpServer';
import { pressButton } from '../support/interactions';
import type { AppOptions, TestApp } from '../support/renderApp';
import { advanceTime, renderKiosk } from '../support/renderKiosk';

const CURRENT_CALL_ROUTE = 'GET /kiosk/calls/current';
const ANSWER = { answeringPeerId: 'phone', residentName: 'Maya Chen' };

async function renderCallingKiosk(arrange?: AppOptions['arrange']) {
  const app = await renderKiosk();
  const { server } = app;
  server.stubEvent('call:start', (request: CallStartRequest) =>
    buildKioskCall(request.callId),
  );
  arrange?.(app);
  await pressButton(/Call a resident/);
  await pressButton('Call M. Chen');
  await waitFor(() => expect(server.getEvents('call:start')).toHaveLength(1));
  await app.container.kiosk.socket.syncClock();
  const [{ callId }] = server.getEvents('call:start') as [CallStartRequest];
  return { ...app, callId };
}

/** Sends the kiosk an encrypted offer, as a ringing device does. */
async function requestPreview(
  { container, platform, server }: TestApp,
  peerId: string,
) {
  const [{ callId, publicKey, signature }] = server.getEvents('call:start') as [
    CallStartRequest,
  ];
  const { keyPair } = container.kiosk.modeStore.getState().identity!;
  const key = deriveResidentSignallingKey(platform.cryptography, callId, {
    identityKey: keyPair.publicKey,
    publicKey,
    signature,
  });
  const signal = await createSignallingChannel('resident', key).encryptMessage({
    type: 'offer',
    negotiationId: 1,
    sdp: 'v=0',
  });
  server.emit('call:signal', { callId, peerId, signal });
}

test("a decline closes only that resident's preview", async () => {
  const app = await renderCallingKiosk();
  const { connections } = app.platform.callMedia;
  await requestPreview(app, 'phone');
  await requestPreview(app, 'roommate-phone');
  await waitFor(() => expect(connections).toHaveLength(2));

  app.server.emit('call:declined', { callId: app.callId, peerIds: ['phone'] });

  await waitFor(() =>
    expect(connections.map(({ isClosed }) => isClosed)).toEqual([true, false]),
  );
});

test('a declined call reads No answer, with Call again and Enter code', async () => {
  const { server, callId } = await renderCallingKiosk();

  server.emit('call:ended', { callId, reason: 'declined' });

  expect(await screen.findByText('No answer')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call again' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Enter code' })).toBeVisible();
});

test('the kiosk shows No answer at the deadline without the server', async () => {
  const app = await renderCallingKiosk();
  app.server.setReachable(false);

  await advanceTime(app, 60_000);

  expect(await screen.findByText('No answer')).toBeVisible();
});

test('Call again uses a new key', async () => {
  const { server, callId } = await renderCallingKiosk();
  server.emit('call:ended', { callId, reason: 'no_answer' });

  await pressButton('Call again');

  await waitFor(() => expect(server.getEvents('call:start')).toHaveLength(2));
  const [first, second] = server.getEvents('call:start') as CallStartRequest[];
  expect(second!.publicKey).not.toBe(first!.publicKey);
});

test('Cancel ends the call and releases the camera and microphone', async () => {
  const { server, platform, callId } = await renderCallingKiosk();

  await pressButton('Cancel');

  await waitFor(() => {
    expect(server.getEvents('call:end')).toEqual([
      { callId, reason: 'hung_up' },
    ]);
    expect(platform.callMedia.getOpenKinds()).toEqual([]);
  });
});

test('the kiosk connects even when the call:answered event is lost', async () => {
  const app = await renderCallingKiosk();
  app.server.stub(CURRENT_CALL_ROUTE, buildKioskCall(app.callId, ANSWER));

  await advanceTime(app, 5000);

  expect(
    await screen.findByRole('heading', { name: 'Maya Chen' }),
  ).toBeVisible();
});

test('an answered call whose device never connects ends after 15 s', async () => {
  const app = await renderCallingKiosk();
  app.server.emit('call:answered', {
    call: buildKioskCall(app.callId, ANSWER),
  });
  await screen.findByRole('heading', { name: 'Maya Chen' });

  await advanceTime(app, 15_000);

  expect(
    await screen.findByText("We couldn't complete the call"),
  ).toBeVisible();
});

test('a call that the server refuses is reported', async () => {
  await renderCallingKiosk(({ server }) =>
    server.stubEvent('call:start', () =>
      Promise.reject(new StubbedError(404, 'not_found')),
    ),
  );

  expect(
    await screen.findByText("We couldn't complete the call"),
  ).toBeVisible();
});

test('a kiosk without a camera still calls, and tells the visitor', async () => {
  await renderCallingKiosk(({ platform }) =>
    platform.callMedia.deniedKinds.add('video'),
  );

  expect(await screen.findByText("They can't see you")).toBeVisible();
});

test('a kiosk that restarts ends the call that it left ringing', async () => {
  const app = await renderKiosk({
    arrange: ({ server }) =>
      server.stub(CURRENT_CALL_ROUTE, buildKioskCall('call-1')),
  });

  await waitFor(() =>
    expect(app.server.getEvents('call:end')).toContainEqual({
      callId: 'call-1',
      reason: 'connection_lost',
    }),
  );
});
