import { waitFor } from '@testing-library/react-native';
import { KioskMedia } from '../../src/infrastructure/calls/kioskMedia';
import { ResidentMedia } from '../../src/infrastructure/calls/residentMedia';
import { buildSignedCall, MEDIA_SETTINGS } from '../factories/calls';
import { createFakePlatform } from '../fakes/platform';

/** Rings five devices one after another, with signals passed in memory. Peer ids are indexes. */
async function ringFiveDevices() {
  const { call, keyExchange } = await buildSignedCall();
  const platform = createFakePlatform('');
  const devices: ResidentMedia[] = [];
  const handlers = { onChange: jest.fn(), onFailure: jest.fn() };
  const kiosk = new KioskMedia({
    ...handlers,
    platform,
    camera: platform.callMedia,
    keyExchange,
    sendSignal: async (peerId, signal) =>
      devices[Number(peerId)]!.receiveSignal(signal),
  });
  for (const peerId of ['0', '1', '2', '3', '4']) {
    const sendSignal = jest.fn(async signal =>
      kiosk.receiveSignal(peerId, signal, MEDIA_SETTINGS),
    );
    const device = new ResidentMedia({
      ...handlers,
      platform: createFakePlatform(''),
      call,
      sendSignal,
    });
    devices.push(device);
    device.startPreview();
    await waitFor(() => expect(sendSignal).toHaveBeenCalled());
  }
  const listSentTracks = () =>
    platform.callMedia.connections
      .filter(connection => !connection.isClosed)
      .map(connection => connection.sentTracks);
  return { kiosk, devices, listSentTracks };
}

const PREVIEW_TRACKS = { audio: null, video: { kind: 'video' } };
const CONVERSATION_TRACKS = { ...PREVIEW_TRACKS, audio: { kind: 'audio' } };

test('at most four devices get a video-only preview', async () => {
  const { listSentTracks } = await ringFiveDevices();

  await waitFor(() =>
    expect(listSentTracks()).toMatchObject(Array(4).fill(PREVIEW_TRACKS)),
  );
});

test('an answer closes the other previews and adds audio', async () => {
  const { kiosk, listSentTracks } = await ringFiveDevices();

  kiosk.startConversation('1', MEDIA_SETTINGS);

  await waitFor(() =>
    expect(listSentTracks()).toMatchObject([CONVERSATION_TRACKS]),
  );
});

test('a fifth device connects on Answer', async () => {
  const { kiosk, devices, listSentTracks } = await ringFiveDevices();

  kiosk.startConversation('4', MEDIA_SETTINGS);
  devices[4]!.startConversation();

  await waitFor(() =>
    expect(listSentTracks()).toMatchObject([CONVERSATION_TRACKS]),
  );
});
