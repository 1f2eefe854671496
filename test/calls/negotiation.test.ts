import { Negotiation } from '../../src/infrastructure/calls/negotiation';
import { FakePeerConnection } from '../fakes/callMedia';

const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0' };

function createNegotiation() {
  const connection = new FakePeerConnection({
    onIceCandidate: jest.fn(),
    onRemoteVideo: jest.fn(),
    onStateChange: jest.fn(),
  });
  const sendMessage = jest.fn();
  const negotiation = new Negotiation(connection, sendMessage);
  return { connection, negotiation, sendMessage };
}

async function createOfferer() {
  const offerer = createNegotiation();
  await offerer.negotiation.sendOffer();
  return offerer;
}

test('an offer requests 10 ms audio packets', async () => {
  const { sendMessage } = await createOfferer();

  const [offer] = sendMessage.mock.lastCall;
  expect(offer.sdp).toContain('opus/48000/2\r\na=ptime:10\r\n');
});

test('an answer requests 10 ms audio packets', async () => {
  const { negotiation, sendMessage } = createNegotiation();

  await negotiation.acceptOffer(1, 'v=0');

  const [answer] = sendMessage.mock.lastCall;
  expect(answer.sdp).toContain('opus/48000/2\r\na=ptime:10\r\n');
});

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
