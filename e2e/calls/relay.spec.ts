import { expect } from '../support';
import {
  expectAudibleAudio,
  expectMovingVideo,
  listStatistics,
  readLocalDescription,
  test as callTest,
} from '../support/calls';
import {
  type Coturn,
  isCoturnInstalled,
  startCoturn,
} from '../support/calls/coturn';

const test = callTest.extend<{ coturn: Coturn }>({
  coturn: async ({}, provide, testInfo) => {
    const coturn = await startCoturn(testInfo.outputPath());
    await provide(coturn);
    await coturn.stopServer();
  },
  serverSettings: ({ coturn }, provide) => provide(coturn.serverSettings),
});

test.skip(
  !isCoturnInstalled(),
  'coturn is not installed: turnserver is not on PATH',
);
test.use({ rtcConfiguration: { iceTransportPolicy: 'relay' } });

test('a relay-only call carries its media through coturn', async ({
  kiosk,
  phone,
  callUnit,
  answerCall,
}) => {
  await callUnit();

  await answerCall();

  await expectMovingVideo(phone);
  await expectAudibleAudio(kiosk);
  const candidates = await listStatistics(phone, 'local-candidate');
  expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(
    new Set(['relay']),
  );
});

test('an ICE restart recovers a call whose network path is lost', async ({
  coturn,
  phone,
  callUnit,
  answerCall,
  expectCallRow,
}) => {
  await callUnit();
  await answerCall();
  await expectMovingVideo(phone);
  const { iceUsername } = await readLocalDescription(phone);

  await coturn.restartServer();

  await expect
    .poll(() => readLocalDescription(phone))
    .not.toMatchObject({ iceUsername });
  await expectMovingVideo(phone);
  await expectCallRow({ state: 'connected' });
});
