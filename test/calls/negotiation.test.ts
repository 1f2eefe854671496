import { Negotiation } from '../../src/infrastructure/calls/negotiation';
import { FakePeerConnection } from '../fakes/callMedia';

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0' };

async function createOfferer() {
  const connection = new FakePeerConnection({
    onIceCandidate: jest.fn(),
    onRemoteVideo: jest.fn(),
    onStateChange: jest.fn(),
  });
  const negotiation = new Negotiation(connection, jest.fn());
  await negotiation.sendOffer();
  return { connection, negotiation };
}

test('a candidate that precedes its answer is applied after it', async () => {
  const { connection, negotiation } = await createOfferer();
  await negotiation.acceptCandidate(1, CANDIDATE);

  await negotiation.acceptAnswer(1, 'v=0');

  expect(connection.remoteCandidates).toEqual([CANDIDATE]);
});

test('a second offer restarts ICE', async () => {
  const { connection, negotiation } = await createOfferer();

  await negotiation.sendOffer();

  expect(connection.iceRestartCount).toBe(1);
});

test('the answer to a superseded offer is ignored', async () => {
  const { connection, negotiation } = await createOfferer();
  await negotiation.sendOffer();

  await negotiation.acceptAnswer(1, 'v=0');

  expect(connection.remoteDescription).toBeNull();
});
